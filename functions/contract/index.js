export * from './ids.js';
export * from './limits.js';
export * from './ndvi.js';
export * from './records.js';
export * from './signin.js';

/** Where the functions run. The app calls them there. */
export const REGION = 'europe-west1';

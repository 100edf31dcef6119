export * from './ids.js';
export * from './limits.js';
export * from './signin.js';

import './src/shared/firebase.js';

export * from './src/signin/functions.js';
export * from './src/account/functions.js';
export * from './src/imagery/functions.js';
export * from './src/weather/functions.js';
export * from './src/radar/functions.js';
export * from './src/support/functions.js';

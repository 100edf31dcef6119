import './src/shared/firebase.js';

export * from './src/signin/functions.js';

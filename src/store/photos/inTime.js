import { codedError } from '../../domain/codedError.js';

// Enough for a photo on a weak signal.
const TIMEOUT_MS = 180000;

/** Gives up on a call to the media store, so that one that never answers holds up no other. */
export const inTime = (call) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(codedError('timeout')), TIMEOUT_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });

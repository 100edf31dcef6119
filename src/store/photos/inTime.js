import pTimeout from 'p-timeout';
import { codedError } from '../../domain/codedError.js';

// Enough for a photo on a weak signal.
const TIMEOUT_MS = 180000;

/** Gives up on a call to the media store, so that one that never answers holds up no other. */
export const inTime = (call) =>
  pTimeout(call, { milliseconds: TIMEOUT_MS, message: codedError('timeout') });

import { httpsCallable } from 'firebase/functions';
import { codedError } from '../../domain/codedError.js';

const TIMEOUT_MS = 20000;

// The SDK reports a request that never arrived as "internal".
const TRANSPORT_CODES = {
  'functions/deadline-exceeded': 'timeout',
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/unauthenticated': 'signed-out',
};

/** Calls a Cloud Function. A refusal's `reason` becomes the error's `code`. */
export const functionCaller =
  (functions) =>
  async (name, data, { timeout = TIMEOUT_MS } = {}) => {
    try {
      return (await httpsCallable(functions, name, { timeout })(data)).data;
    } catch (error) {
      const code = error.details?.reason ?? TRANSPORT_CODES[error.code] ?? 'unknown';
      throw codedError(code, error.details, error);
    }
  };

import { LIMITS } from '@fieldturn/contract';

const RETRY_DELAYS_MS = [1, 5, 30].map((minutes) => minutes * 60000);

export const JPEG_QUALITY = 0.8;

/** The size at which a picture is kept. It is never enlarged. */
export function fittedSize({ width, height }) {
  const scale = Math.min(1, LIMITS.photoEdgePx / Math.max(width, height));
  const fitted = (edge) => Math.max(1, Math.round(edge * scale));
  return { width: fitted(width), height: fitted(height) };
}

/** Whether this phone holds the photo's only copy. */
export const isOnlyHere = (photo) => Boolean(photo.localUri) && !photo.remoteKey;

export const UNTRIED = { uploadState: 'pending', attempts: 0, retryAt: null };

/** The photo after a failed upload. When the retries are used up, `retryAt` is null. */
export function afterFailure(photo, now) {
  const delay = RETRY_DELAYS_MS[photo.attempts ?? 0];
  return {
    ...photo,
    uploadState: 'failed',
    attempts: (photo.attempts ?? 0) + 1,
    retryAt: delay ? new Date(now + delay).toISOString() : null,
  };
}

/** Milliseconds until a photo's next upload: 0 if it is due, Infinity if it waits for the user. */
export function uploadWait({ attempts, retryAt }, now) {
  if (!attempts) return 0;
  if (!retryAt) return Infinity;
  const wait = Date.parse(retryAt) - now;
  // A longer wait than any that is ever set means that the clock was put back.
  return wait > RETRY_DELAYS_MS.at(-1) ? 0 : Math.max(0, wait);
}

/**
 * How the uploads of a note's photos stand, by the worst of them: `{ state, count, retryAt? }`
 * with a state of failed, retrying or waiting. Null when this phone has none to send.
 */
export function uploadProgress(photos) {
  const unsent = photos.filter(isOnlyHere);
  const failed = unsent.filter((photo) => photo.attempts);
  if (!failed.length) return unsent.length ? { state: 'waiting', count: unsent.length } : null;
  const retryTimes = failed.map((photo) => photo.retryAt);
  return retryTimes.every(Boolean)
    ? { state: 'retrying', count: failed.length, retryAt: retryTimes.sort()[0] }
    : { state: 'failed', count: failed.length };
}

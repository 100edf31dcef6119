import axios from 'axios';
import axiosRetry, { isNetworkError } from 'axios-retry';
import * as logger from 'firebase-functions/logger';
import { refusal } from '../shared/refusal.js';

/** Well inside the app's own timeout, so that the user learns which side is slow. */
export const SOURCE_TIMEOUT_MS = 8000;

const BUSY = [429, 503];
const PASSING_FAULTS = [500, 502, 504];

/** For the forecast and radar servers. A redirect would lead to a host that no setting names. */
export const weatherClient = axios.create({ maxRedirects: 0, maxContentLength: 2 * 1024 * 1024 });

axiosRetry(weatherClient, {
  retries: 1,
  retryDelay: () => 200,
  retryCondition: (error) =>
    isNetworkError(error) || PASSING_FAULTS.includes(error.response?.status),
});

/** The refusal for a request that failed, or for a reply that could not be read. */
export function sourceRefusal(source, error) {
  // Not the whole error: it holds the request, with a field's position and any API key.
  logger.warn(`The ${source} server gave no usable reply`, { cause: error.message.slice(0, 200) });
  if (axios.isCancel(error)) return refusal('deadline-exceeded', 'source-slow');
  if (!axios.isAxiosError(error)) return refusal('unavailable', 'source-unreadable');
  const busy = BUSY.includes(error.response?.status);
  return refusal('unavailable', busy ? 'source-busy' : 'source-failed');
}

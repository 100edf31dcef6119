import axios from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

const LONGEST_WAIT_MS = 10000;

/** Whether a failed request may succeed later: a timeout, a broken reply or a server error. */
export function isPassing(error) {
  const status = error.response?.status;
  const isRefusal = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return axios.isAxiosError(error) && !isRefusal;
}

export function createHttp(timeout) {
  const http = axios.create({ timeout, maxContentLength: 64 * 2 ** 20 });
  axiosRetry(http, {
    retries: 3,
    retryCondition: isPassing,
    retryDelay: (count, error) => Math.min(exponentialDelay(count, error), LONGEST_WAIT_MS),
    shouldResetTimeout: true,
  });
  return http;
}

import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { SOURCE_TIMEOUT_MS, sourceRefusal, weatherClient } from '../outside/weatherClient.js';
import { refusal } from '../shared/refusal.js';
import { forecastFrom } from './forecast.js';
import { FORECAST_QUERY, isUncoveredPlace } from './openMeteo.js';

const CACHE_MINUTES = 30;

// About a kilometre: neighbouring fields share a forecast, and the source learns no exact position.
const cellOf = ({ lat, lon }) => `${lat.toFixed(2)},${lon.toFixed(2)}`;

/** Forecasts from the Open-Meteo server at `url`, cached by place. Failures are not cached. */
export function openForecastSource({ url, apiKey, timeoutMs = SOURCE_TIMEOUT_MS }) {
  if (!url) throw refusal('failed-precondition', 'not-set-up');
  const inTurn = pLimit(2);

  async function download(cell) {
    const [latitude, longitude] = cell.split(',');
    const request = {
      baseURL: url,
      params: { ...FORECAST_QUERY, latitude, longitude, apikey: apiKey || undefined },
      signal: AbortSignal.timeout(timeoutMs),
    };
    try {
      const { data } = await inTurn(() => weatherClient.get('/v1/forecast', request));
      const fetchedAt = Date.now();
      return { forecast: isUncoveredPlace(data) ? null : forecastFrom(data, fetchedAt), fetchedAt };
    } catch (error) {
      if (isUncoveredPlace(error.response?.data)) return { forecast: null };
      throw sourceRefusal('forecast', error);
    }
  }

  const cache = new LRUCache({ max: 1000, ttl: CACHE_MINUTES * 60000, fetchMethod: download });

  /** `beforeDownload` runs only when the source must be asked, and may refuse. */
  async function forecastAt(place, beforeDownload) {
    if (!cache.has(cellOf(place))) await beforeDownload?.();
    const { forecast, fetchedAt } = await cache.fetch(cellOf(place));
    if (!forecast) throw refusal('not-found', 'no-forecast');
    // An age means the same on a phone whose clock is wrong.
    return { ...forecast, ageMs: Date.now() - fetchedAt };
  }

  return { forecastAt };
}

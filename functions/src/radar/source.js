import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { SOURCE_TIMEOUT_MS, sourceRefusal, weatherClient } from '../outside/weatherClient.js';
import { refusal } from '../shared/refusal.js';
import { creditFor, framesOf, lastHourOf } from './radarIndex.js';
import { seeThroughTile, tileUrl } from './tile.js';

const MINUTE = 60000;

/** The radar behind the index at `indexUrl`. Callers name a time and tiles, never an address. */
export function openRadarSource({ indexUrl, timeoutMs = SOURCE_TIMEOUT_MS }) {
  if (!indexUrl) throw refusal('failed-precondition', 'not-set-up');
  const inTurn = pLimit(8);

  const downloadAs = (responseType, read) => async (url) => {
    const request = { responseType, signal: AbortSignal.timeout(timeoutMs) };
    try {
      return read((await inTurn(() => weatherClient.get(url, request))).data);
    } catch (error) {
      throw sourceRefusal('radar', error);
    }
  };

  const index = new LRUCache({ max: 1, ttl: MINUTE, fetchMethod: downloadAs('json', framesOf) });
  const pictures = new LRUCache({
    maxSize: 64 * 1024 * 1024,
    sizeCalculation: (uri) => uri.length,
    ttl: 90 * MINUTE,
    fetchMethod: downloadAs('arraybuffer', seeThroughTile),
  });

  async function frames() {
    const times = lastHourOf(await index.fetch(indexUrl), Date.now()).map((frame) => frame.time);
    if (!times.length) throw refusal('unavailable', 'no-radar');
    return { times, credit: creditFor(indexUrl) };
  }

  async function frameAt(time, beforeDownload) {
    let listed = await index.fetch(indexUrl);
    // Another instance may have told the app of a frame that this one has yet to hear of.
    if (listed.every((each) => each.time < time)) {
      await beforeDownload?.(1);
      listed = await index.fetch(indexUrl, { forceRefresh: true });
    }
    return listed.find((each) => each.time === time);
  }

  /** One picture for each tile. `beforeDownload` is told how many are not cached, and may refuse. */
  async function tilesAt(time, tiles, beforeDownload) {
    const frame = await frameAt(time, beforeDownload);
    if (!frame) throw refusal('not-found', 'frame-gone');
    const urls = tiles.map((tile) => tileUrl(frame, tile));
    const missing = urls.filter((url) => !pictures.has(url));
    if (missing.length) await beforeDownload?.(missing.length);
    return Promise.all(urls.map((url) => pictures.fetch(url)));
  }

  return { frames, tilesAt };
}

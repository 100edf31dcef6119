import { onCall } from 'firebase-functions/v2/https';
import { array, object, string } from 'yup';
import { activeUid } from '../shared/caller.js';
import { spend } from '../shared/rateLimit.js';
import { checked } from '../shared/refusal.js';
import { openRadarSource } from './source.js';
import { tileSchema } from './tile.js';

const TILE_DOWNLOADS = { name: 'radar-downloads', limit: 300, minutes: 10 };

const tilesSchema = object({
  time: string().required(),
  tiles: array().required().min(1).max(4),
})
  .required()
  .strict();

let source;
const radar = () => (source ??= openRadarSource({ indexUrl: process.env.RADAR_INDEX_URL }));

// Each instance has its own cache, so fewer instances ask the source less.
export const getRadarFrames = onCall({ maxInstances: 2 }, async (request) => {
  await activeUid(request);
  return radar().frames();
});

export const getRadarTiles = onCall({ maxInstances: 2, memory: '512MiB' }, async (request) => {
  const uid = await activeUid(request);
  const { time, tiles } = checked(tilesSchema, request.data);
  return radar().tilesAt(
    time,
    tiles.map((tile) => checked(tileSchema, tile)),
    (count) => spend(TILE_DOWNLOADS, uid, count),
  );
});

import { sceneId } from '@fieldturn/contract';
import { db } from '../../shared/firebase.js';
import { imageryOf, listsOf, scenesOf, tilesOf } from './refs.js';
import { changesSince } from './sceneList.js';

// Small enough to arrive over a weak signal before the app's call times out.
const REPLY_BYTES = 2 ** 20;
const TILES_PER_READ = 25;

async function readPairs(collections, ids) {
  const found = await db.getAll(...ids.flatMap((id) => collections.map((all) => all.doc(id))));
  return ids.map((_, i) => [found[2 * i].data(), found[2 * i + 1].data()]);
}

export async function readLists(uid, { fieldIds, revisions }) {
  const pairs = await readPairs([imageryOf(uid), listsOf(uid)], fieldIds);
  return pairs.flatMap(([record, list], i) => {
    if (!record || !list) return [];
    const { syncedAt, ...imagery } = record;
    return { imagery, bounds: list.bounds ?? null, ...changesSince(list, revisions?.[i]) };
  });
}

/** Tiles for as many of the first scenes as fit in one reply, with null for one that is gone. */
export async function readTiles(uid, scenes) {
  const ids = scenes.map(({ fieldId, date }) => sceneId(fieldId, date));
  const tiles = [];
  let bytes = 0;
  while (ids.length) {
    const pairs = await readPairs([scenesOf(uid), tilesOf(uid)], ids.splice(0, TILES_PER_READ));
    for (const [scene, tile] of pairs) {
      const png = scene && tile?.png.toString('base64');
      tiles.push(png ? { png, tileKey: scene.tileKey, problemZones: scene.problemZones } : null);
      if (png) bytes += png.length + scene.problemZones.length;
      if (bytes > REPLY_BYTES) return tiles;
    }
  }
  return tiles;
}

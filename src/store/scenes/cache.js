import { OFFLINE_SCENE_DAYS, SCENE_BATCH } from '@fieldturn/contract';
import dayjs from 'dayjs';
import pLimit from 'p-limit';
import { codedError } from '../../domain/codedError.js';
import { sceneServer } from '../../services/scenes/sceneServer.js';
import { createShelf } from './shelf.js';

// Whatever fails is still marked as missing, so the next sync tries it again.
const leaveForNextSync = () => {};

// A phone writes files synchronously, so a whole batch in one go would freeze the screen.
const TILES_AT_A_STRETCH = 10;
const letTouchesThrough = () => new Promise((resolve) => setTimeout(resolve));

/** The user's edits wait for the same disk, so a large farm is worked through in small steps. */
async function inBatches(fieldIds, work) {
  for (let i = 0; i < fieldIds.length; i += SCENE_BATCH.fields)
    await work(fieldIds.slice(i, i + SCENE_BATCH.fields));
}

/** Keeps every field's list of scenes, and the last six months of tiles, on the device. */
export function createSceneCache({ services, records, files, now = Date.now }) {
  const shelf = createShelf({ records, files });
  const inTurn = pLimit(1);
  const firstDay = () => dayjs(now()).subtract(OFFLINE_SCENE_DAYS, 'day').format('YYYY-MM-DD');
  const openCalls = new Set();
  let stopped = false;

  // A call cannot be cancelled, so stopping only gives up waiting for it.
  const server = sceneServer(
    (...request) =>
      new Promise((resolve, reject) => {
        if (stopped) throw codedError('closed');
        openCalls.add(reject);
        services
          .callFunction(...request)
          .then(resolve, reject)
          .finally(() => openCalls.delete(reject));
      }),
  );

  async function fetchLists(fieldIds) {
    await records.load('scenes', fieldIds);
    const answers = await server.list(fieldIds, fieldIds.map(shelf.revisionOf));
    await shelf.storeListings(answers, firstDay());
  }

  /** Saves one batch of missing tiles, and tells whether it is worth asking for another. */
  async function fetchTiles(fieldIds) {
    const wanted = shelf.missingTiles(fieldIds, firstDay()).slice(0, SCENE_BATCH.tiles);
    if (!wanted.length) return false;
    const saved = [];
    try {
      for (const [i, tile] of (await server.tiles(wanted)).entries()) {
        if (i % TILES_AT_A_STRETCH === 0) await letTouchesThrough();
        if (!stopped && tile?.tileKey === wanted[i].tileKey)
          saved.push({ ...wanted[i], localTilePath: await shelf.disk.save(wanted[i], tile) });
      }
    } finally {
      if (saved.length) await shelf.setTilePaths(saved, firstDay());
    }
    return saved.length > 0;
  }

  // Each step takes its own turn, so a field that the user opens never waits for the whole farm.
  async function update(fieldIds) {
    await inTurn(fetchLists, fieldIds);
    while (await inTurn(fetchTiles, fieldIds));
  }

  async function catchUp() {
    await inBatches(shelf.fieldsToPurge(firstDay()), (ids) => inTurn(shelf.purge, ids, firstDay()));
    await inBatches(await inTurn(shelf.fieldsBehind), update);
  }

  const onePassAtATime = pLimit(1);
  let nextPass;

  function afterSync() {
    nextPass ??= onePassAtATime(async () => {
      nextPass = null;
      if (!stopped) await catchUp().catch(leaveForNextSync);
    });
    return nextPass;
  }

  /** A scene's `{ uri, problemZones }`: from the device if it is there, or else the server. */
  async function open(fieldId, scene) {
    const { date, tileKey, localTilePath } = scene;
    if (localTilePath) {
      const saved = await shelf.disk.open(scene).catch(() => null);
      if (saved) return saved;
      inTurn(shelf.setTilePaths, [{ fieldId, date }], firstDay()).catch(leaveForNextSync);
    }
    const [tile] = await server.tiles([{ fieldId, date }]);
    if (tile?.tileKey !== tileKey) {
      refresh(fieldId);
      throw codedError('scene-gone');
    }
    return {
      uri: `data:image/png;base64,${tile.png}`,
      problemZones: JSON.parse(tile.problemZones),
    };
  }

  async function retry(fieldId) {
    await server.retry(fieldId);
    await update([fieldId]);
  }

  async function stop() {
    stopped = true;
    for (const giveUp of openCalls) giveUp(codedError('closed'));
    await inTurn(() => {});
  }

  const refresh = (fieldId) => update([fieldId]).catch(leaveForNextSync);

  return { afterSync, refresh, retry, open, stop };
}

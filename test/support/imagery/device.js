import { boundaryKeyOf, withScenes } from '@fieldturn/contract';
import dayjs from 'dayjs';
import { generateFarm } from '../../../dev/demo/generateFarm.js';
import { changesSince } from '../../../functions/src/imagery/store/sceneList.js';
import { addFields } from '../../../src/store/fields.js';
import { openRecordStore } from '../../../src/store/recordStore.js';
import { createSceneCache } from '../../../src/store/scenes/cache.js';
import { memoryFiles, memoryStorage } from '../memoryDevice.js';

const START = '2025-06-15';
const PLAIN_SCENE = {
  stats: { cloudPct: 12.34, meanNdvi: 0.6123, minNdvi: 0.1234, maxNdvi: 0.8765, problemAreaHa: 0 },
  tile: { png: btoa('picture'), problemZones: '{"type":"MultiPolygon","coordinates":[]}' },
};

export const daysAgo = (days) => dayjs(START).subtract(days, 'day').format('YYYY-MM-DD');

/** A device's real records and scene cache, with a server in memory. `beforeCall` may throw. */
export async function deviceWithScenes(fieldCount, { stats, tile } = PLAIN_SCENE) {
  const lists = new Map();
  let clock = 0;
  const stamp = () => new Date(++clock).toISOString();
  const functions = {
    listScenes: ({ fieldIds, revisions }) => ({
      fields: fieldIds.map((id, i) => {
        const { imagery, startedAt, scenes } = lists.get(id);
        const list = { startedAt, scenes: JSON.stringify(scenes) };
        return { imagery, bounds: [0, 0, 1, 1], ...changesSince(list, revisions[i]) };
      }),
    }),
    getSceneTiles: ({ scenes }) => ({
      tiles: scenes.map(({ fieldId, date }) => {
        const { tileKey } = lists.get(fieldId).scenes.find((scene) => scene.date === date);
        return { ...tile, tileKey };
      }),
    }),
  };

  async function callFunction(name, data) {
    await device.beforeCall(name);
    const reply = functions[name](data);
    device.replies.push(reply);
    return reply;
  }

  const device = {
    fields: generateFarm({ today: START, fieldCount }).fields,
    storage: memoryStorage(),
    files: memoryFiles(),
    replies: [],
    daysLater: 0,
    beforeCall() {},

    async restart() {
      device.records = await openRecordStore({ storage: device.storage, uid: 'farmer' });
      const now = () => dayjs(START).add(device.daysLater, 'day');
      device.cache = createSceneCache({ ...device, services: { callFunction }, now });
    },

    /** The server computes scenes of these ages for every field, and a sync brings the news. */
    publish: (ages) =>
      device.records.transact((tx) => {
        const dates = ages.map(daysAgo);
        for (const { id, boundary } of tx.tables.fields.all()) {
          const boundaryKey = boundaryKeyOf(boundary);
          const isSame = lists.get(id)?.imagery.boundaryKey === boundaryKey;
          const { startedAt = stamp(), scenes = [] } = isSame ? lists.get(id) : {};
          const savedAt = stamp();
          const added = dates.map((date) => ({ ...stats, date, tileKey: `key${clock}`, savedAt }));
          const imagery = { id, boundaryKey, revision: savedAt, updatedAt: savedAt };
          lists.set(id, { imagery, startedAt, scenes: withScenes(scenes, added) });
          tx.put('imagery', imagery);
        }
      }),
  };
  await device.restart();
  await device.records.transact((tx) => addFields(tx, device.fields));
  return device;
}

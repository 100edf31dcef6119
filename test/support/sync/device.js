import assert from 'node:assert/strict';
import { openRecordStore } from '../../../src/store/recordStore.js';
import { createSync } from '../../../src/store/sync/index.js';
import { unsentWork } from '../../../src/store/sync/unsent.js';
import { memoryStorage } from '../memoryDevice.js';
import { memoryServer } from './memoryServer.js';
import { saveSample } from './samples.js';

const IDLE = { async afterSync() {} };

/** The app's record store and sync, on a disk in memory. */
export async function openDevice({ uid = 'farmer', storage = memoryStorage(), now, ...parts }) {
  const records = await openRecordStore({ storage, uid, now });
  const sync = createSync({ records, now, photoUploads: IDLE, sceneCache: IDLE, ...parts });
  return {
    storage,
    records,
    sync,
    get: (collection, id) => records.getState()[collection].stored(id),
    all: (collection) => records.getState()[collection].all(),
    unsent: () => unsentWork(records.getState()),
    save: (collection, ...edits) =>
      records.transact((tx) => edits.forEach((changes) => saveSample(tx, collection, changes))),
    remove: (collection, id) => records.transact((tx) => tx.remove(collection, id)),
    close() {
      sync.stop();
      return records.close();
    },
  };
}

/** Syncs one device after another, and fails if any cannot. */
export async function syncInTurn(...devices) {
  for (const device of devices) assert.ifError((await device.sync.run()).failure);
}

/** Devices of one user on one server in memory, closed when the test ends. */
export async function openDevices(t, ...partsOfEach) {
  const server = memoryServer();
  const devices = await Promise.all(partsOfEach.map((parts) => openDevice({ server, ...parts })));
  t.after(() => Promise.all(devices.map((device) => device.close())));
  return [server, ...devices];
}

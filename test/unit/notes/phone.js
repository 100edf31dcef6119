import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { localMediaStore } from '../../../dev/localMediaStore.js';
import { userFiles } from '../../../src/services/storage/userFiles.js';
import { saveNote } from '../../../src/store/notes.js';
import { keepPictures } from '../../../src/store/photos/pictures.js';
import { createPhotoUploads } from '../../../src/store/photos/uploads.js';
import { openRecordStore } from '../../../src/store/recordStore.js';
import { takeCopy } from '../../../src/store/sync/copies.js';
import { releaseOrphans } from '../../../src/store/sync/orphans.js';
import { push } from '../../../src/store/sync/push.js';
import { memoryFiles, memoryStorage } from '../../support/memoryDevice.js';
import { memoryServer } from '../../support/sync/memoryServer.js';

export const MINUTE = 60000;
export const PICTURE = Uint8Array.of(1, 2, 3);
export const VALUES = {
  title: 'Weed patch',
  body: '',
  lat: 52.4123,
  lon: 21.10844,
  fieldId: null,
  status: 'open',
};

/** A phone in memory on the test's clock. `beforePut` and `beforeRemove` may throw or wait. */
export async function openPhone(t, { withMediaStore = true } = {}) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.UTC(2027, 4, 1) });
  const server = memoryServer();
  const disk = memoryFiles();
  const local = localMediaStore({ files: disk, newId: randomUUID });
  const namesIn = (folder) => [...disk.contents.keys()].filter((name) => name.startsWith(folder));

  const mediaStore = {
    get: local.get,
    async put(noteId, uri) {
      phone.putTimes.push(Date.now());
      await phone.beforePut();
      return local.put(noteId, uri);
    },
    async remove(key) {
      await phone.beforeRemove();
      return local.remove(key);
    },
  };
  function inCache(bytes) {
    const name = `cache/${randomUUID()}`;
    disk.contents.set(name, bytes);
    return name;
  }
  const camera = {
    async resize(uri) {
      const bytes = await disk.read(uri);
      return bytes.length ? { uri: inCache(bytes), width: 4, height: 3 } : refuse();
    },
  };
  const network = {
    watch(onChange) {
      phone.setOnline = onChange;
      return () => {};
    },
  };

  const phone = {
    storage: memoryStorage(),
    files: userFiles(disk, 'farmer'),
    mediaStore: withMediaStore ? mediaStore : undefined,
    putTimes: [],
    beforePut() {},
    beforeRemove() {},
    all: (collection) => phone.records.getState()[collection].all(),
    pictures: () => namesIn('users/'),
    cached: () => namesIn('cache/'),
    uploaded: () => namesIn('media/'),

    async restart() {
      await phone.uploads?.stop();
      phone.records = await openRecordStore({ storage: phone.storage, uid: 'farmer' });
      const services = { mediaStore: phone.mediaStore, network };
      phone.uploads = createPhotoUploads({ ...phone, services });
    },

    /** Picks pictures of the given bytes. One of no bytes cannot be read. */
    pick(contents, room = 10) {
      const services = { camera, newId: randomUUID, files: { removeCached: disk.remove } };
      return keepPictures({ services, files: phone.files }, contents.map(inCache), room);
    },

    async addNote(photoCount = 1) {
      const noteId = randomUUID();
      const { pictures } = await phone.pick(Array(photoCount).fill(PICTURE));
      await saveNote(phone, { noteId, values: VALUES, added: pictures });
      return noteId;
    },

    /** Takes in a deletion that another device made. */
    async hearOfDeletion(collection, record) {
      const time = new Date(Date.now() - 1).toISOString();
      const { id, remoteKey } = record;
      const tombstone = { id, remoteKey, updatedAt: time, deletedAt: time };
      server.put(collection, tombstone);
      await phone.records.transact((tx) => takeCopy(tx, collection, tombstone, Date.now));
    },

    /** A sync with nothing to pull, and so late that it need remember no deletion. */
    async sync() {
      const link = { records: phone.records, server, now: () => Date.now() + MINUTE };
      for (const step of [push, releaseOrphans, push]) await step(link);
      await phone.uploads.afterSync();
    },

    /** Starts a sync whose first upload hangs until the function that this gives is called. */
    async startSlowUpload() {
      let syncing;
      const finish = await new Promise((started) => {
        phone.beforePut = () => new Promise(started);
        syncing = phone.sync();
      });
      phone.beforePut = () => {};
      return async () => {
        finish();
        await Promise.all([syncing, setImmediate()]);
      };
    },

    async pass(minutes) {
      for (let i = 0; i < minutes; i++) {
        t.mock.timers.tick(MINUTE);
        await setImmediate();
      }
    },
  };

  await phone.restart();
  t.after(() => phone.uploads.stop());
  return phone;
}

export function refuse() {
  throw new Error('refused');
}

import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { localMediaStore } from '../../../dev/localMediaStore.js';
import { codedError } from '../../../src/domain/codedError.js';
import { createSession } from '../../../src/store/session.js';
import { memoryFiles, memoryStorage } from '../../support/memoryDevice.js';
import { memoryServer } from '../../support/sync/memoryServer.js';
import { saveSample } from '../../support/sync/samples.js';
import { CALLS } from '../../support/sync/unreliableNetwork.js';

/** The app's whole session on a phone in memory, on the test's clock, signed in as `ana`. */
export async function openPhone(t) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.UTC(2027, 4, 1) });
  const [storage, files] = [memoryStorage(), memoryFiles()];
  const servers = { ana: memoryServer(), boris: memoryServer() };
  let user = { uid: 'ana', email: 'ana@fieldturn.example' };
  let online = true;
  let listeners;

  const listen = (event, listener) => {
    listeners[event].add(listener);
    return () => listeners[event].delete(listener);
  };
  const tell = (event, news) => {
    for (const listener of listeners[event]) listener(news);
    return setImmediate();
  };
  const ifOnline =
    (request) =>
    async (...args) => {
      if (!online) throw codedError('unreachable');
      return request(...args);
    };

  const services = {
    storage,
    files,
    mediaStore: localMediaStore({ files, newId: randomUUID }),
    serverRecords: (uid) =>
      Object.fromEntries(
        CALLS.map((name) => [name, ifOnline((...args) => servers[uid][name](...args))]),
      ),
    onForeground: (listener) => listen('foreground', listener),
    network: {
      watch(listener) {
        listener(online);
        return listen('network', listener);
      },
    },
    auth: {
      watch(listener) {
        listener(user);
        return listen('user', listener);
      },
      signOut: async () => void phone.setUser(null),
      deleteAccount: t.mock.fn(ifOnline(() => {})),
    },
  };

  const phone = {
    services,
    servers,
    workspace: () => phone.session.getState().workspace,
    all: (collection) => phone.workspace().records.getState()[collection].all(),
    /** The names of all that is stored, records and files, under a folder. */
    namesIn: (folder) =>
      [...storage.rows.keys(), ...files.contents.keys()].filter((name) => name.startsWith(folder)),

    setUser: (uid) => tell('user', (user = uid && { uid, email: `${uid}@fieldturn.example` })),
    setOnline: (isOnline) => tell('network', (online = isOnline)),
    returnToApp: () => tell('foreground'),
    wait(ms) {
      t.mock.timers.tick(ms);
      return setImmediate();
    },

    save: (collection, changes) =>
      phone.workspace().records.transact((tx) => saveSample(tx, collection, changes)),
    addNote: (id) => phone.save('notes', { id, fieldId: null }),
    async addPhoto(noteId) {
      const localUri = `photos/${noteId}.jpg`;
      await phone.workspace().files.write(localUri, new Uint8Array(1));
      await phone.save('photos', { id: `${noteId}-photo`, noteId, localUri });
    },

    /** The app dies: it hears nothing more, and its records close. */
    kill() {
      listeners = { user: new Set(), network: new Set(), foreground: new Set() };
      return phone.session?.getState().workspace?.close();
    },
    async restart() {
      await phone.kill();
      phone.session = createSession(services);
      await setImmediate();
    },
  };

  await phone.restart();
  t.after(phone.kill);
  return phone;
}

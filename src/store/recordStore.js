import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { codedError } from '../domain/codedError.js';
import { groupBy } from '../domain/collect.js';
import { COLLECTIONS } from '../services/storage/collections.js';
import { openRecordDisk } from '../services/storage/recordDisk.js';
import { createTable } from './table.js';
import { createTransaction } from './transaction.js';

/**
 * One user's records. The state holds a table for each collection, and `setAside`, the number of
 * unreadable rows found. A change reaches the state only once it is on disk.
 */
export async function openRecordStore({ storage, uid, now = Date.now }) {
  const disk = await openRecordDisk(storage, uid);
  const tables = new Map(Object.keys(COLLECTIONS).map((name) => [name, createTable()]));
  const viewsOf = (names) =>
    Object.fromEntries([...names].map((name) => [name, tables.get(name).view()]));
  const store = createStore(() => ({ ...viewsOf(tables.keys()), setAside: 0 }));
  const inTurn = pLimit(1);
  let closed = false;

  function show({ rows, setAside = 0 }) {
    const changed = groupBy(rows, (row) => row.collection);
    changed.forEach((itsRows, name) => tables.get(name).setRows(itsRows));
    store.setState((state) => ({
      ...viewsOf(changed.keys()),
      setAside: state.setAside + setAside,
    }));
  }

  const whileOpen = (work) =>
    inTurn(() => {
      if (closed) throw codedError('closed');
      return work();
    });

  const close = () =>
    inTurn(() => {
      closed = true;
    });

  show(await disk.readAtStart());

  return {
    ...store,

    /** Runs `change(transaction)`, which must not await, and stores all of it or none. */
    transact: (change) =>
      whileOpen(async () => {
        const transaction = createTransaction(store.getState(), { uid, now });
        const result = change(transaction);
        const rows = transaction.changedRows();
        if (!rows.length) return result;
        await disk.write(rows).catch((cause) => {
          throw codedError('save-failed', {}, cause);
        });
        show({ rows });
        return result;
      }),

    /** Reads rows of an on-demand collection. */
    load: (collection, keys) =>
      whileOpen(async () => {
        const missing = keys.filter((key) => !store.getState()[collection].isLoaded(key));
        if (missing.length) show(await disk.read(collection, missing));
      }),

    close,
    erase: () => close().then(disk.erase),
  };
}

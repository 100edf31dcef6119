import { COLLECTIONS } from '../services/storage/collections.js';

/** Collects changes to whole rows. Its reads see its own writes; `tables` shows what was before. */
export function createTransaction(tables, { uid, now }) {
  const rows = new Map();
  const staged = new Map();

  function rowFor(collection, record) {
    const { rowOf, onDemand } = COLLECTIONS[collection];
    const key = rowOf(record);
    const name = `${collection}/${key}`;
    if (!rows.has(name)) {
      if (onDemand && !tables[collection].isLoaded(key)) throw new Error(`Load ${name} first`);
      const records = new Map(tables[collection].storedRow(key).map((each) => [each.id, each]));
      rows.set(name, { collection, key, records });
    }
    return rows.get(name).records;
  }

  function stored(collection, id) {
    const name = `${collection}/${id}`;
    return staged.has(name) ? staged.get(name) : tables[collection].stored(id);
  }

  /** Stores a record exactly as given: for sync and for caches. */
  function put(collection, record) {
    rowFor(collection, record).set(record.id, record);
    staged.set(`${collection}/${record.id}`, record);
    return record;
  }

  /** Drops a record from this device only. */
  function purge(collection, id) {
    const record = stored(collection, id);
    if (record) rowFor(collection, record).delete(id);
    staged.set(`${collection}/${id}`, undefined);
  }

  /** A user's edit: merged into the record and marked for sync. */
  function save(collection, changes) {
    const previous = stored(collection, changes.id);
    // Later than the version edited, even when this phone's clock is behind.
    const time = Math.max(now(), previous ? Date.parse(previous.updatedAt) + 1 : 0);
    const updatedAt = new Date(time).toISOString();
    return put(collection, {
      ...previous,
      deletedAt: null,
      ...changes,
      userId: uid,
      updatedAt,
      syncState: 'dirty',
    });
  }

  /** A user's deletion: hidden at once, and kept until it has synced. */
  function remove(collection, id) {
    if (stored(collection, id)) save(collection, { id, deletedAt: new Date(now()).toISOString() });
  }

  const changedRows = () =>
    [...rows.values()].map((row) => ({ ...row, records: [...row.records.values()] }));

  return { tables, stored, put, purge, save, remove, changedRows };
}

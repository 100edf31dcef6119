const NO_RECORDS = Object.freeze([]);

/**
 * One collection in memory. The indexes change in place, so an edit costs the same on any farm;
 * records and rows are never mutated, so screens compare them by identity.
 */
export function createTable() {
  const storedRows = new Map();
  const liveRows = new Map();
  const byId = new Map();
  const unsynced = new Map();

  function setRows(rows) {
    for (const { id } of rows.flatMap(({ key }) => storedRows.get(key) ?? [])) {
      byId.delete(id);
      unsynced.delete(id);
    }
    for (const { key, records } of rows) {
      storedRows.set(key, records);
      liveRows.set(
        key,
        records.filter((record) => !record.deletedAt),
      );
      for (const record of records) {
        byId.set(record.id, record);
        if (record.syncState && record.syncState !== 'synced') unsynced.set(record.id, record);
      }
    }
  }

  /** A new view after each change, which is what tells subscribers of it. */
  function view() {
    let all;
    return {
      get: (id) => (byId.get(id)?.deletedAt ? undefined : byId.get(id)),
      row: (key) => liveRows.get(key) ?? NO_RECORDS,
      all: () => (all ??= [...liveRows.values()].flat()),
      isLoaded: (key) => storedRows.has(key),
      // These three include deletions that wait to be synced.
      stored: (id) => byId.get(id),
      storedRow: (key) => storedRows.get(key) ?? NO_RECORDS,
      unsynced: () => [...unsynced.values()],
    };
  }

  return { setRows, view };
}

import { SYNCED_COLLECTIONS } from '@fieldturn/contract';

export const dirtyIn = (table) => table.unsynced().filter((row) => row.syncState === 'dirty');

export const hasDirty = (tables) =>
  SYNCED_COLLECTIONS.some((collection) => dirtyIn(tables[collection]).length > 0);

/** What exists only on this phone: `waiting` and `refused` changes, and `photos` not uploaded. */
export function unsentWork(tables) {
  const photos = new Set(tables.photos.all().filter((each) => each.localUri && !each.remoteKey));
  const changes = SYNCED_COLLECTIONS.flatMap((collection) =>
    tables[collection].unsynced().map((record) => ({ collection, record })),
  );
  return {
    waiting: changes.filter(({ record }) => record.syncState === 'dirty' && !photos.has(record)),
    refused: changes.filter(({ record }) => record.syncState === 'conflict'),
    photos: [...photos],
  };
}

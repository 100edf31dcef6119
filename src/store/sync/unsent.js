import { SYNCED_COLLECTIONS } from '@fieldturn/contract';

const PATIENCE_MS = 20000;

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

/** What is still only on this phone after a try at syncing, which a weak signal cannot drag out. */
export async function unsentAfterSync({ sync, records }) {
  await new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    sync.run().then(() => resolve(clearTimeout(timer)));
  });
  return unsentWork(records.getState());
}

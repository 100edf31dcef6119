import { SYNCED_COLLECTIONS } from '@fieldturn/contract';
import pTimeout from 'p-timeout';
import { isOnlyHere } from '../../domain/notes/photos.js';
import { allDrafts } from '../noteDrafts.js';

const PATIENCE_MS = 20000;

export const dirtyIn = (table) => table.unsynced().filter((row) => row.syncState === 'dirty');

export const hasDirty = (tables) =>
  SYNCED_COLLECTIONS.some((collection) => dirtyIn(tables[collection]).length > 0);

/** What exists only on this phone: `waiting` and `refused` changes, and `photos` not uploaded. */
export function unsentWork(tables) {
  const isWanted = ({ noteId }) => !tables.notes.stored(noteId)?.deletedAt;
  const photos = new Set(tables.photos.all().filter(isOnlyHere).filter(isWanted));
  const changes = SYNCED_COLLECTIONS.flatMap((collection) =>
    tables[collection]
      .unsynced()
      .filter(isWanted)
      .map((record) => ({ collection, record })),
  );
  return {
    waiting: changes.filter(({ record }) => record.syncState === 'dirty' && !photos.has(record)),
    refused: changes.filter(({ record }) => record.syncState === 'conflict'),
    photos: [...photos],
  };
}

/**
 * What a sign-out would lose after a try at syncing, which a weak signal cannot drag out.
 * An unfinished note counts as a change, and its pictures as photos.
 */
export async function unsentAfterSync({ sync, records }) {
  await pTimeout(sync.run().then(sync.photosSent), { milliseconds: PATIENCE_MS, message: false });
  const { waiting, refused, photos } = unsentWork(records.getState());
  const drafts = allDrafts(records.getState().meta);
  return {
    waiting: [...waiting, ...drafts.map((record) => ({ collection: 'meta', record }))],
    refused,
    photos: [...photos, ...drafts.flatMap((draft) => draft.added)],
  };
}

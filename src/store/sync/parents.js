import { DELETED_WITH_FIELD, deletedWithParent, wentWithParent } from '@fieldturn/contract';
import { UNTRIED } from '../../domain/notes/photos.js';

/** The collections whose records others belong to, and the key by which those name them. */
export const PARENTS = [
  { parent: 'fields', key: 'fieldId', children: [...DELETED_WITH_FIELD, 'notes'] },
  { parent: 'notes', key: 'noteId', children: ['photos'] },
];

/** What the deletion of its parent leaves of a record. */
export const withoutParent = (collection, record, deletedAt) =>
  collection === 'notes' ? { ...record, fieldId: null } : deletedWithParent(record, deletedAt);

const lostParent = (collection, copy, mine) =>
  collection === 'notes'
    ? copy.fieldId === null && mine.syncState === 'synced'
    : wentWithParent(copy);

function hasLiveParent(tx, collection, record) {
  const { parent, key } = PARENTS.find(({ children }) => children.includes(collection)) ?? {};
  const found = parent && tx.tables[parent].get(record[key]);
  return Boolean(found) && found.syncState !== 'conflict';
}

/**
 * A later edit can bring a parent back after its deletion was cleared up. If `copy` is what the
 * clearing left of a record that this device still has, this gives the record to send again.
 */
export function backWithParent(tx, collection, copy) {
  const mine = tx.stored(collection, copy.id);
  if (!mine || mine.deletedAt || mine.updatedAt !== copy.updatedAt) return null;
  if (!lostParent(collection, copy, mine) || !hasLiveParent(tx, collection, mine)) return null;
  if (collection !== 'photos') return mine;
  // The upload went with the note, so only the phone that has the file can bring a photo back.
  return mine.localUri ? { ...mine, ...UNTRIED, remoteKey: null } : null;
}

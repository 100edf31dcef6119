import { COLLECTIONS } from '../../services/storage/collections.js';
import { releaseCopies } from '../photos/removals.js';
import { takeDeletion } from './deletions.js';
import { backWithParent } from './parents.js';

// Only this device knows a photo's file and, until it is uploaded, how the attempts went.
const deviceOnlyKeys = (collection, { remoteKey }) =>
  collection === 'photos'
    ? ['localUri', 'attempts', 'retryAt', ...(remoteKey ? [] : ['uploadState'])]
    : [];

export const isSame = (a, b) =>
  Object.keys({ ...a, ...b }).every(
    (key) => a[key] === b[key] || JSON.stringify(a[key]) === JSON.stringify(b[key]),
  );

/** Whether screens can draw a server's copy. Rules cannot look inside a boundary. */
export const isUsable = (collection, copy) =>
  Boolean(copy.deletedAt) || (COLLECTIONS[collection].isWhole?.(copy) ?? true);

/** Makes the server's copy the device's. One that changes nothing is neither stored nor redrawn. */
export function takeCopy(tx, collection, copy, now) {
  if (collection === 'photos' && copy.deletedAt) releaseCopies(tx, copy, now());
  const restored = backWithParent(tx, collection, copy);
  if (restored) return tx.put(collection, { ...restored, syncState: 'dirty' });
  if (copy.deletedAt) return takeDeletion(tx, collection, copy, now);
  const mine = tx.stored(collection, copy.id) ?? {};
  const taken = { ...copy, syncState: 'synced' };
  for (const key of deviceOnlyKeys(collection, copy)) if (key in mine) taken[key] = mine[key];
  if (!isSame(mine, taken)) tx.put(collection, taken);
}

/** Takes each copy, unless this device has a change to send that is at least as new. */
export function mergeCopies(tx, collection, copies, now) {
  for (const copy of copies) {
    const mine = tx.stored(collection, copy.id);
    const mineStands = mine && mine.syncState !== 'synced' && mine.updatedAt >= copy.updatedAt;
    if (!mineStands && isUsable(collection, copy)) takeCopy(tx, collection, copy, now);
  }
}

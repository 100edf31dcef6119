import { removePhoto } from '../photos/removals.js';
import { isUsable, takeCopy } from './copies.js';
import { PARENTS } from './parents.js';
import { unsentWork } from './unsent.js';

export function markRefusedDirty(tx) {
  for (const { collection, record } of unsentWork(tx.tables).refused)
    tx.put(collection, { ...record, syncState: 'dirty' });
}

export async function takeServerCopy({ records, server, now }, { collection, record: { id } }) {
  const [copy] = await server.read(collection, [id]);
  await records.transact((tx) => {
    if (tx.stored(collection, id)?.syncState !== 'conflict') return;
    if (copy && isUsable(collection, copy)) takeCopy(tx, collection, copy, now);
    // The server never had this field or note, but it has accepted what belongs to it.
    else if (PARENTS.some(({ parent }) => parent === collection)) tx.remove(collection, id);
    else if (collection === 'photos') removePhoto(tx, tx.stored(collection, id));
    else tx.purge(collection, id);
  });
}

import { deleteField } from '../fields.js';
import { isUsable, takeCopy } from './copies.js';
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
    // The server never had this field, but it has accepted its seasons.
    else if (collection === 'fields') deleteField(tx, id);
    else tx.purge(collection, id);
  });
}

import { groupBy } from '../../domain/collect.js';
import { deleteField } from '../fields.js';
import { isUsable, takeCopy } from './copies.js';

const isRefused = (tx, collection, id) => tx.stored(collection, id)?.syncState === 'conflict';

export function retryRefused(tx, changes) {
  for (const { collection, record } of changes)
    if (isRefused(tx, collection, record.id))
      tx.put(collection, { ...tx.stored(collection, record.id), syncState: 'dirty' });
}

// The server never had this record, but it may have accepted what belongs to it.
function discard(tx, collection, id) {
  if (collection === 'fields' && tx.tables.fields.get(id)) deleteField(tx, id);
  else tx.purge(collection, id);
}

export async function takeServerCopies({ records, server }, changes) {
  for (const [collection, itsChanges] of groupBy(changes, (change) => change.collection)) {
    const ids = itsChanges.map(({ record }) => record.id);
    const copies = await server.read(collection, ids);
    await records.transact((tx) => {
      for (const copy of copies)
        if (isRefused(tx, collection, copy.id) && isUsable(collection, copy))
          takeCopy(tx, collection, copy);
      for (const id of ids) if (isRefused(tx, collection, id)) discard(tx, collection, id);
    });
  }
}

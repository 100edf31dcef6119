import { DELETED_WITH_FIELD } from '@fieldturn/contract';
import { releaseField } from '../fields.js';
import { mergeCopies } from './copies.js';

function missingFieldIds(tables) {
  const ids = new Set();
  for (const collection of [...DELETED_WITH_FIELD, 'notes'])
    for (const { fieldId } of tables[collection].all()) if (fieldId) ids.add(fieldId);
  return [...ids].filter((id) => !tables.fields.get(id));
}

/**
 * A phone that was offline can add to a field after the server has cleared up its deletion.
 * Whichever device meets such records finishes the job, but only on seeing the field's tombstone:
 * a field that is merely not here yet must keep its seasons.
 */
export async function releaseOrphans({ records, server, now }) {
  const ids = missingFieldIds(records.getState());
  if (!ids.length) return;
  const fields = await server.read('fields', ids);
  await records.transact((tx) => {
    mergeCopies(tx, 'fields', fields, now);
    for (const { id, deletedAt } of fields)
      if (deletedAt && !tx.tables.fields.get(id)) releaseField(tx, id);
  });
}

import { LIMITS } from '@fieldturn/contract';
import { codedError } from '../domain/codedError.js';
import { areaHaOf } from '../domain/fields/boundary.js';

/** Adds fields of `{ id, name, boundary }`, or none if they pass the account's limit. */
export function addFields(tx, fields) {
  if (fields.length && tx.tables.fields.all().length + fields.length > LIMITS.fields)
    throw codedError('too-many-fields', { limit: LIMITS.fields });
  const createdAt = new Date().toISOString();
  for (const { id, name, boundary } of fields)
    tx.save('fields', { id, name, boundary, areaHa: areaHaOf(boundary), createdAt });
}

/** Changes a field's name, its boundary, or both. */
export function updateField(tx, changes) {
  if (!tx.tables.fields.get(changes.id)) throw codedError('field-gone');
  tx.save(
    'fields',
    changes.boundary ? { ...changes, areaHa: areaHaOf(changes.boundary) } : changes,
  );
}

/** What belongs to the field stays until the deletion has won: see sync/orphans.js. */
export const deleteField = (tx, fieldId) => tx.remove('fields', fieldId);

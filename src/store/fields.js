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

/** Deletes what belonged to a field that is gone. Its notes stay, with no field. */
export function releaseField(tx, fieldId) {
  const ofField = (collection) =>
    tx.tables[collection].all().filter((each) => each.fieldId === fieldId);
  for (const { id } of tx.tables.seasons.row(fieldId)) tx.remove('seasons', id);
  for (const { id } of ofField('preferences')) tx.remove('preferences', id);
  // updatedAt stays as it is, or this copy would beat another device's edit of the text.
  for (const { id } of ofField('notes'))
    tx.put('notes', { ...tx.stored('notes', id), fieldId: null, syncState: 'dirty' });
}

/** Deletes a field with its seasons and preferences, and unlinks its notes. */
export function deleteField(tx, fieldId) {
  tx.remove('fields', fieldId);
  releaseField(tx, fieldId);
}

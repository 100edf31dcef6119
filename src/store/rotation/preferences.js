import { preferenceId } from '@fieldturn/contract';

const KINDS = ['cropRules', 'ownCrops', 'ruledOut', 'accepted', 'targets', 'sequences'];

// One record a choice, so that two devices can each make their own. A null value removes it.
export const ruledOutChoice = (fieldId, crop, ruledOut) => ({
  kind: 'ruledOut',
  key: `${fieldId}/${crop}`,
  fieldId,
  value: ruledOut ? crop : null,
});
export const acceptedChoice = (fieldId, year, crop) => ({
  kind: 'accepted',
  key: `${fieldId}/${year}`,
  fieldId,
  value: crop && { year, crop },
});

export function readPreference(tx, { kind, key, fieldId = null }) {
  const record = tx.stored('preferences', preferenceId(kind, key));
  return {
    kind,
    key: String(key),
    fieldId,
    value: record && !record.deletedAt ? record.value : null,
  };
}

export function writePreference(tx, preference) {
  const id = preferenceId(preference.kind, preference.key);
  if (preference.value === null) tx.remove('preferences', id);
  else tx.save('preferences', { ...preference, id });
}

function assemble(records) {
  // No prototype: a key may be the user's own text.
  const preferences = Object.fromEntries(KINDS.map((kind) => [kind, Object.create(null)]));
  for (const { kind, key, fieldId, value } of records) {
    if (kind === 'ruledOut') (preferences.ruledOut[fieldId] ??= []).push(value);
    else if (kind === 'accepted') (preferences.accepted[fieldId] ??= {})[value.year] = value.crop;
    else if (KINDS.includes(kind)) preferences[kind][key] = value;
  }
  return preferences;
}

const assembled = new WeakMap();

/** The preference records in the shape that the rotation engine reads. */
export function selectPreferences({ preferences: table }) {
  if (!assembled.has(table)) assembled.set(table, assemble(table.all()));
  return assembled.get(table);
}

import { codedError } from '../../domain/codedError.js';
import { addFields } from '../fields.js';
import { editHistoryOf } from '../rotation/editHistory.js';

/** The `cropAt` that `planImport` reads the account through. */
export const cropLookup = (seasons) => (fieldId, year) =>
  seasons.row(fieldId).find((season) => season.year === year)?.crop;

/** Stores all of an import's plan, or none of it if a sync has changed what its preview showed. */
export function applyImport({ services, records, today }, { added, changes }) {
  const newIds = new Map(added.map((entry) => [entry, services.newId()]));

  function prepare(tx) {
    const cropAt = cropLookup(tx.tables.seasons);
    const isStale = ({ fieldId, year, before = null }) =>
      fieldId && (!tx.tables.fields.get(fieldId) || (cropAt(fieldId, year) ?? null) !== before);
    if (changes.some(isStale)) throw codedError('farm-changed');
    addFields(
      tx,
      added.map((entry) => ({
        id: newIds.get(entry),
        name: entry.newName,
        boundary: entry.boundary,
      })),
    );
  }

  const cells = changes.map(({ entry, fieldId, year, crop }) => ({
    fieldId: fieldId ?? newIds.get(entry),
    year,
    crop,
  }));
  return editHistoryOf(records).edit({ prepare, cells, today });
}

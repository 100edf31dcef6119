import { codedError } from '../../domain/codedError.js';
import { addFields } from '../fields.js';
import { readCell, saveCell } from '../seasons.js';

/** The `cropAt` that `planImport` reads the account through. */
export const cropLookup = (seasons) => (fieldId, year) =>
  seasons.row(fieldId).find((season) => season.year === year)?.crop;

/** Stores all of an import's plan, or none of it if a sync has changed what its preview showed. */
export const applyImport = ({ services, records, today }, { added, changes }) =>
  records.transact((tx) => {
    const newIds = new Map(added.map((entry) => [entry, services.newId()]));
    addFields(
      tx,
      added.map((entry) => ({
        id: newIds.get(entry),
        name: entry.newName,
        boundary: entry.boundary,
      })),
    );
    for (const { entry, fieldId, year, crop, before = null } of changes) {
      const isStale =
        fieldId &&
        (!tx.tables.fields.get(fieldId) || readCell(tx, { fieldId, year }).crop !== before);
      if (isStale) throw codedError('farm-changed');
      saveCell(tx, { fieldId: fieldId ?? newIds.get(entry), year, crop }, today);
    }
  });

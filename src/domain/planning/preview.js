import { groupBy } from '../collect.js';
import { warnedYears } from '../grid/cells.js';
import { staysInPlace } from '../rotation/index.js';

/** What applying a plan writes. A redone cell that the plan leaves empty is cleared. */
export const cellsToWrite = ({ seasons, empty }) => [
  ...seasons,
  ...empty.map(({ fieldId, year }) => ({ fieldId, year, crop: null })),
];

/** The grid's rows that the plan touches, as they would be, checked anew. Rotated land comes first. */
export function previewRows(rows, plan, { preferences, today }) {
  const written = groupBy(cellsToWrite(plan), (cell) => cell.fieldId);
  return rows
    .filter(({ field }) => written.has(field.id))
    .map(({ field, seasons: before, warned: warnedBefore }) => {
      const cells = written.get(field.id).map((cell) => ({ ...cell, isPlan: true }));
      const kept = before.filter(({ year }) => cells.every((cell) => cell.year !== year));
      const seasons = [...kept, ...cells];
      const warned = warnedYears(field.id, seasons, { preferences, today });
      return {
        field,
        seasons,
        warned,
        cells: cells.sort((a, b) => a.year - b.year),
        newWarnings: warned.filter((year) => !warnedBefore.includes(year)).length,
        stays: cells.every(({ crop }) => crop && staysInPlace(crop, preferences)),
      };
    })
    .sort((a, b) => a.stays - b.stays);
}

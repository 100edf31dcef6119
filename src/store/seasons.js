import { seasonId } from '@fieldturn/contract';
import { yearOf } from '../domain/seasons/index.js';

const EMPTY_CELL = { crop: null, sowingDate: null, harvestDate: null, isPlan: false };
const CELL_KEYS = Object.keys(EMPTY_CELL);

const contentOf = (season) => Object.fromEntries(CELL_KEYS.map((key) => [key, season[key]]));
export const sameContent = (a, b) => CELL_KEYS.every((key) => a[key] === b[key]);

export function readCell(tx, { fieldId, year }) {
  const id = seasonId(fieldId, year);
  const season = tx.stored('seasons', id);
  return { id, fieldId, year, ...contentOf(season && !season.deletedAt ? season : EMPTY_CELL) };
}

export const writeCell = (tx, cell) => tx.save('seasons', cell);

/**
 * Changes one cell of the grid: `{ fieldId, year }` with any of crop, sowingDate, harvestDate and
 * isPlan. Another crop starts without the old one's dates, and in the current year as a plan.
 * Gives `{ before, after }`, or null when nothing changed.
 */
export function saveCell(tx, changes, today) {
  const before = readCell(tx, changes);
  const sameCrop = changes.crop === undefined || changes.crop === before.crop;
  const after = {
    ...(sameCrop ? before : { ...EMPTY_CELL, isPlan: true }),
    ...changes,
    id: before.id,
  };
  if (after.year !== yearOf(today)) after.isPlan = after.year > yearOf(today);
  if (!after.crop) Object.assign(after, EMPTY_CELL);
  if (sameContent(before, after)) return null;
  writeCell(tx, after);
  return { before, after };
}

import { namesACrop } from '../../crops/matchCrop.js';
import { isQuantity, saysSomething } from './cells.js';

export const SAMPLE_ROWS = 120;
const SHARE_OF_A_CROP_COLUMN = 0.3;

/** Rows from all over a table, so that judging a long one costs no more than a short one. */
export function sampleOf(rows) {
  if (rows.length <= SAMPLE_ROWS) return rows;
  // Steps of the golden ratio never fall in time with a table's own repeats.
  const picked = Array.from({ length: SAMPLE_ROWS }, (_, i) =>
    Math.floor(((i * 0.6180339887) % 1) * rows.length),
  );
  return [...new Set(picked)].sort((a, b) => a - b).map((index) => rows[index]);
}

export const sampleColumn = (rows, column) =>
  sampleOf(rows)
    .map(({ cells }) => cells[column])
    .filter(saysSomething);

export const sampleCrops = ({ rows, cropsOf }) =>
  sampleOf(rows)
    .flatMap(cropsOf)
    .flatMap(([year, text]) => (year ? [text] : []));

/** The share of the distinct texts that name a crop. */
export function knownShare(texts) {
  const distinct = [...new Set(texts)];
  return distinct.filter(namesACrop).length / (distinct.length || 1);
}

export const areCrops = (texts) => knownShare(texts) >= SHARE_OF_A_CROP_COLUMN;
export const holdsCrops = (rows, column) => areCrops(sampleColumn(rows, column));
export const areFigures = (texts) => texts.length > 0 && texts.every(isQuantity);
/** Registers give each crop a whole number. */
export const areCodes = (texts) => texts.every((text) => /^\d+$/.test(text));

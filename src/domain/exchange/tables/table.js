// Every layout of sheet, and the properties of a map's features, become one kind of table:
//   titles   the heading of each column
//   rows     { cells, place }, where `place` counts from 1 as the user's program shows it
//   labels   the columns that could hold the fields' names
//   cropsOf  a row's [year, text] pairs; the year is null where it cannot be read
import { matchCrop } from '../../crops/matchCrop.js';
import { saysSomething } from './cells.js';
import { cropRank, seasonMentioned, seasonOf } from './headings.js';

const SAMPLE_ROWS = 120;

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

/** The share of the distinct texts that name a catalogue crop. */
export function knownShare(texts) {
  const distinct = [...new Set(texts)];
  return distinct.filter((text) => matchCrop(text)).length / (distinct.length || 1);
}

export const holdsCrops = (rows, column) => knownShare(sampleColumn(rows, column)) >= 0.3;

const columnsBut = (titles, taken) =>
  [...titles.keys()].filter((column) => !taken.includes(column));

/** The `[year, column]` of each column that holds one season's crops. */
export function seasonColumns(titles, rows) {
  const certain = titles.map((title) => seasonOf(title));
  return titles.flatMap((title, column) => {
    if (certain[column]) return [[certain[column], column]];
    const year = seasonMentioned(title);
    return year && !certain.includes(year) && holdsCrops(rows, column) ? [[year, column]] : [];
  });
}

/** The column of crops in a table with a row for each field and year, or -1. */
export function cropColumn(titles, rows, yearColumn) {
  const ranks = titles.map((title, column) => {
    const rank = column === yearColumn ? 0 : cropRank(title);
    return rank && rank + (holdsCrops(rows, column) ? 3 : 0);
  });
  const best = ranks.reduce((a, b) => Math.max(a, b), 0);
  return best ? ranks.indexOf(best) : -1;
}

/** A table with a column for each season. */
export const wideTable = (titles, rows, seasons) => ({
  titles,
  rows,
  labels: columnsBut(
    titles,
    seasons.map(([, column]) => column),
  ),
  cropsOf: ({ cells }) =>
    seasons.map(([year, column]) => [year, cells[column]]).filter((pair) => saysSomething(pair[1])),
});

/** A table with a row for each field and season. Without a `yearColumn`, all are of `year`. */
export const longTable = (titles, rows, { crop, yearColumn, year }) => ({
  titles,
  rows,
  isLong: true,
  labels: columnsBut(titles, [crop, yearColumn]),
  cropsOf: ({ cells }) =>
    saysSomething(cells[crop]) ? [[year ?? seasonOf(cells[yearColumn]), cells[crop]]] : [],
});

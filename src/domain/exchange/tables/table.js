// Every layout of sheet, and the properties of a map's features, become one kind of table:
//   titles   the heading of each column
//   rows     { cells, place }, where `place` counts from 1 as the user's program shows it
//   labels   the columns besides those of crops and years
//   namedBy  those of them that may hold the fields' names, if not all may
//   cropsOf  a row's [year, text] pairs; the year is null where it cannot be read
import { saysSomething } from './cells.js';
import { yearReader } from './columns.js';

function columnsBut(titles, columns) {
  const taken = new Set(columns);
  return [...titles.keys()].filter((column) => !taken.has(column));
}

/** A table with a column for each season. */
export const wideTable = (titles, rows, seasons) => ({
  titles,
  rows,
  seasons,
  labels: columnsBut(
    titles,
    seasons.map(([, column]) => column),
  ),
  cropsOf: ({ cells }) =>
    seasons.map(([year, column]) => [year, cells[column]]).filter((pair) => saysSomething(pair[1])),
});

/** A table with a row for each field and season. Without a `yearColumn`, a row has its `year`. */
export function longTable(titles, rows, { crop, yearColumn }) {
  const yearIn = yearReader(titles[yearColumn]);
  return {
    titles,
    rows,
    isLong: true,
    labels: columnsBut(titles, [crop, yearColumn]),
    cropsOf: ({ cells, year }) =>
      saysSomething(cells[crop]) ? [[year ?? yearIn(cells[yearColumn]), cells[crop]]] : [],
  };
}

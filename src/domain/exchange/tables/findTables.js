import { cropRank, isNameHeading, isYearHeading, seasonMentioned, seasonOf } from './headings.js';
import { oneSeason, yearsAcross, yearsInColumn } from './layouts.js';

const ROWS_AHEAD = 3;
const TITLE_ROWS = 3;
const LAST_FIRST_HEADER = 100;

const filledCount = (cells) => cells.filter(Boolean).length;
const seasonsIn = (cells) => new Set(cells.map((cell) => seasonOf(cell)).filter(Boolean));

/**
 * Reads a row as a header, given the rows after it. One is `sure` when a word in it says what the
 * table holds. Any other may yet prove to be a title, most of all a `guess`.
 */
function headerIn(cells, ahead) {
  const yearsUnder = (column) => ahead.filter((row) => seasonOf(row.cells[column])).length;
  const named = cells.findIndex((cell, column) => yearsUnder(column) && isYearHeading(cell));
  if (named >= 0 && filledCount(cells) > 1)
    return { layout: yearsInColumn, yearColumn: named, sure: true };

  const sure = cells.some(isNameHeading);
  const seasons = seasonsIn(cells).size;
  if (seasons > 1 || (sure && seasons)) return { layout: yearsAcross, sure };
  if (sure && cells.some(seasonMentioned)) return { layout: yearsAcross, sure };

  const yearColumn = cells.findIndex((cell, column) => yearsUnder(column) > 1 && !seasonOf(cell));
  if (yearColumn >= 0 && seasonOf(ahead[0].cells[yearColumn]))
    return { layout: yearsInColumn, yearColumn, sure, guess: !sure };
  if (sure && cells.some(cropRank)) return { layout: oneSeason };
  return seasons ? { layout: yearsAcross, guess: true } : null;
}

const repeatsSeasons = (cells, { seasonCells }) =>
  seasonCells.length > 0 && seasonCells.every(([column, title]) => cells[column] === title);

function mayEnd(block, row, previous) {
  if (block.layout === yearsInColumn && seasonOf(row.cells[block.yearColumn])) return false;
  const followsGap = row.place > previous.place + 1 || filledCount(previous.cells) === 1;
  const mayBeTitle = !block.sure && block.rows.length < TITLE_ROWS;
  return followsGap || mayBeTitle || repeatsSeasons(row.cells, block);
}

/** The tables of crops on a sheet, in any layout, with titles and notes around them. */
export function findTables(sheet) {
  const rows = sheet.rows
    .map((cells, i) => ({ cells, place: i + 1 }))
    .filter(({ cells }) => cells.some(Boolean));
  const blocks = [];

  rows.forEach((row, i) => {
    const open = blocks.at(-1);
    const header =
      (open ? mayEnd(open, row, rows[i - 1]) : i < LAST_FIRST_HEADER) &&
      headerIn(row.cells, rows.slice(i + 1, i + 1 + ROWS_AHEAD));
    if (!header || (header.guess && open && !open.guess)) return open?.rows.push(row);
    blocks.push({
      ...header,
      titles: row.cells,
      seasonCells: [...row.cells.entries()].filter(
        ([column, cell]) => column === header.yearColumn || seasonOf(cell),
      ),
      above: rows.slice(Math.max(0, i - TITLE_ROWS), i).reverse(),
      sheetName: sheet.name,
      rows: [],
    });
  });

  return blocks.flatMap((block) => {
    const table = block.rows.length > 0 && block.layout(block);
    return table && table.labels.length ? [{ ...table, sheetName: sheet.name }] : [];
  });
}

// A sheet is cut into blocks, each a header and its rows. A layout turns a block into a table (see
// tables/table.js), or into null if it holds no crops.
import { namesACrop } from '../../crops/matchCrop.js';
import { filledCount } from '../tables/rows.js';
import { seasonOf } from '../tables/years.js';
import { headerIn, seasonCount } from './header.js';

const ROWS_AHEAD = 4;
const TITLE_ROWS = 3;
const LAST_FIRST_HEADER = 100;

const repeatsSeasons = (cells, { seasonCells }) =>
  seasonCells.length > 0 && seasonCells.every(([column, title]) => cells[column] === title);

/** A field called "Paddock" with a year among its cells is no header, as its crops show. */
const goesOn = ({ sure, seasonCells }, { cells }, previous) =>
  sure &&
  seasonCells.some(([column]) => {
    const cell = cells[column];
    return cell && !seasonOf(cell) && (previous.cells.includes(cell) || namesACrop(cell));
  });

function mayEnd(block, row, previous) {
  const mayBeTitle = !block.sure && block.rows.length < TITLE_ROWS;
  if (seasonOf(row.cells[block.yearColumn])) return mayBeTitle && seasonCount(row.cells) > 1;
  const followsGap = row.place > previous.place + 1 || filledCount(previous.cells) === 1;
  return (
    (followsGap && !goesOn(block, row, previous)) || mayBeTitle || repeatsSeasons(row.cells, block)
  );
}

function blocksOf(sheet) {
  const rows = sheet.rows
    .map((cells, i) => ({ cells, place: i + 1, merged: sheet.merged?.[i] }))
    .filter(({ cells }) => cells.some(Boolean));
  const blocks = [];

  for (let i = 0; i < rows.length; i++) {
    const row = rows[i];
    const open = blocks.at(-1);
    const header =
      (open ? mayEnd(open, row, rows[i - 1]) : i < LAST_FIRST_HEADER) &&
      headerIn(row.cells, rows.slice(i + 1, i + 1 + ROWS_AHEAD));
    if (!header || (header.guess && open && !open.guess)) {
      open?.rows.push(row);
      continue;
    }
    const above = rows.slice(Math.max(0, i - TITLE_ROWS), i).reverse();
    // The line over a header is its caption, and no row of the table before.
    if (open && filledCount(above[0].cells) === 1) open.rows.pop();
    blocks.push({
      titles: row.cells,
      ...header,
      seasonCells: [...row.cells.entries()].filter(
        ([column, cell]) => column === header.yearColumn || seasonOf(cell),
      ),
      above,
      rows: [],
    });
    if (header.isTwoRows) i++;
  }
  return blocks.map((block) => ({ ...block, sheetName: sheet.name, isAlone: blocks.length === 1 }));
}

/** Tables that stand side by side share their rows, and each starts with the same heading. */
function panelsOf(block) {
  const first = block.titles.findIndex(Boolean);
  const starts = [...block.titles.keys()].filter((i) => block.titles[i] === block.titles[first]);
  if (starts.length < 2) return [];
  return starts.map((start, i) => {
    const cut = (cells) => cells?.slice(start, starts[i + 1]);
    const cutRow = (row) => ({ ...row, cells: cut(row.cells), merged: cut(row.merged) });
    return {
      ...block,
      titles: cut(block.titles),
      yearColumn: block.yearColumn && block.yearColumn - first,
      above: block.above.map(cutRow),
      rows: block.rows.map(cutRow).filter(({ cells }) => cells.some(Boolean)),
    };
  });
}

function tablesIn(block) {
  const table = block.rows.length > 0 && block.layout(block);
  if (!table || !table.labels.length || !table.rows.length) return [];
  const over = block.above[0]?.cells.filter(Boolean);
  return [{ ...table, sheetName: block.sheetName, caption: over?.length === 1 ? over[0] : '' }];
}

/** The tables of crops on a sheet, in any layout, with titles and notes around them. */
export const findTables = (sheet) =>
  blocksOf(sheet).flatMap((block) => {
    const sideBySide = panelsOf(block).flatMap(tablesIn);
    return sideBySide.length > 1 ? sideBySide : tablesIn(block);
  });

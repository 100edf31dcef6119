import { isNameHeading } from '../tables/headings.js';
import { longTable } from '../tables/table.js';
import { seasonOf } from '../tables/years.js';

/** The name in "Field: Long Acre", be that one cell or two. */
function labelledName({ cells }) {
  const parts = cells.flatMap((cell) => cell.split(/: ?/)).filter(Boolean);
  const label = parts.findIndex(isNameHeading);
  return label >= 0 && parts[label + 1];
}

/** One field's record of years and crops, whose name stands above it or is the sheet's. */
export function oneField({ titles, above, rows, yearColumn, sheetName, isAlone }, crop) {
  const caption = !isAlone && above[0]?.cells.find(Boolean);
  const name = above.map(labelledName).find(Boolean) || caption || sheetName;
  const next = rows.findIndex((row) => !seasonOf(row.cells[yearColumn]) && labelledName(row));
  const table = longTable(
    ['', ...titles],
    rows
      .slice(0, next < 0 ? undefined : next)
      .map((row) => ({ ...row, cells: [name, ...row.cells] })),
    { crop: crop + 1, yearColumn: yearColumn + 1 },
  );
  return { ...table, namedBy: [0] };
}

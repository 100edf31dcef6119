// Each layout turns a block of a sheet into a table (see table.js), or null if it holds no crops.
import { cropRank, isNameHeading, seasonMentioned, seasonOf } from './headings.js';
import {
  cropColumn,
  holdsCrops,
  longTable,
  sampleColumn,
  seasonColumns,
  wideTable,
} from './table.js';

const isCropHeading = (title = '') => cropRank(title) === 3;

/** Merged cells are saved as one value and then blanks. A few blanks are only gaps, and stay. */
export function fillMerged(rows, column) {
  const blanks = rows.filter(({ cells }) => !cells[column] && cells.filter(Boolean).length > 1);
  if (blanks.length < Math.max(2, rows.length * 0.4)) return rows;
  let last = '';
  return rows.map((row) => {
    const cells = [...row.cells];
    last = cells[column] ||= last;
    return { ...row, cells };
  });
}

/** Where each year spans several columns, such as crop and yield, the next row tells them apart. */
function cropColumnsUnder(seasons, { cells }) {
  const found = seasons.map(([year, start], i) => {
    const offset = cells.slice(start, seasons[i + 1]?.[1]).findIndex(isCropHeading);
    return offset >= 0 && [year, start + offset];
  });
  return found.every(Boolean) ? found : null;
}

export function yearsAcross({ titles, above, rows }) {
  const seasons = seasonColumns(titles, rows);
  if (!seasons.length) return null;
  const under = cropColumnsUnder(seasons, rows[0]);
  const whole = titles.map((title, column) => {
    const over = above[0]?.cells[column] ?? '';
    return title || (under && rows[0].cells[column]) || (isNameHeading(over) ? over : '');
  });
  const isSummaryByCrop = isCropHeading(whole.find(Boolean)) && !whole.some(isNameHeading);
  if (isSummaryByCrop) return null;
  return under ? wideTable(whole, rows.slice(1), under) : wideTable(whole, rows, seasons);
}

function yearsDown(titles, rows, yearColumn) {
  const valuesOf = (column) => sampleColumn(rows, column);
  const columns = [...titles.keys()];
  const afterYears = new Set(columns.slice(yearColumn + 1).flatMap(valuesOf));
  // What stands before the years usually describes the season, unless it holds crops too.
  const isField = (column) =>
    column > yearColumn
      ? valuesOf(column).length || (titles[column] && !isNameHeading(titles[column]))
      : column < yearColumn &&
        (!afterYears.size ||
          holdsCrops(rows, column) ||
          valuesOf(column).some((value) => afterYears.has(value)));

  const years = rows.map(({ cells }) => cells[yearColumn]);
  const turned = columns.filter(isField).map((column) => ({
    cells: [titles[column], ...rows.map(({ cells }) => cells[column])],
    place: column + 1,
  }));
  const seasons = years.map((year, i) => [seasonOf(year), i + 1]);
  return { ...wideTable(['', ...years], turned, seasons), isTurned: true };
}

/** Years in one column: either a row for each field and year, or a column for each field. */
export function yearsInColumn({ titles, rows, yearColumn }) {
  const long = (crop) => longTable(titles, fillMerged(rows, yearColumn), { crop, yearColumn });
  const named = cropColumn(titles, rows, yearColumn);
  const withCrops = [...titles.keys()].filter((column) => holdsCrops(rows, column));
  const hasNames = titles.some(isNameHeading);
  if (named >= 0 && (hasNames || withCrops.length < 3)) return long(named);

  const dated = rows.filter(({ cells }) => seasonOf(cells[yearColumn]));
  const yearsRepeat =
    new Set(dated.map(({ cells }) => cells[yearColumn])).size <= dated.length * 0.6;
  if (withCrops.length === 1 && (hasNames || yearsRepeat)) return long(withCrops[0]);
  return yearsRepeat ? null : yearsDown(titles, dated, yearColumn);
}

/** A list of fields and crops, whose year stands in its title or in the sheet's name. */
export function oneSeason({ titles, above, rows, sheetName }) {
  const captions = above
    .map(({ cells }) => cells.filter(Boolean))
    .filter((cells) => cells.length <= 2);
  const year = [...captions.flat(), sheetName].map(seasonMentioned).find(Boolean);
  return year ? longTable(titles, rows, { crop: cropColumn(titles, rows), year }) : null;
}

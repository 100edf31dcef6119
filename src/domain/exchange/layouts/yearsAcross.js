import { seasonColumns } from '../tables/columns.js';
import { isCropHeading, isNameHeading } from '../tables/headings.js';
import { fillDown, spread, unmerge } from '../tables/rows.js';
import { sampleColumn } from '../tables/samples.js';
import { wideTable } from '../tables/table.js';
import { mentionIn, seasonOf } from '../tables/years.js';

/** The row above may head the names, and tells apart runs of the same years: crops, then yields. */
function withRowAbove(titles, over = []) {
  const years = titles.map(seasonOf).filter(Boolean);
  const groups = new Set(years).size < years.length ? spread(titles.map((_, i) => over[i])) : [];
  const areApart = new Set(groups.filter((_, column) => seasonOf(titles[column]))).size > 1;
  return titles.map((title, column) => {
    if (!title) return isNameHeading(over[column]) ? over[column] : '';
    return areApart && seasonOf(title) ? `${groups[column].replace(/\d/g, '')} ${title}` : title;
  });
}

/** Where a field has a row each for crop, variety and yield, keeps the crop's. */
function cropRows(titles, rows) {
  const labels = [...titles.slice(0, titles.findIndex(mentionIn)).keys()];
  const kind = labels.find(
    (column) =>
      !isNameHeading(titles[column]) && sampleColumn(rows, column).filter(isCropHeading).length > 1,
  );
  if (!kind) return rows;
  return labels
    .slice(0, kind)
    .reduce(fillDown, rows)
    .filter(({ cells }) => isCropHeading(cells[kind]));
}

/** A row for each field, and a column for each season. */
export function yearsAcross(block) {
  const titles = withRowAbove(block.titles, block.above[0]?.cells);
  const isSummaryByCrop = isCropHeading(titles.find(Boolean)) && !titles.some(isNameHeading);
  if (isSummaryByCrop) return null;
  const rows = cropRows(
    titles,
    unmerge(block.rows, (origin) => mentionIn(titles[origin])),
  );
  const seasons = seasonColumns(titles, rows);
  return seasons.length ? wideTable(titles, rows, seasons) : null;
}

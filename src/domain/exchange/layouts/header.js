import { namesACrop } from '../../crops/matchCrop.js';
import { yearColumnOf } from '../tables/columns.js';
import {
  anyOf,
  cropRank,
  isAsideHeading,
  isCropHeading,
  isNameHeading,
  kindsIn,
} from '../tables/headings.js';
import { filledCount, spread } from '../tables/rows.js';
import { mentionIn, seasonOf, withFullYears } from '../tables/years.js';
import { oneSeason } from './oneSeason.js';
import { yearsAcross } from './yearsAcross.js';
import { yearsInColumn } from './yearsInColumn.js';

export const seasonCount = (cells) => new Set(cells.map(seasonOf).filter(Boolean)).size;

/** Where each year spans several columns, such as crop and yield, the next row tells them apart. */
function isSecondHeaderRow(titles, cells) {
  const first = titles.findIndex(mentionIn);
  const isData = (cell, column) =>
    column < first
      ? cell && titles[column] && !isAsideHeading(cell)
      : namesACrop(cell) || seasonOf(cell);
  const spansColumns = cells.some((cell, column) => cell && column > first && !titles[column]);
  return (
    !cells.some(isData) &&
    (cells.some(isCropHeading) || (spansColumns && cells.some(isNameHeading)))
  );
}

function joinRows(upper, lower) {
  const over = spread(Object.assign([...lower].fill(''), upper));
  return over.map((title, column) => {
    const under = lower[column];
    if (!under) return upper[column] ?? '';
    return mentionIn(title) && !isNameHeading(under) ? `${title} ${under}` : under;
  });
}

function acrossHeader(titles, next, sure) {
  if (!next || !isSecondHeaderRow(titles, next.cells)) return { layout: yearsAcross, titles, sure };
  return { layout: yearsAcross, titles: joinRows(titles, next.cells), sure: true, isTwoRows: true };
}

/** A column of years whose heading does not say so, or -1. */
function unheadedYears(cells, ahead) {
  const listsCrops = cells.some(cropRank);
  return cells.findIndex((cell, column) => {
    const years = ahead.map((row) => seasonOf(row.cells[column]));
    if (filledCount(years) < 2 || seasonOf(cell)) return false;
    // "Field" in the corner heads the names to its right, and a row of areas may follow it.
    if (isNameHeading(cell))
      return !listsCrops && (years[0] || isAsideHeading(ahead[0].cells[column]));
    return years[0] && !anyOf(kindsIn(cell), 'sowing', 'aside');
  });
}

/**
 * Reads a row as a header, given the rows after it. One is `sure` when a word in it says what the
 * table holds. Any other may yet prove to be a title, most of all a `guess`.
 */
export function headerIn(cells, ahead) {
  const headed = yearColumnOf(cells, ahead);
  const titles = withFullYears(cells);
  const seasons = seasonCount(titles);
  const sure = cells.some(isNameHeading);
  const isGrid = sure && seasons > 1 && cells.findIndex(isNameHeading) < headed;
  // "Year" may also stand over a row of years.
  const headsARow = () =>
    seasonCount(ahead[0].cells.filter((_, i) => i === headed || !cells[i])) > 1;
  if (headed >= 0 && filledCount(cells) > 1 && !isGrid && !headsARow())
    return { layout: yearsInColumn, yearColumn: headed, sure: true };

  if (seasons > 1 || (sure && titles.some(mentionIn))) return acrossHeader(titles, ahead[0], sure);

  const yearColumn = headed < 0 ? unheadedYears(cells, ahead) : -1;
  if (yearColumn >= 0) return { layout: yearsInColumn, yearColumn, sure, guess: !sure };
  if (sure && cells.some(cropRank)) return { layout: oneSeason, guess: !cells.some(isCropHeading) };
  return seasons ? { layout: yearsAcross, titles, guess: true } : null;
}

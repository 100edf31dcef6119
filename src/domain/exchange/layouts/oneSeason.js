import { isQuantity } from '../tables/cells.js';
import { cropColumn } from '../tables/columns.js';
import { kindsIn } from '../tables/headings.js';
import { filledCount, unmerge } from '../tables/rows.js';
import { longTable } from '../tables/table.js';
import { mentionIn, seasonOf } from '../tables/years.js';

function isCaption({ cells }) {
  const kinds = kindsIn(cells.join(' ').trim());
  return filledCount(cells) <= 2 && (!kinds.includes('date') || kinds.includes('crop'));
}

/** A list of fields and crops, whose year is in its title, its sheet's name or a line of its own. */
export function oneSeason({ titles, above, rows, sheetName }) {
  const captions = above.filter(isCaption).flatMap(({ cells }) => cells);
  let year = [...captions, sheetName].map(mentionIn).find(Boolean)?.year;
  // Among parcels 1998 and 2304, a line with only 2025 is a parcel too.
  const hasYearlikeNames = rows.some(
    ({ cells }) => filledCount(cells) > 1 && cells[0].length > 3 && isQuantity(cells[0]),
  );

  const dated = unmerge(rows, (origin, column) => origin === column).flatMap((row) => {
    const heading =
      !hasYearlikeNames && filledCount(row.cells) === 1 && seasonOf(row.cells.join(''));
    year = heading || year;
    return heading ? [] : [{ ...row, year }];
  });
  return year ? longTable(titles, dated, { crop: cropColumn(titles, dated) }) : null;
}

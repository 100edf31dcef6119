import { cropColumn } from '../tables/columns.js';
import {
  NAME_RANK,
  cropRank,
  isAsideHeading,
  isNameHeading,
  nameRank,
} from '../tables/headings.js';
import { fillOmitted, unmerge } from '../tables/rows.js';
import { holdsCrops, sampleColumn } from '../tables/samples.js';
import { longTable } from '../tables/table.js';
import { seasonOf } from '../tables/years.js';
import { oneField } from './oneField.js';
import { yearsDown } from './yearsDown.js';

/** Years in one column: a row for each field and year, a column for each field, or one field. */
export function yearsInColumn(source) {
  const { titles, yearColumn } = source;
  const rows = unmerge(source.rows, (origin, column) => origin === column || origin > yearColumn);
  const block = { ...source, rows };
  const long = (crop) => longTable(titles, fillOmitted(rows, yearColumn), { crop, yearColumn });

  const others = [...titles.keys()].filter((column) => column !== yearColumn);
  const withCrops = others.filter((column) => holdsCrops(rows, column));
  const years = rows.map(({ cells }) => seasonOf(cells[yearColumn])).filter(Boolean);
  const yearsRepeat = new Set(years).size <= years.length * 0.6;
  const hasAYearTwice = new Set(years).size < years.length;
  const isFilled = (column) => sampleColumn(rows, column).length > 0;
  const withNames = others.filter((column) => isNameHeading(titles[column]) && isFilled(column));

  const crop = cropColumn(titles, rows, yearColumn);
  if (crop < 0) {
    // A field may itself be called "Paddock", so its heading alone makes no list of names.
    const isList = withNames.some((column) => hasAYearTwice || column < yearColumn);
    if (withCrops.length === 1 && (yearsRepeat || isList)) return long(withCrops[0]);
    return yearsRepeat ? null : yearsDown(block);
  }
  if (yearsRepeat || withNames.length) return long(crop);
  const mayName = (column) =>
    !withCrops.includes(column) &&
    isFilled(column) &&
    (column < crop ||
      (hasAYearTwice && !isAsideHeading(titles[column])) ||
      nameRank(titles[column]) > NAME_RANK.none);
  if (others.some(mayName) && withCrops.length < 3) return long(crop);
  const hasSeveral =
    withCrops.length > 2 ||
    (cropRank(titles[crop]) < 3 && others.filter(isFilled).length > 1) ||
    others.filter((i) => cropRank(titles[i]) > 1).length > 1;
  return hasSeveral ? yearsDown(block) : oneField(block, crop);
}

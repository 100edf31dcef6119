import { cropRank, isAsideHeading, isCropHeading, isNameHeading } from '../tables/headings.js';
import { spread } from '../tables/rows.js';
import { holdsCrops, sampleColumn } from '../tables/samples.js';
import { wideTable } from '../tables/table.js';
import { seasonOf } from '../tables/years.js';

/** A row for each season and a column for each field, which is turned to be read as years across. */
export function yearsDown({ titles, above, rows, yearColumn }) {
  const years = rows.map(({ cells }) => cells[yearColumn] ?? '');
  const dated = rows.filter((_, i) => seasonOf(years[i]));
  const valuesOf = (column) => sampleColumn(dated, column);
  const columns = [...titles.keys()];
  const afterYears = new Set(columns.slice(yearColumn + 1).flatMap(valuesOf));
  // A field may have columns for its crop and its yield, with its name over them.
  const areGrouped = titles.filter(isCropHeading).length > 1;
  const names = areGrouped ? spread(columns.map((column) => above[0]?.cells[column])) : titles;

  function isField(column) {
    const title = titles[column];
    if (areGrouped) return cropRank(title) > 1;
    if (column === yearColumn || (isAsideHeading(title) && !holdsCrops(dated, column)))
      return false;
    if (column > yearColumn) return valuesOf(column).length || (title && !isNameHeading(title));
    // What stands before the years usually describes the season, unless it holds crops too.
    return (
      !afterYears.size ||
      holdsCrops(dated, column) ||
      valuesOf(column).some((value) => afterYears.has(value))
    );
  }

  const turned = columns.filter(isField).map((column) => ({
    cells: [names[column], ...rows.map(({ cells }) => cells[column])],
    place: column + 1,
  }));
  const seasons = years.map((year, i) => [seasonOf(year), i + 1]).filter(([year]) => year);
  return { ...wideTable(['', ...years], turned, seasons), namedBy: [0], isTurned: true };
}

import { groupBy, sumBy } from '../../collect.js';
import { gridYears, isPlanned } from '../../seasons/index.js';
import { withDistinctNames } from '../names.js';

/**
 * What every export shows: the grid's seasons and any other on record, in the language and unit
 * of `format`. A cell is `{ crop, label, planned }`, or undefined where the season is empty.
 */
export function buildReport({ fields, seasons, today, format }) {
  const ids = new Set(fields.map((field) => field.id));
  const filled = seasons.filter((season) => season.crop && ids.has(season.fieldId));
  const years = [...new Set([...gridYears(today), ...filled.map(({ year }) => year)])].sort(
    (a, b) => a - b,
  );
  const seasonsByField = groupBy(filled, (season) => season.fieldId);
  const cellOf = (season) =>
    season && {
      crop: season.crop,
      label: format.crop(season.crop),
      planned: isPlanned(season, today),
    };

  const rows = withDistinctNames(fields)
    .sort((a, b) => format.compare(a.name, b.name))
    .map(({ id, name, boundary, areaHa }) => {
      const byYear = new Map(seasonsByField.get(id)?.map((season) => [season.year, season]));
      const cells = years.map((year) => cellOf(byYear.get(year)));
      return { name, boundary, area: format.fromHa(areaHa), cells };
    });

  const crops = [...new Set(filled.map((season) => season.crop))];
  const areasByCrop = new Map(crops.map((crop) => [crop, years.map(() => 0)]));
  for (const { cells, area } of rows)
    cells.forEach((cell, i) => {
      if (cell) areasByCrop.get(cell.crop)[i] += area;
    });
  const totals = [...areasByCrop]
    .map(([crop, areas]) => ({ crop, label: format.crop(crop), areas }))
    .sort((a, b) => format.compare(a.label, b.label));

  return { years, rows, totals, area: sumBy(rows, (row) => row.area) };
}

export const roundArea = (area) => Math.round(area * 100) / 100;

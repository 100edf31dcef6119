import { cellText } from '../tables/cells.js';
import { cropColumn, seasonColumns, yearColumnOf } from '../tables/columns.js';
import { cropRank, yearRank } from '../tables/headings.js';
import { longTable, wideTable } from '../tables/table.js';
import { withFullYears } from '../tables/years.js';

const MOST_PROPERTIES = 2000;

const isObject = (value) => typeof value === 'object' && value !== null;

/** One of a list such as `[{ year: 2025, crop: … }]`, as the property "crop 2025". */
function seasonProperty(season) {
  const valueBy = (isIt) => season[Object.keys(season).find(isIt)];
  return [`crop ${cellText(valueBy(yearRank))}`, valueBy((key) => cropRank(key) > 1)];
}

/** A feature's properties, with `crops: { 2025: … }` opened out to "crops 2025". */
function propertiesOf({ id, properties }) {
  const own = Object.entries(isObject(properties) ? properties : {}).flatMap(([key, value]) =>
    isObject(value)
      ? Object.entries(value).map(([part, inner]) =>
          isObject(inner) ? seasonProperty(inner) : [`${key} ${part}`, inner],
        )
      : [[key, value]],
  );
  return id === undefined ? own : [['id', id], ...own];
}

/** The features' properties as a table (see tables/table.js), whose rows also hold a `geometry`. */
export function featureTable(features) {
  const columns = new Map();
  const rows = features.map((feature, i) => {
    const cells = [];
    for (const [key, value] of propertiesOf(feature)) {
      if (!columns.has(key) && columns.size < MOST_PROPERTIES) columns.set(key, columns.size);
      if (columns.has(key)) cells[columns.get(key)] = cellText(value);
    }
    return { cells, place: i + 1, geometry: feature.geometry };
  });

  const titles = withFullYears([...columns.keys()].map(cellText));
  const seasons = seasonColumns(titles, rows);
  const yearColumn = yearColumnOf(titles, rows);
  const crop = seasons.length || yearColumn < 0 ? -1 : cropColumn(titles, rows, yearColumn);
  return crop < 0
    ? wideTable(titles, rows, seasons)
    : longTable(titles, rows, { crop, yearColumn });
}

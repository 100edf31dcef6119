import { cellText } from '../tables/cells.js';
import { isYearHeading, seasonOf } from '../tables/headings.js';
import { cropColumn, longTable, sampleColumn, seasonColumns, wideTable } from '../tables/table.js';

const MOST_PROPERTIES = 2000;

const isObject = (value) => typeof value === 'object' && value !== null;

/** A feature's properties, with `crops: { 2025: … }` opened out to "crops 2025". */
function propertiesOf({ id, properties }) {
  const own = Object.entries(isObject(properties) ? properties : {}).flatMap(([key, value]) =>
    isObject(value)
      ? Object.entries(value).map(([part, inner]) => [`${key} ${part}`, inner])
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

  const titles = [...columns.keys()].map(cellText);
  const seasons = seasonColumns(titles, rows);
  const yearColumn = titles.findIndex(
    (title, column) =>
      isYearHeading(title) && sampleColumn(rows, column).some((text) => seasonOf(text)),
  );
  const crop = seasons.length ? -1 : cropColumn(titles, rows, yearColumn);
  return crop < 0
    ? wideTable(titles, rows, seasons)
    : longTable(titles, rows, { crop, yearColumn });
}

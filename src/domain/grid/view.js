import { searchBy } from '../text.js';
import { cropIn } from './cells.js';

/** `show` is all, warnings, empty or crop; `sort` is name, area or crop; both read `year`. */
export const plainView = (year) => ({ query: '', show: 'all', crop: null, sort: 'name', year });

const FILTERS = {
  all: () => true,
  warnings: (row) => row.warned.length > 0,
  empty: (row, { year }) => !cropIn(row.seasons, year),
  crop: (row, { year, crop }) => cropIn(row.seasons, year) === crop,
};

function byCrop({ year }, compareCrops) {
  return (a, b) => {
    const [first, second] = [cropIn(a.seasons, year), cropIn(b.seasons, year)];
    return first && second ? compareCrops(first, second) : !first - !second;
  };
}

/** Searches, filters and sorts rows of `{ field, seasons, warned }` that come in name order. */
export function rowsInView(rows, view, compareCrops) {
  const shown = searchBy(rows, view.query, (row) => row.field.name).filter((row) =>
    FILTERS[view.show](row, view),
  );
  if (view.sort === 'area') return shown.sort((a, b) => b.field.areaHa - a.field.areaHa);
  if (view.sort === 'crop') return shown.sort(byCrop(view, compareCrops));
  return shown;
}

/** `[crop, hectares]` for one year, largest first. */
export function cropAreas(rows, year) {
  const areas = new Map();
  for (const { field, seasons } of rows) {
    const crop = cropIn(seasons, year);
    if (crop) areas.set(crop, (areas.get(crop) ?? 0) + field.areaHa);
  }
  return [...areas].sort((a, b) => b[1] - a[1]);
}

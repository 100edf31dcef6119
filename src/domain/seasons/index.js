// A season is its harvest year. Dates are YYYY-MM-DD, so they compare as text.
const PAST_COLUMNS = 3;
const COLUMNS = 6;
// Oilseed rape, the first of the winter crops, is sown from August.
const FIRST_AUTUMN_DAY = '08-01';

export const yearOf = (date) => Number(date.slice(0, 4));

export const gridYears = (today) =>
  Array.from({ length: COLUMNS }, (_, i) => yearOf(today) - PAST_COLUMNS + i);

export const seasonOfSowing = (date) => yearOf(date) + (date.slice(5) >= FIRST_AUTUMN_DAY ? 1 : 0);

export const isSownBy = (season, date) => Boolean(season?.sowingDate) && season.sowingDate <= date;

/** Whether a cell is still a plan today. Time passing changes this without any write. */
export function isPlanned(season, today) {
  if (!season?.crop) return false;
  if (season.year !== yearOf(today)) return season.year > yearOf(today);
  return season.isPlan && !isSownBy(season, today);
}

/** A plan that is not yet in the ground, as next season's can be from autumn on. */
export const awaitsSowing = (season, today) => isPlanned(season, today) && !isSownBy(season, today);

/** Why these dates cannot belong to the season, or null. */
export function datesProblem({ year, sowingDate, harvestDate }) {
  if (sowingDate && seasonOfSowing(sowingDate) > year) return 'sown-too-late';
  if (sowingDate && yearOf(sowingDate) < year - 1) return 'sown-too-early';
  // Beet and maize are sometimes lifted after New Year.
  if (harvestDate && (yearOf(harvestDate) < year || harvestDate >= `${year + 1}-04-01`))
    return 'harvest-outside-season';
  if (sowingDate && harvestDate && harvestDate < sowingDate) return 'harvest-before-sowing';
  return null;
}

/** The season that an entry made for `year` belongs to: an autumn sowing moves it on by one. */
export const seasonForEntry = (year, sowingDate) =>
  sowingDate && yearOf(sowingDate) === year ? seasonOfSowing(sowingDate) : year;

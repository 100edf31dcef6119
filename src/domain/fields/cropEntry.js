// The crop and sowing date of a field's form, and the cells of the rotation that they become.
import { seasonIn } from '../grid/cells.js';
import { isPlanned, isSownBy, seasonForEntry, seasonOfSowing, yearOf } from '../seasons/index.js';

/** The season whose crop is in the ground: this year's, until the next one's has been sown. */
export function standingYear(seasons, today) {
  const next = seasonIn(seasons, yearOf(today) + 1);
  return isSownBy(next, today) ? next.year : yearOf(today);
}

/**
 * Whether a season's crop was really grown in it, when the same crop is given an autumn date. It
 * was not if it is a plan, or a field's only entry, made undated in that same autumn.
 */
function wasGrown(seasons, year, today) {
  const season = seasonIn(seasons, year);
  if (!season?.crop || isPlanned(season, today)) return false;
  const hasHistory = seasons.some((each) => each.crop && each.year < year);
  const madeInAutumn = seasonOfSowing(season.updatedAt.slice(0, 10)) > year;
  return Boolean(season.sowingDate || season.harvestDate || hasHistory || !madeInAutumn);
}

export function startEntry(seasons, today) {
  const year = standingYear(seasons, today);
  const { crop = null, sowingDate = null } = seasonIn(seasons, year) ?? {};
  return { year, crop, sowingDate, cropGiven: false, alsoGrown: wasGrown(seasons, year, today) };
}

/** What to hand to `saveCell` for an entry that started as `initial`. Nothing if it is untouched. */
export function cellsForEntry(entry, initial) {
  const { crop, sowingDate, cropGiven, alsoGrown } = entry;
  if (!cropGiven && sowingDate === initial.sowingDate) return [];
  const year = seasonForEntry(entry.year, sowingDate);
  if (!cropGiven && year === entry.year) return [{ year, sowingDate }];
  const cell = { year, crop, sowingDate, ...(cropGiven && { isPlan: false }) };
  const leavesSeason = year !== entry.year && crop === initial.crop && !alsoGrown;
  return leavesSeason ? [{ year: entry.year, crop: null }, cell] : [cell];
}

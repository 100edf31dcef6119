// Each takes rows of `{ field, seasons }` and gives the cells that would change.
import { historyOf, lastBefore, youngStand } from '../rotation/history.js';
import { continueSequence } from '../rotation/index.js';
import { ruledOutOn } from '../rotation/rules/profile.js';
import { awaitsSowing, isPlanned, seasonForEntry } from '../seasons/index.js';
import { cropIn } from './cells.js';

export const copySeason = (rows, { from, to, overwrite }) =>
  rows.flatMap(({ field, seasons }) => {
    const [crop, present] = [cropIn(seasons, from), cropIn(seasons, to)];
    return crop && crop !== present && (overwrite || !present)
      ? { fieldId: field.id, year: to, crop }
      : [];
  });

/** A crop that was sown only changes its name, and so keeps its dates. */
export const replaceCrop = (rows, { crop, by, years, today }) =>
  rows.flatMap(({ field, seasons }) =>
    seasons
      .filter((season) => crop !== by && season.crop === crop && years.includes(season.year))
      .map((season) => {
        const { year, sowingDate, harvestDate, isPlan } = season;
        const kept = !awaitsSowing(season, today) && { sowingDate, harvestDate, isPlan };
        return { fieldId: field.id, year, crop: by, ...kept };
      }),
  );

/** Leaves out land under a crop that stays in place, a young stand, or own text with no rules. */
export const rotatedRows = (rows, years, preferences) =>
  rows.filter(({ seasons }) => {
    const history = historyOf(seasons, preferences);
    if (years.some((year) => !history.has(year) && youngStand(history, year))) return false;
    const last = lastBefore(history, Math.max(...years) + 1);
    return !last || (last.species && !last.stays);
  });

/** Fills the empty cells among `yearsOf(fieldId)`, each field carrying on from its own history. */
export const applySequence = (rows, { crops, yearsOf, preferences }) =>
  rows.flatMap(({ field, seasons }, stagger) =>
    continueSequence(seasons, crops, yearsOf(field.id), { preferences, stagger })
      .filter(({ crop }) => !ruledOutOn(field.id, preferences).includes(crop))
      .map((cell) => ({ ...cell, fieldId: field.id })),
  );

/**
 * Gives a season its dates. An autumn sowing belongs to the next season, and this one gets back
 * the crop that the entry `replaced`. Failing that it keeps a sown crop, and gives up a plan.
 */
export function setDates(season, dates, { replaced, today }) {
  const { fieldId, year, crop } = season;
  const entryYear = seasonForEntry(year, dates.sowingDate);
  if (entryYear === year) return [{ fieldId, year, ...dates }];
  const moved = { fieldId, year: entryYear, crop, ...dates };
  if (replaced) return [replaced, moved];
  return isPlanned(season, today) ? [{ fieldId, year, crop: null }, moved] : [moved];
}

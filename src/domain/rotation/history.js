import { profileOf } from './rules/profile.js';

// A field's history is a Map from year to crop profile. A year that it lacks is unknown.

export function historyOf(seasons, preferences) {
  const history = new Map();
  for (const { year, crop } of seasons) if (crop) history.set(year, profileOf(crop, preferences));
  return history;
}

/** Every field's history, by its id. */
export function historiesOf({ fields, seasons, preferences }) {
  const histories = new Map(fields.map((field) => [field.id, new Map()]));
  for (const { fieldId, year, crop } of seasons)
    if (crop) histories.get(fieldId)?.set(year, profileOf(crop, preferences));
  return histories;
}

/** The last known crop before the year, however long ago. */
export function lastBefore(history, year) {
  const last = history.get(year - 1);
  if (last) return last;
  let latest = -Infinity;
  for (const known of history.keys()) if (known < year && known > latest) latest = known;
  return history.get(latest);
}

/** Which year of its run a crop would be in. Within its life, a stand spans unknown years. */
export function yearOfRun(history, year, { species, stand, maxRun }) {
  let first = year;
  for (let earlier = year - 1; ; earlier--) {
    const grown = history.get(earlier);
    if (grown?.species === species) first = earlier;
    else if (grown || !stand || year - earlier >= maxRun) break;
  }
  const run = year - first + 1;
  return run <= maxRun || history.get(year - 1) ? run : 1;
}

/** The stand that the field was last under, if it has not run its course by the year. */
export function youngStand(history, year) {
  const last = lastBefore(history, year);
  const run = last?.stand ? yearOfRun(history, year, last) : 0;
  return run > 1 && run <= last.maxRun ? last : undefined;
}

/** The crop that is still on the field in a year: one that stays in place, or a young stand. */
export function carriedInto(history, year) {
  const last = lastBefore(history, year);
  return last?.stays ? last : youngStand(history, year);
}

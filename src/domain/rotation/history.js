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
  if (history.has(year - 1)) return history.get(year - 1);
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

/** The stand of the season before, if it has not yet run its course. */
export function youngStand(history, year) {
  const last = history.get(year - 1);
  return last?.stand && yearOfRun(history, year, last) <= last.maxRun ? last : undefined;
}

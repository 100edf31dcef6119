import { carriedInto, historyOf } from '../history.js';
import { GRADE, gradeOf } from '../rules/predecessors.js';

function seasonsSince(history, year, { species }) {
  const grown = [...history].filter(([known, other]) => known < year && other.species === species);
  return species && grown.length ? year - 1 - Math.max(...grown.map(([known]) => known)) : 0;
}

/** What speaks for a crop in a cell, the most telling first. There is always something. */
export function reasonsFor({ profile, shortHa }, { history, year, habits }) {
  const { crop } = profile;
  if (crop === carriedInto(history, year)?.crop)
    return [{ kind: profile.stays ? 'stays' : 'stand' }];

  const [last, next] = [history.get(year - 1), history.get(year + 1)];
  const seasons = seasonsSince(history, year, profile);
  const reasons = [
    habits?.oftenFollows(crop) && { kind: last.crop === crop ? 'again' : 'habit', crop: last.crop },
    shortHa > 0 && { kind: 'target', areaHa: shortHa },
    gradeOf(last, profile) === GRADE.good && { kind: 'predecessor', crop: last.crop },
    gradeOf(profile, next) === GRADE.good && { kind: 'next', crop: next.crop },
    seasons >= Math.max(1, profile.idealBreak) && { kind: 'rested', seasons },
  ].filter(Boolean);
  return reasons.length ? reasons : [{ kind: habits?.crops.has(crop) ? 'grown' : 'clear' }];
}

/** What speaks for the crop that one of a field's seasons holds, by the rules alone. */
export function reasonsForCell(seasons, year, preferences) {
  const history = historyOf(seasons, preferences);
  return reasonsFor({ profile: history.get(year) }, { history, year });
}

import { GRADE, gradeOf } from '../rules/predecessors.js';

function seasonsSince(history, year, { species }) {
  const grown = [...history].filter(([known, other]) => known < year && other.species === species);
  return species && grown.length ? year - 1 - Math.max(...grown.map(([known]) => known)) : 0;
}

/** What speaks for a suggested crop, the most telling first. There is always something. */
export function reasonsFor({ profile, shortHa }, { history, year, habits, carried }) {
  const { crop } = profile;
  const [last, next] = [history.get(year - 1), history.get(year + 1)];
  if (crop === carried?.crop) return [{ kind: carried.stays ? 'stays' : 'stand' }];

  const seasons = seasonsSince(history, year, profile);
  const reasons = [
    habits.oftenFollows(crop) && { kind: last.crop === crop ? 'again' : 'habit', crop: last.crop },
    shortHa > 0 && { kind: 'target', areaHa: shortHa },
    gradeOf(last, profile) === GRADE.good && { kind: 'predecessor', crop: last.crop },
    gradeOf(profile, next) === GRADE.good && { kind: 'next', crop: next.crop },
    seasons >= Math.max(1, profile.idealBreak) && { kind: 'rested', seasons },
  ].filter(Boolean);
  return reasons.length ? reasons : [{ kind: habits.crops.has(crop) ? 'grown' : 'clear' }];
}

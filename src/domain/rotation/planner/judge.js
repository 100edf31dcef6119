import { sumBy } from '../../collect.js';
import { youngStand } from '../history.js';
import { clashesOf, isWarning, newAmong } from '../rules/clashes.js';
import { GRADE, gradeOf } from '../rules/predecessors.js';

// In grades of predecessor.
const HINT_PENALTY = 0.4;
// A plan counts on an old stand only where a target needs it.
const OLD_STAND_PENALTY = 3;

const hintPenalty = ({ rule }) => (rule === 'old-stand' ? OLD_STAND_PENALTY : HINT_PENALTY);

/** The grade of a predecessor, where a stand that carries on is no repeat. */
export const pairGrade = (earlier, next) =>
  next.stand && earlier?.species === next.species ? GRADE.acceptable : gradeOf(earlier, next);

const pairPenalty = (earlier, next) => GRADE.good - pairGrade(earlier, next);

/**
 * Judges a field's empty cells. `penaltyOf` is 0 for the best of rotations, more for poorer
 * predecessors and hints, and Infinity for a new warning, there or in a cell already filled.
 * `standIn` is the young stand that has to carry on in a year.
 */
export function createJudge(history, firstYear, ruledOut) {
  const filledLater = [];
  history.forEach((profile, year) => {
    if (year > firstYear)
      filledLater.push({ year, profile, before: clashesOf(history, year, profile) });
  });

  function penaltyOf(year, profile) {
    if (ruledOut.includes(profile.crop)) return Infinity;
    const clashes = clashesOf(history, year, profile);
    let penalty = pairPenalty(history.get(year - 1), profile);

    for (const later of filledLater) {
      if (later.year <= year) continue;
      const ifGrown = { get: (known) => (known === year ? profile : history.get(known)) };
      clashes.push(...newAmong(clashesOf(ifGrown, later.year, later.profile), later.before));
      if (later.year === year + 1) penalty += pairPenalty(profile, later.profile);
    }
    return clashes.some(isWarning) ? Infinity : penalty + sumBy(clashes, hintPenalty);
  }

  function standIn(year) {
    const stand = youngStand(history, year);
    return stand && penaltyOf(year, stand) < Infinity ? stand : undefined;
  }

  return { penaltyOf, standIn };
}

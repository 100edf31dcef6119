import { yearOfRun, youngStand } from '../history.js';
import { GRADE, gradeOf, isOftenLate } from './predecessors.js';

const SHORTEST_BREAK_THAT_WARNS = 2;

const clash = (isWarning, rule, history, earlierYear, breakYears) => ({
  level: isWarning ? 'warning' : 'hint',
  rule,
  earlierCrop: history.get(earlierYear).crop,
  earlierYear,
  returnYear: earlierYear + breakYears + 1,
});

function runClash(history, year, profile, run) {
  const { breakYears, maxRun, stand, isCereal, hasOwnBreak, hasOwnRun } = profile;
  const found = (isWarning, rule) =>
    Object.assign(clash(isWarning, rule, history, year - 1, Math.max(breakYears, 1)), { run });

  if (maxRun === null || run <= maxRun) return isCereal ? found(false, 'repeat') : null;
  if (stand === 'perennial' && !hasOwnRun) return breakYears ? found(false, 'old-stand') : null;
  if (breakYears >= (hasOwnBreak ? 1 : SHORTEST_BREAK_THAT_WARNS))
    return found(true, maxRun === 1 ? 'break' : 'run');
  if (isCereal || hasOwnRun) return found(true, 'run');
  return breakYears ? found(false, 'repeat') : null;
}

function selfClash(history, year, profile) {
  const run = yearOfRun(history, year, profile);
  if (run > 1) return runClash(history, year, profile, run);

  const { species, breakYears, idealBreak } = profile;
  for (let gap = 1; gap < idealBreak; gap++) {
    const earlierYear = year - gap - 1;
    if (history.get(earlierYear)?.species !== species) continue;
    return gap < breakYears
      ? clash(true, 'break', history, earlierYear, breakYears)
      : clash(false, 'ideal-break', history, earlierYear, idealBreak);
  }
  return null;
}

function predecessorClash(history, year, profile) {
  const earlier = history.get(year - 1);
  // A crop after itself is a matter of its break and run, which the user can change.
  if (!earlier || earlier.species === profile.species) return null;

  const grade = gradeOf(earlier, profile);
  const stillStands =
    earlier.stand === 'biennial' && history.get(year - 2) && youngStand(history, year);
  if (grade === GRADE.tooLate || (stillStands && profile.isAutumnSown))
    return clash(true, 'timing', history, year - 1, 1);
  if (grade > GRADE.poor) return null;
  const rule = isOftenLate(earlier, profile) ? 'timing' : 'predecessor';
  return clash(grade === GRADE.avoid, rule, history, year - 1, 1);
}

function diseaseClash(history, year, { species }, { disease, from, breakYears }) {
  for (let earlierYear = year - 1; earlierYear >= year - breakYears; earlierYear--) {
    const host = history.get(earlierYear)?.species;
    if (host === species) return null;
    if (from.includes(host))
      return Object.assign(clash(false, 'disease', history, earlierYear, breakYears), { disease });
  }
  return null;
}

/**
 * What speaks against a crop in a year, given the years before it. Checks, suggestions and the
 * planner all judge by this one function.
 */
export function clashesOf(history, year, profile) {
  const clashes = [];
  if (!profile.species) return clashes;

  const withItself = selfClash(history, year, profile);
  if (withItself) clashes.push(withItself);
  const withLast = predecessorClash(history, year, profile);
  if (withLast) clashes.push(withLast);

  for (const risk of profile.risks) {
    const shared = diseaseClash(history, year, profile, risk);
    if (!shared) continue;
    // The disease is why the predecessor is a bad one, so the two are told as one.
    if (withLast?.rule === 'predecessor' && shared.earlierYear === year - 1)
      Object.assign(withLast, { disease: shared.disease, returnYear: shared.returnYear });
    else clashes.push(shared);
  }
  return clashes;
}

/** For how many seasons after it a crop can make a difference to `clashesOf`. */
export const reachOf = ({ idealBreak, maxRun, hostYears }) =>
  Math.max(2, idealBreak, maxRun ?? 0, hostYears);

export const isWarning = (finding) => finding.level === 'warning';

/** The findings of one cell that it did not have before. */
export const newAmong = (findings, before) =>
  findings.filter(
    ({ rule, level, earlierYear }) =>
      !before.some(
        (old) => old.rule === rule && old.level === level && old.earlierYear === earlierYear,
      ),
  );

import { sumBy } from '../../collect.js';
import { GRADE } from '../rules/predecessors.js';
import { pairGrade } from './judge.js';
import { seasonTotals } from './misses.js';
import { leftOutOf } from './scope.js';

function whyEmpty({ judge }, { year, slots }, { profiles, leaveSpare }) {
  const wanted = profiles.filter((_, i) => slots[i].targetHa);
  if (!wanted.length) return 'no-targets';
  const isSpare = leaveSpare && wanted.some((profile) => judge.penaltyOf(year, profile) < Infinity);
  return isSpare ? 'spare' : 'no-sound-crop';
}

/** How many of the chosen crops follow a good, an acceptable and a poor one. */
function predecessorCounts(plots) {
  const grades = plots.flatMap(({ history, open }) =>
    open
      .filter((year) => history.has(year) && history.has(year - 1))
      .map((year) => pairGrade(history.get(year - 1), history.get(year))),
  );
  const count = (wanted) => grades.filter((grade) => grade === wanted).length;
  const [good, acceptable] = [count(GRADE.good), count(GRADE.acceptable)];
  return { good, acceptable, poor: grades.length - good - acceptable };
}

/** The finished plan, read from the plots' histories, with what explains it. */
export function reportOf(problem) {
  const { plots } = problem;
  const [seasons, empty] = [[], []];
  for (const plot of plots)
    for (const season of problem.seasons) {
      const { year } = season;
      if (!plot.open.includes(year) && !plot.carried.includes(year)) continue;
      const profile = plot.history.get(year);
      if (profile) seasons.push({ fieldId: plot.id, year, crop: profile.crop });
      else empty.push({ fieldId: plot.id, year, reason: whyEmpty(plot, season, problem) });
    }

  const totals = problem.seasons.map((season) => seasonTotals(season, problem));
  const crops = totals.flatMap((total) => total.crops);
  const plannedHa = sumBy(crops, (crop) => crop.plannedHa);
  const missHa = sumBy(crops, (crop) => Math.abs(crop.plannedHa - crop.targetHa));
  return {
    seasons,
    empty,
    leftOut: leftOutOf(plots),
    totals,
    offTarget: plannedHa ? missHa / 2 / plannedHa : Math.sign(missHa),
    predecessors: predecessorCounts(plots),
  };
}

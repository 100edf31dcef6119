import { reachOf } from '../../rules/clashes.js';
import { branch, rootOf } from './choices.js';

// Bounds the hunt for a sequence with no gap, on a field that has none.
const MOST_BRANCHES = 1000;

/** A field's sequence with the fewest empty cells, taking the crops furthest from target first. */
function neediestSequence(root, areaHa, ledger) {
  const { seasons, leaveSpare } = root.problem;
  const orders = seasons.map(({ slots }, season) => {
    const needs = [leaveSpare ? 0 : -Infinity];
    for (const { fairHa } of slots)
      needs.push((ledger.shortHa(season, needs.length) - areaHa / 2) / (fairHa || 1));
    return needs.map((_, pick) => pick).sort((a, b) => needs[b] - needs[a]);
  });
  let best = null;
  let branches = 0;

  function descend(node) {
    if (node.picks.length === seasons.length) best = node;
    else
      for (const pick of orders[node.picks.length]) {
        if (best && (best.gaps <= node.gaps || ++branches > MOST_BRANCHES)) return;
        const next = branch(node, pick);
        if (next && (!best || next.gaps < best.gaps)) descend(next);
      }
  }
  descend(root);
  return best;
}

/** The same for fields that the rules cannot tell apart. */
function situationOf({ history, open, ruledOut }) {
  const matters = (profile, year) => year + reachOf(profile) >= open[0];
  let oldest = Infinity;
  history.forEach((profile, year) => {
    if (matters(profile, year)) oldest = Math.min(oldest, year);
  });
  const crops = [];
  history.forEach((profile, year) => {
    if (year >= oldest) crops[year - oldest] = matters(profile, year) && profile.crop;
  });
  return JSON.stringify([open, ruledOut, oldest, crops]);
}

/** A sound plan to start from: the open fields, largest first, each with a tree and its leaf. */
export function* firstPlan(problem, ledger) {
  const plots = problem.plots.filter((plot) => plot.open.length);
  const roots = new Map();
  const fields = [];
  for (const plot of plots.sort((a, b) => b.areaHa - a.areaHa || (a.id < b.id ? -1 : 1))) {
    const { areaHa } = plot;
    const situation = situationOf(plot);
    if (!roots.has(situation)) roots.set(situation, rootOf(problem, plot));
    const root = roots.get(situation);
    const leaf = neediestSequence(root, areaHa, ledger);
    ledger.add(leaf.picks, areaHa);
    fields.push({ plot, areaHa, root, leaf });
    yield;
  }
  return fields;
}

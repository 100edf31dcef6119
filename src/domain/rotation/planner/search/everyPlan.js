import { sumBy } from '../../../collect.js';
import { branch } from './choices.js';

// Trying this many takes about as long as annealing, which can miss the best of so few fields.
const MOST_PLANS = 2 ** 16;

export const hasFewPlans = ({ fields, pickCount }) =>
  pickCount ** sumBy(fields, ({ plot }) => plot.open.length) <= MOST_PLANS;

function leavesOf(node, mostGaps) {
  if (!node || node.gaps > mostGaps) return [];
  if (!node.next) return [node];
  return [...node.next.keys()].flatMap((pick) => leavesOf(branch(node, pick), mostGaps));
}

/** Gives the best of all plans. It yields wherever it can be paused. */
export function* tryEveryPlan(draft) {
  const choices = draft.fields.map(({ root, leaf }) => leavesOf(root, leaf.gaps));
  function* tryFrom(place) {
    for (const leaf of choices[place]) {
      draft.put(draft.fields[place], leaf);
      if (place + 1 < choices.length) yield* tryFrom(place + 1);
      else draft.keepIfBest();
    }
    yield;
  }
  yield* tryFrom(0);
  return draft.best;
}

import { sumBy, sumOfAreas } from '../../../collect.js';
import { sow } from './choices.js';
import { Draft, FINAL_WEIGHT } from './draft.js';
import { hasFewPlans, tryEveryPlan } from './everyPlan.js';
import { firstPlan } from './firstPlan.js';
import { isNearBest } from './floor.js';
import { Ledger } from './ledger.js';
import { replan } from './replan.js';
import { swapCrops } from './swap.js';

// A round of annealing goes from a start to END. Heat is in mean fields, slack in a season's land.
// The first round cares for predecessors. Later ones are needed only where targets are hard to hit.
const FIRST_START = { heat: 0.3, weight: 0.35, slack: 0.1 };
const LATER_START = { heat: 0.8, weight: 0.06, slack: 0.1 };
const END = { heat: 0.015, weight: FINAL_WEIGHT, slack: 0.01 };
const STAGES = { warm: 7, cold: 2 };
const EACH_STAGE = { swapsPerField: 20, mostSwaps: 300, groups: 8, growthEachRound: 0.45 };
const GROUP = { fewest: 2, most: 4, noise: 0.5 };

// The search ends near enough to the best possible, or when this many rounds have ended alike.
const NEAR_ENOUGH = { atFirst: 0.007, eachRound: 0.0005, atMost: 0.009 };
const AGREEMENT = { rounds: 5, within: 0.001 };
// Small farms are the hard ones: few ways of adding their fields up come near the targets.
const ROUNDS = { most: 10, timesFields: 400 };

function someFields(draft) {
  const places = new Set();
  for (let n = GROUP.fewest + draft.randomBelow(GROUP.most - GROUP.fewest + 1); n > 0; n--)
    places.add(draft.randomBelow(draft.fields.length));
  return [...places].sort((a, b) => a - b).map((place) => draft.fields[place]);
}

function stir(draft, effort) {
  draft.keepIfBest();
  for (let i = 0; i < effort * EACH_STAGE.groups; i++) {
    replan(draft, someFields(draft), GROUP.noise);
    draft.keepIfBest();
  }
  const swaps = Math.min(EACH_STAGE.mostSwaps, EACH_STAGE.swapsPerField * draft.fields.length);
  for (let i = 0; i < effort * swaps; i++) swapCrops(draft);
}

/** Deals all the fields anew, since annealing alone seldom moves the largest. */
function reshuffle(draft) {
  draft.heatHa = Infinity;
  replan(draft, draft.fields, 1);
}

function* anneal(draft, round, landHa) {
  const start = round ? LATER_START : FIRST_START;
  const { fields, ledger, seasonCount } = draft;
  const meanHa = sumOfAreas(fields) / fields.length;
  draft.best = null;
  if (round) reshuffle(draft);
  for (let stage = 0; stage < STAGES.warm + STAGES.cold; stage++) {
    const done = stage / (STAGES.warm - 1);
    const cooled = (key) => (done > 1 ? 0 : start[key] * (END[key] / start[key]) ** done);
    draft.heatHa = meanHa * cooled('heat');
    draft.weight = draft.care * (cooled('weight') || FINAL_WEIGHT);
    ledger.slackHa = (landHa / seasonCount) * cooled('slack');
    for (const field of fields) {
      replan(draft, [field], 0);
      yield;
    }
    stir(draft, 1 + round * EACH_STAGE.growthEachRound);
  }
  return draft.best;
}

/** Whether to stop, given the results of the rounds so far, best first. */
function isSettled([best, ...others], { problem, fields, landHa }) {
  // A hectare in the wrong place is missed twice.
  const missHaOf = (share) => 2 * share * landHa;
  const { atFirst, eachRound, atMost } = NEAR_ENOUGH;
  const marginHa = missHaOf(Math.min(atMost, atFirst + others.length * eachRound));
  const agreeing = others.filter(({ cost }) => cost - best.cost < missHaOf(AGREEMENT.within));
  return (
    agreeing.length + 1 >= AGREEMENT.rounds || isNearBest(problem, fields, best.leaves, marginHa)
  );
}

function* bestOfRounds(problem, draft) {
  const { fields } = draft;
  const landHa = sumBy(problem.seasons, (season) => season.landHa);
  const mostRounds = Math.min(ROUNDS.most, ROUNDS.timesFields / fields.length);
  const results = [];
  do {
    results.push(yield* anneal(draft, results.length, landHa));
    results.sort((a, b) => a.cost - b.cost);
  } while (results.length < mostRounds && !isSettled(results, { problem, fields, landHa }));
  return results[0];
}

/** Finds the plan and writes it into the plots' histories. It yields wherever it can be paused. */
export function* search(problem) {
  const ledger = new Ledger(problem);
  const fields = yield* firstPlan(problem, ledger);
  if (!fields.length) return;

  const draft = new Draft(problem, fields, ledger);
  const best = yield* hasFewPlans(draft) ? tryEveryPlan(draft) : bestOfRounds(problem, draft);
  best.leaves.forEach(({ picks }, i) => sow(problem, fields[i].plot, picks));
}

import { randomLcg } from 'd3-random';

/** A grade of predecessor on one hectare, in hectares off target: little more than a tie-break. */
export const FINAL_WEIGHT = 0.04;
// The tie-breaks steer the search, but count for less still in choosing its result.
const IN_RESULT = { fairness: 0.008, weight: 0.015 };
// When targets do not add up to the land, many plans tie, and their proportions must decide first.
const CARE_IF_UNBALANCED = 0.2;
export const ROUNDING = 1e-9;

/** The plan as the search changes it, and the best that it has been. It is sound at every step. */
export class Draft {
  /** How much worse, in hectares, a change may typically make the plan. */
  heatHa = 0;
  weight = FINAL_WEIGHT;
  /** The fields' penalties times their areas, counted from the first plan's. */
  penalty = 0;
  best = null;
  // A fixed seed: the same farm always gets the same plan.
  random = randomLcg(1);

  constructor({ seasons, pickCount }, fields, ledger) {
    this.fields = fields;
    this.ledger = ledger;
    this.seasonCount = seasons.length;
    this.pickCount = pickCount;
    this.care = seasons.some(({ excessHa }) => excessHa) ? CARE_IF_UNBALANCED : 1;
  }

  randomBelow(count) {
    return Math.floor(this.random() * count);
  }

  /** How much worse the next change may make the plan. */
  drawLeeway() {
    return -this.heatHa * Math.log(1 - this.random());
  }

  /** Gives a field another sequence. */
  put(field, leaf) {
    this.ledger.add(field.leaf.picks, -field.areaHa);
    this.ledger.add(leaf.picks, field.areaHa);
    this.penalty += field.areaHa * (leaf.penalty - field.leaf.penalty);
    field.leaf = leaf;
  }

  keepIfBest() {
    const cost = this.ledger.cost(IN_RESULT.fairness) + this.care * IN_RESULT.weight * this.penalty;
    if (this.best && cost > this.best.cost - ROUNDING) return;
    const leaves = this.fields.map((field) => field.leaf);
    this.best = { cost, leaves };
  }
}

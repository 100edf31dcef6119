import { NO_CROP } from './choices.js';

// Decides among plans equally far off target: crops then share the miss by their size.
const FAIRNESS = 0.1;
// In spreading a miss, every crop counts as larger by this share of the land.
const HEAD_START = 0.05;

/** The size of a miss, with its corner rounded off within the slack. */
function rounded(missHa, slackHa) {
  const size = Math.abs(missHa);
  return size < slackHa ? ((size * size) / slackHa + slackHa) / 2 : size;
}

/** The area of each crop in each season as the search goes, and how far that is off target. */
export class Ledger {
  /** A miss well within this costs little, so that land can pass from crop to crop in steps. */
  slackHa = 0;

  constructor({ seasons, pickCount }) {
    const column = (valueOf) =>
      Float64Array.from(
        seasons.flatMap(({ slots, landHa }) => [0, ...slots.map((slot) => valueOf(slot, landHa))]),
      );
    this.pickCount = pickCount;
    this.over = column((slot) => slot.filledHa - slot.targetHa);
    this.fairOver = column((slot) => slot.fairHa - slot.targetHa);
    this.stiffness = column((slot, landHa) => 1 / (slot.fairHa + HEAD_START * landHa || 1));
  }

  /** How much further off target the plan would be if a crop gained this area, or lost it. */
  costOfAdding(season, pick, areaHa) {
    if (pick === NO_CROP) return 0;
    const { slackHa } = this;
    const slot = season * this.pickCount + pick;
    const over = this.over[slot];
    const unfair = over - this.fairOver[slot];
    return (
      (1 - FAIRNESS) * (rounded(over + areaHa, slackHa) - rounded(over, slackHa)) +
      FAIRNESS * (rounded(unfair + areaHa, slackHa) - rounded(unfair, slackHa)) +
      FAIRNESS * this.stiffness[slot] * areaHa * (2 * unfair + areaHa)
    );
  }

  /** Gives the area to each season's pick, and returns what that cost. */
  add(picks, areaHa) {
    let cost = 0;
    for (let season = 0; season < picks.length; season++) {
      if (picks[season] === NO_CROP) continue;
      cost += this.costOfAdding(season, picks[season], areaHa);
      this.over[season * this.pickCount + picks[season]] += areaHa;
    }
    return cost;
  }

  /** What a crop lacks of its share of the land. */
  shortHa(season, pick) {
    const slot = season * this.pickCount + pick;
    return this.fairOver[slot] - this.over[slot];
  }

  /** The cost of all the misses, with no slack. */
  cost(fairness) {
    const { over, fairOver, stiffness } = this;
    let total = 0;
    for (let slot = 0; slot < over.length; slot++) {
      const unfair = Math.abs(over[slot] - fairOver[slot]);
      total += (1 - fairness) * Math.abs(over[slot]);
      total += fairness * unfair * (1 + stiffness[slot] * unfair);
    }
    return total;
  }
}

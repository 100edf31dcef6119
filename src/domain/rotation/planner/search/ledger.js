import { NO_CROP } from './choices.js';

// Decides among plans equally far off target: the miss is then spread over the crops.
export const FAIRNESS = 0.1;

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
      Float64Array.from(seasons.flatMap(({ slots }) => [0, ...slots.map(valueOf)]));
    this.pickCount = pickCount;
    this.over = column((slot) => slot.filledHa - slot.targetHa);
    this.fairOver = column((slot) => slot.fairHa - slot.targetHa);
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
      FAIRNESS * (rounded(unfair + areaHa, slackHa) - rounded(unfair, slackHa))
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

  /** All the misses together, with no slack. At a `fairness` of 1 they count from the shares. */
  missHa(fairness) {
    const { over, fairOver } = this;
    let total = 0;
    for (let slot = 0; slot < over.length; slot++)
      total +=
        (1 - fairness) * Math.abs(over[slot]) + fairness * Math.abs(over[slot] - fairOver[slot]);
    return total;
  }
}

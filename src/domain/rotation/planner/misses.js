import { sumOfAreas } from '../../collect.js';

// A miss is explained once it passes both of these shares, of the target and of the land.
const NOTABLE = { ofTarget: 0.05, ofLand: 0.01 };

/** By how much a season's targets pass its land, or 0 when they about agree. */
export const excessOf = ({ targetHa, landHa }) =>
  Math.abs(targetHa - landHa) > NOTABLE.ofLand * landHa ? targetHa - landHa : 0;

/** Why a crop is off target, beyond its part in targets that do not add up to the land. */
function missOf({ targetHa, fairHa, filledHa }, { year, landHa }, profile, { taken, others }) {
  const notable = Math.max(NOTABLE.ofTarget * Math.min(targetHa, fairHa), NOTABLE.ofLand * landHa);
  if (filledHa > targetHa + notable) return { reason: 'already-filled', areaHa: filledHa };

  const plannedHa = filledHa + sumOfAreas(taken);
  const miss = (reason, movable, gapHa) => ({
    reason: movable.some((plot) => plot.areaHa <= gapHa) ? reason : 'whole-fields',
    areaHa: Math.abs(plannedHa - targetHa),
  });
  const overHa = plannedHa - Math.max(targetHa, fairHa);
  if (overHa > notable) return miss('takes-rest', taken, overHa);

  const shortHa = Math.min(targetHa, fairHa) - plannedHa;
  if (shortHa <= notable) return null;
  const suitable = others.filter(({ judge }) => judge.penaltyOf(year, profile) < Infinity);
  return sumOfAreas(suitable) < shortHa
    ? { reason: 'no-room', areaHa: plannedHa + sumOfAreas(suitable) }
    : miss('contested', suitable, shortHa);
}

/** A planned season in figures: each crop against its target, with the reason for a `miss`. */
export function seasonTotals(season, { plots, profiles }) {
  const { year, slots, excessHa } = season;
  const open = plots.filter((plot) => plot.open.includes(year));
  const crops = slots.map((slot, i) => {
    const holds = (plot) => plot.history.get(year) === profiles[i];
    const [taken, others] = [open.filter(holds), open.filter((plot) => !holds(plot))];
    return {
      crop: slot.crop,
      targetHa: slot.targetHa,
      plannedHa: slot.filledHa + sumOfAreas(taken),
      miss: missOf(slot, season, profiles[i], { taken, others }),
    };
  });
  return {
    year,
    excessHa,
    crops: crops.filter((crop) => crop.targetHa || crop.plannedHa),
  };
}

import { codedError } from '../../codedError.js';
import { sumBy } from '../../collect.js';
import { profileOf } from '../rules/profile.js';
import { excessOf } from './misses.js';
import { scopeOf } from './scope.js';
import { usualTargets } from './targets.js';

function wantedIn(targets, preferences) {
  const entries = Object.entries(targets);
  const bad = entries.find(([, ha]) => !Number.isFinite(ha) || ha < 0);
  if (bad) throw codedError('bad-target', { crop: bad[0] });
  return new Map(entries.filter(([crop]) => !profileOf(crop, preferences).stays));
}

/**
 * The planner's task. Each year has a slot for every crop, with its target and the area that it
 * has already. `fairHa` is the target scaled to the land there is.
 */
export function problemOf(farm, { targets, leaveSpare = false, ...options }) {
  const { preferences } = farm;
  const scope = scopeOf(farm, options);
  const { years, plots, land } = scope;
  const usual = years.every((year) => targets?.[year])
    ? null
    : usualTargets(scope, { preferences }).targets;
  const wanted = years.map((year) => wantedIn(targets?.[year] ?? usual[year], preferences));
  const crops = [...new Set(wanted.flatMap((areas) => [...areas.keys()]))].sort();

  const seasons = land.map(({ year, openHa, filled }, i) => {
    const slots = crops.map((crop) => ({
      crop,
      targetHa: wanted[i].get(crop) ?? 0,
      filledHa: filled.get(crop) ?? 0,
    }));
    const landHa = openHa + sumBy(slots, (slot) => slot.filledHa);
    const targetHa = sumBy(slots, (slot) => slot.targetHa);
    const scale = Math.min(landHa / (targetHa || 1), leaveSpare ? 1 : Infinity);
    for (const slot of slots) slot.fairHa = slot.targetHa * scale;
    const excessHa = Math.max(excessOf({ targetHa, landHa }), leaveSpare ? 0 : -Infinity);
    return { year, landHa, excessHa, slots };
  });

  const profiles = crops.map((crop) => profileOf(crop, preferences));
  return { plots, seasons, profiles, pickCount: crops.length + 1, leaveSpare };
}

import { groupBy, sumBy, sumOfAreas } from '../../collect.js';
import { yearOf } from '../../seasons/index.js';
import { isRotated, profileOf } from '../rules/profile.js';
import { isTooLateToSow } from '../rules/sowing.js';
import { leftOutOf, scopeOf } from './scope.js';

const RECENT_SEASONS = 4;
const FADE = 0.8;
const SMALLEST_SHARE = 0.02;
// A rotation that is sound across the region, for a farm whose own seasons don't make one.
const STARTER_MIX = new Map([
  ['winter-wheat', 0.32],
  ['winter-rape', 0.2],
  ['spring-barley', 0.18],
  ['grain-maize', 0.18],
  ['pea', 0.12],
]);

const totalOf = (areas) => sumBy([...areas.values()], (area) => area);
const add = (areas, crop, area) => areas.set(crop, (areas.get(crop) ?? 0) + area);

function scaled(areas, total) {
  const factor = total / (totalOf(areas) || 1);
  return new Map([...areas].map(([crop, area]) => [crop, area * factor]));
}

function recentMix({ plots, years }) {
  const cells = plots
    .flatMap(({ areaHa, history, carried }) =>
      [...history]
        .filter(([year]) => year <= years[0] && !carried.includes(year))
        .map(([year, profile]) => ({ year, profile, areaHa })),
    )
    .filter(({ profile }) => isRotated(profile));
  const seasons = [...groupBy(cells, (cell) => cell.year)].sort(([a], [b]) => b - a);
  const areas = new Map();
  seasons.slice(0, RECENT_SEASONS).forEach(([, grown], age) => {
    for (const { profile, areaHa } of grown) add(areas, profile.crop, areaHa * FADE ** age);
  });
  return new Map([...scaled(areas, 1)].filter(([, share]) => share >= SMALLEST_SHARE));
}

/** The share of the land that these crops can fill for good without a warning. */
function capacityOf(profiles) {
  const species = [...groupBy(profiles, (profile) => profile.species).values()];
  return sumBy(species, ([{ maxRun, breakYears, isCereal }]) =>
    maxRun ? maxRun / (maxRun + Math.max(breakYears, Number(isCereal))) : 1,
  );
}

// One known field says nothing of what the other forty should grow.
function shareWithHistory({ plots }) {
  const open = plots.filter((plot) => plot.open.length);
  return open.length ? sumOfAreas(open.filter((plot) => plot.history.size)) / sumOfAreas(open) : 1;
}

function soundMix(scope, preferences) {
  const recent = recentMix(scope);
  const profiles = [...recent.keys()].map((crop) => profileOf(crop, preferences));
  const own = Math.min(shareWithHistory(scope), capacityOf(profiles));
  const mix = scaled(recent, own);
  const others = [...STARTER_MIX].filter(([crop]) =>
    profiles.every(({ species }) => species !== profileOf(crop).species),
  );
  if (own < 1) for (const [crop, share] of scaled(new Map(others), 1 - own)) add(mix, crop, share);
  return mix;
}

/** Shares a season's open land out among the crops that fall short of their part in the mix. */
function usualSeason({ year, openHa, filled }, mix, { preferences, today }) {
  const kept = new Map([...filled].filter(([crop]) => profileOf(crop, preferences).species));
  const wanted = scaled(mix, openHa + totalOf(kept));
  const needs = scaled(
    new Map([...wanted].map(([crop, ha]) => [crop, Math.max(0, ha - (kept.get(crop) ?? 0))])),
    openHa,
  );

  const isLate = ([crop]) => today && isTooLateToSow(profileOf(crop, preferences), year, today);
  const lateHa = (areas) => totalOf(new Map([...areas].filter(isLate)));
  const inTime = (areas) => new Map([...areas].filter((entry) => !isLate(entry)));
  const isUnrecorded = lateHa(needs) > lateHa(kept);
  // Until this year's winter crops are entered, its empty land cannot be taken for spring land.
  const isUnknown = isUnrecorded && year === yearOf(today);
  const sowable = isUnknown ? null : [needs, mix, STARTER_MIX].map(inTime).find(totalOf);

  const targets = scaled(sowable ?? needs, openHa);
  for (const [crop, ha] of kept) add(targets, crop, ha);
  const largestFirst = [...targets].filter(([, ha]) => ha > 0).sort(([, a], [, b]) => b - a);
  return { year, openHa, isUnrecorded, areas: Object.fromEntries(largestFirst) };
}

/**
 * `targets` that share each year's land out as the farm's recent seasons did. Given `today`, they
 * pass over crops that it is too late to sow, and `unrecorded` is a season that lacks most of those.
 */
export function usualTargets(scope, { preferences, today }) {
  const mix = soundMix(scope, preferences);
  const seasons = scope.land.map((land) => usualSeason(land, mix, { preferences, today }));
  return {
    targets: Object.fromEntries(seasons.map(({ year, areas }) => [year, areas])),
    unrecorded: seasons.find((season) => season.isUnrecorded),
  };
}

/** What a plan starts from: the usual targets, each year's `land`, and the fields `leftOut`. */
export function outlinePlan(farm, { today, ...options }) {
  const scope = scopeOf(farm, options);
  return {
    ...usualTargets(scope, { preferences: farm.preferences, today }),
    land: scope.land,
    leftOut: leftOutOf(scope.plots),
  };
}

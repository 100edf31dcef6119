// The targets as the user edits them: `{ [year]: { [crop]: hectares } }`, beside each year's land.
import { sumBy } from '../collect.js';
import { excessOf } from '../rotation/planner/misses.js';
import { entryOf } from '../rotation/rules/profile.js';

const NEARLY_ALL = 0.9;

const totalOf = (entries) => sumBy(entries, ([, areaHa]) => areaHa);

/** The land that a year's targets share: what is open, and what their crops have already. */
const landFor = (areas, { openHa, filled }) =>
  openHa + sumBy(Object.keys(areas), (crop) => filled.get(crop) ?? 0);

/** New targets for just the years of these lands. */
const changeYears = (targets, lands, change) =>
  Object.fromEntries(lands.map((land) => [land.year, change(targets[land.year], land)]));

/** The user's own targets where there are any, else the usual ones. Usual crops are always named. */
export function targetsFrom(own, { targets: usual, land: lands }) {
  return changeYears(usual, lands, (areas, { year }) =>
    own[year]
      ? { ...Object.fromEntries(Object.keys(areas).map((crop) => [crop, 0])), ...own[year] }
      : areas,
  );
}

const wholeLand = ({ openHa, filled }) => openHa + totalOf([...filled]);

/** The years in which a plan covers nearly all of the farm, so that its targets speak for it. */
export const yearsCovered = (lands, farmLands) =>
  lands
    .filter((land, i) => wholeLand(land) >= NEARLY_ALL * wholeLand(farmLands[i]))
    .map(({ year }) => year);

/** The mean of some years: each crop's target, their total, the land, and the excess over it. */
export function meanAreas(targets, lands) {
  const mean = (valueOf) =>
    sumBy(lands, (land) => valueOf(targets[land.year], land)) / lands.length;
  const names = new Set(lands.flatMap(({ year }) => Object.keys(targets[year])));
  const crops = [...names].map((crop) => [crop, mean((areas) => entryOf(areas, crop) ?? 0)]);
  const sums = { targetHa: totalOf(crops), landHa: mean(landFor) };
  return { crops, ...sums, excessHa: excessOf(sums) };
}

export const withTarget = (targets, lands, crop, areaHa) =>
  changeYears(targets, lands, (areas) => ({ ...areas, [crop]: areaHa }));

/** Scales targets to add up to the land. The `kept` crops stay as they are, if the others allow. */
export function fittedToLand(targets, lands, kept) {
  return changeYears(targets, lands, (areas, land) => {
    const entries = Object.entries(areas);
    const landHa = landFor(areas, land);
    const keptHa = totalOf(entries.filter(([crop]) => kept.includes(crop)));
    const canKeep = keptHa <= landHa && keptHa < totalOf(entries);
    const fixedHa = canKeep ? keptHa : 0;
    const scale = (landHa - fixedHa) / (totalOf(entries) - fixedHa || 1);
    return Object.fromEntries(
      entries.map(([crop, ha]) => [crop, canKeep && kept.includes(crop) ? ha : ha * scale]),
    );
  });
}

/** A typed area, with a point or a comma. "1,200" could be either of two numbers, so it is none. */
export function parseArea(text) {
  const digits = text.replace(/\s/g, '').replace(',', '.');
  return /^\d{0,8}(\.\d{0,2})?$/.test(digits) ? Number(`0${digits}`) : null;
}

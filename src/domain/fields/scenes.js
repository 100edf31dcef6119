// A field's scenes come newest first.
import { MAX_USABLE_CLOUD_PCT, isUsableScene } from '@fieldturn/contract';
import dayjs from 'dayjs';
import { sumOfAreas } from '../collect.js';
import { areaHaOf } from './boundary.js';

// A crop takes about this long to answer to fieldwork.
const DAYS_TO_COMPARE = 10;
const TWO_DECIMALS = new Intl.NumberFormat('en', { maximumFractionDigits: 2, useGrouping: false });

export const daysBefore = (date, days) => dayjs(date).subtract(days, 'day').format('YYYY-MM-DD');

/** A value as it is shown, so that a change agrees with the two figures beside it. */
const asShown = (value) => Number(TWO_DECIMALS.format(value));

/** Cloud as a share in whole percent. A scene just over the limit never reads as at the limit. */
export function cloudShare({ cloudPct }) {
  const least = cloudPct > MAX_USABLE_CLOUD_PCT ? MAX_USABLE_CLOUD_PCT + 1 : 0;
  return Math.max(least, Math.round(cloudPct)) / 100;
}

/** A scene's problem zones, largest first. Their areas add up to the scene's own figure. */
export function zonesOf(problemZones, problemAreaHa) {
  const zones = (problemZones?.coordinates ?? []).map((coordinates) => {
    const geometry = { type: 'Polygon', coordinates };
    return { geometry, areaHa: areaHaOf(geometry) };
  });
  const scale = problemAreaHa / sumOfAreas(zones);
  return zones
    .map((zone) => ({ ...zone, areaHa: zone.areaHa * scale }))
    .sort((a, b) => b.areaHa - a.areaHa);
}

/** Two usable dates to compare, the earlier first, with `date` among them if it is usable. */
export function datesToCompare(scenes, date) {
  const dates = scenes.filter(isUsableScene).map((scene) => scene.date);
  if (dates.length < 2) return null;
  const at = Math.min(Math.max(dates.indexOf(date), 0), dates.length - 2);
  const earlier = dates.find((each) => each <= daysBefore(dates[at], DAYS_TO_COMPARE));
  return [earlier ?? dates.at(-1), dates[at]];
}

/** How a figure changed between two scenes, or null while either is unknown. */
export function changeIn(figure, before, after) {
  const known = Number.isFinite(before[figure]) && Number.isFinite(after[figure]);
  return known ? asShown(asShown(after[figure]) - asShown(before[figure])) : null;
}

import { outlinePlan } from '../rotation/index.js';
import { profileOf } from '../rotation/rules/profile.js';
import { isTooLateToSow } from '../rotation/rules/sowing.js';
import { gridYears, yearOf } from '../seasons/index.js';
import { targetsFrom } from './areas.js';

export const plannableYears = (today) => gridYears(today).filter((year) => year >= yearOf(today));

/**
 * The `years` to offer first: those that can still be sown and have land left, else those ahead.
 * `unrecorded` is a season whose crops in the ground seem not to be entered yet.
 */
export function firstOffer(farm, today) {
  const { preferences } = farm;
  const outline = outlinePlan(farm, { years: plannableYears(today), today });
  const [{ year, filled }, ...ahead] = outline.land;
  const isTooLate = Object.entries(targetsFrom(preferences?.targets ?? {}, outline)[year]).some(
    ([crop, areaHa]) =>
      areaHa > (filled.get(crop) ?? 0) && isTooLateToSow(profileOf(crop, preferences), year, today),
  );
  const open = (isTooLate ? ahead : outline.land).filter(({ openHa }) => openHa > 0);
  return {
    years: (open.length ? open : ahead).map((land) => land.year),
    unrecorded: outline.unrecorded,
  };
}

import { isAutumnSown, outlinePlan } from '../rotation/index.js';
import { gridYears, isSpringSowingOver, yearOf } from '../seasons/index.js';
import { targetsFrom } from './areas.js';

export const plannableYears = (today) => gridYears(today).filter((year) => year >= yearOf(today));

/** This season's empty land, if planning it would take a sowing whose time has passed. */
function tooLateHa(farm, today) {
  const { preferences } = farm;
  const year = yearOf(today);
  const outline = outlinePlan(farm, { years: [year], thisYear: year });
  const [{ openHa, filled }] = outline.land;
  const asksForAutumn = Object.entries(targetsFrom(preferences?.targets ?? {}, outline)[year]).some(
    ([crop, areaHa]) => isAutumnSown(crop, preferences) && areaHa > (filled.get(crop) ?? 0),
  );
  return asksForAutumn || isSpringSowingOver(today) ? openHa : 0;
}

/** The `years` to offer first: those that can still be sown and have land left, else those ahead. */
export function firstOffer(farm, today) {
  const [thisYear, ...ahead] = plannableYears(today);
  const lateHa = tooLateHa(farm, today);
  const years = lateHa ? ahead : [thisYear, ...ahead];
  const open = outlinePlan(farm, { years }).land.filter(({ openHa }) => openHa > 0);
  return { years: open.length ? open.map(({ year }) => year) : ahead, lateHa };
}

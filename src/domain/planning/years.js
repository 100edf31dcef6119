import { outlinePlan } from '../rotation/index.js';
import { gridYears, seasonOfSowing, yearOf } from '../seasons/index.js';

export const plannableYears = (today) => gridYears(today).filter((year) => year >= yearOf(today));

/** The seasons to offer first: those that can still be sown and have land left, else those ahead. */
export function yearsToPlan(farm, today) {
  const years = plannableYears(today).filter((year) => year >= seasonOfSowing(today));
  const open = outlinePlan(farm, { years }).land.filter(({ openHa }) => openHa > 0);
  return open.length ? open.map(({ year }) => year) : years.filter((year) => year > yearOf(today));
}

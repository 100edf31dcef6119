import { groupBy } from '../../collect.js';
import { historiesOf, lastBefore } from '../history.js';
import { entryOf, isRotated, ruledOutOn } from '../rules/profile.js';
import { createJudge } from './judge.js';

const isUnruled = (profile) => !profile.species && !profile.stays;

/** Decides each of a field's cells: it is kept, carries on, is left out or is open to the plan. */
function plotOf({ id, areaHa }, history, { years, redone, isIncluded, ruledOut }) {
  const [free, open, carried] = [[], [], []];
  let leftOutUnder = null;
  const carry = (year, profile) => {
    history.set(year, profile);
    carried.push(year);
  };

  for (const year of isIncluded === false ? [] : years) {
    const filled = history.get(year);
    if (filled) {
      if (redone.includes(year) && isRotated(filled)) free.push(year);
      continue;
    }
    const last = lastBefore(history, year);
    if (last?.stays && !ruledOut.includes(last.crop)) carry(year, last);
    else if (last && isUnruled(last) && !isIncluded) leftOutUnder = last.crop;
    else free.push(year);
  }

  for (const year of free) history.delete(year);
  let judge = createJudge(history, free[0], ruledOut);
  for (const year of free) {
    const stand = !open.includes(year - 1) && judge.standIn(year);
    if (stand) carry(year, stand);
    else open.push(year);
  }
  // An open cell has to suit the carried ones after it too.
  if (carried.at(-1) > open[0]) judge = createJudge(history, open[0], ruledOut);
  return { id, areaHa, history, open, carried, leftOutUnder, ruledOut, judge };
}

function landOf(plots, year) {
  const filled = new Map();
  let openHa = 0;
  for (const { areaHa, history, open } of plots) {
    const profile = history.get(year);
    if (open.includes(year)) openHa += areaHa;
    else if (profile && !profile.stays)
      filled.set(profile.crop, (filled.get(profile.crop) ?? 0) + areaHa);
  }
  return { year, openHa, filled };
}

/**
 * What there is to plan: a plot for each field, and for each year, in order, the open area and
 * the area that each rotated crop already has.
 */
export function scopeOf(farm, { years: chosen, include, redo = [] }) {
  const years = [...new Set(chosen)].sort((a, b) => a - b);
  const histories = historiesOf(farm);
  const redone = groupBy(redo, (cell) => cell.fieldId);
  const plots = farm.fields.map((field) =>
    plotOf(field, histories.get(field.id), {
      years,
      redone: redone.get(field.id)?.map((cell) => cell.year) ?? [],
      isIncluded: entryOf(include, field.id),
      ruledOut: ruledOutOn(field.id, farm.preferences),
    }),
  );
  return { years, plots, land: years.map((year) => landOf(plots, year)) };
}

/** The fields that are under the user's own text, and wait to be included. */
export const leftOutOf = (plots) =>
  plots
    .filter((plot) => plot.leftOutUnder)
    .map(({ id, leftOutUnder }) => ({ fieldId: id, crop: leftOutUnder }));

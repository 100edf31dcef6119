import { groupBy } from '../domain/collect.js';
import { i18n } from '../locales/index.js';

// Causes get a sentence for each crop. The rest get one for all the crops that they touch.
const CAUSES = ['no-room', 'already-filled', 'contested'];
const SHARED_REASONS = ['takes-rest', 'whole-fields'];

function missTexts({ totals }, format, t) {
  const misses = groupBy(
    totals.flatMap(({ year, crops }) => crops.map(({ crop, miss }) => ({ year, crop, ...miss }))),
    (miss) => miss.reason,
  );
  const unbalanced = totals
    .filter(({ excessHa }) => excessHa)
    .map(({ year, excessHa }) => ({
      year,
      reason: excessHa > 0 ? 'over-land' : 'under-land',
      areaHa: Math.abs(excessHa),
    }));
  const told = [...unbalanced, ...CAUSES.flatMap((reason) => misses.get(reason) ?? [])];
  const alike = groupBy(
    told,
    ({ reason, crop, areaHa }) => `${reason}/${crop}/${format.area(areaHa)}`,
  );
  const cropsWith = (reason) =>
    [...new Set(misses.get(reason).map(({ crop }) => format.crop(crop)))].join(', ');

  return [
    ...[...alike.values()].map((seasons) => {
      const [{ reason, crop, areaHa }] = seasons;
      return t(`planner.missed.${reason}`, {
        crop: crop && format.crop(crop),
        area: format.area(areaHa),
        years: seasons.map(({ year }) => year).join(', '),
      });
    }),
    ...SHARED_REASONS.filter((reason) => misses.has(reason)).map((reason) =>
      t(`planner.missed.${reason}`, { crops: cropsWith(reason) }),
    ),
  ];
}

function soundTexts({ seasons, predecessors }, t) {
  if (!seasons.length) return [];
  const areKnown = Object.values(predecessors).some(Boolean);
  return [
    t('planner.sound.breaks'),
    t('planner.sound.timing'),
    ...(areKnown ? [t('planner.sound.predecessors', predecessors)] : []),
  ];
}

function untouchedTexts({ empty, leftOut }, staying, t) {
  const emptyCounts = [...groupBy(empty, (cell) => cell.reason)].map(([reason, cells]) => [
    reason,
    cells.length,
  ]);
  return [...emptyCounts, ['stays', staying], ['own-crop', leftOut.length]]
    .filter(([, count]) => count > 0)
    .map(([reason, count]) => t(`planner.untouched.${reason}`, { count }));
}

/** The sentences that explain a plan. `staying` counts the fields whose crop stays in place. */
export function planTexts(plan, staying, format) {
  const t = i18n.getFixedT(format.language);
  return {
    missed: missTexts(plan, format, t),
    sound: soundTexts(plan, t),
    untouched: untouchedTexts(plan, staying, t),
  };
}

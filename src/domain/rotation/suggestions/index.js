import { sumBy, sumOfAreas } from '../../collect.js';
import { CROP_IDS } from '../../crops/index.js';
import { findingsIfGrown } from '../check.js';
import { carriedInto, historiesOf } from '../history.js';
import { isWarning } from '../rules/clashes.js';
import { GRADE, gradeOf } from '../rules/predecessors.js';
import { profileOf, ruledOutOn } from '../rules/profile.js';
import { habitsOf } from './habits.js';
import { reasonsFor } from './reasons.js';

// Three are left when the sheet hides the crop that the cell holds.
const SUGGESTED = 4;

// The chance of a crop before anything is known of the farm: the region's main crops lead.
const MAIN_CROPS = [
  'winter-wheat',
  'winter-rape',
  'grain-maize',
  'spring-barley',
  'sunflower',
  'winter-barley',
  'pea',
];
const PRIOR = { main: 0.02, step: 0.001, other: 0.001 };

// What each consideration multiplies a crop's chance by.
const FACTOR = { goodPair: 1.3, hint: 0.6, noTargetLeft: 0.2 };

function priorOf(crop) {
  const place = MAIN_CROPS.indexOf(crop);
  return place < 0 ? PRIOR.other : PRIOR.main - place * PRIOR.step;
}

/** The hectares that each crop lacks, where this field would bring it nearer to its target. */
function shortfalls({ fields, preferences }, histories, fieldId, year) {
  const areaOf = (isCounted) => sumOfAreas(fields.filter(isCounted));
  const fieldHa = areaOf(({ id }) => id === fieldId);
  const lacking = Object.entries(preferences?.targets?.[year] ?? {}).map(([crop, targetHa]) => [
    crop,
    targetHa - areaOf(({ id }) => histories.get(id).get(year)?.crop === crop),
  ]);
  return new Map(lacking.filter(([, shortHa]) => shortHa > fieldHa / 2));
}

function weigh(profile, findings, { history, year, habits, short, carried }) {
  const { crop } = profile;
  const warnings = findings.filter(isWarning);
  const leeways = warnings.map(({ rule, later }) =>
    habits.hasSequences && habits.crops.has(crop) && !later ? habits.leewayOf(profile, rule) : null,
  );
  const suits = (earlier, next, found) =>
    (gradeOf(earlier, next) === GRADE.good ? FACTOR.goodPair : 1) * (found ? FACTOR.hint : 1);
  const behind = suits(
    history.get(year - 1),
    profile,
    findings.some(({ later }) => !later),
  );
  const ahead = suits(
    profile,
    history.get(year + 1),
    findings.some(({ later }) => later),
  );
  const shortHa = short.get(crop) ?? 0;

  let score = habits.chanceOf(crop, priorOf(crop), behind);
  if (shortHa) score += (behind * shortHa) / sumBy([...short.values()], (ha) => ha) / 2;
  else if (short.size) score *= FACTOR.noTargetLeft;
  score *= ahead;
  for (const leeway of leeways) score *= leeway?.rate ?? 0;
  if (crop === carried?.crop && !warnings.length) score = Infinity;

  // One known season shows what the farm grows, but not that it grows anything twice running.
  const repeats = findings.some(
    ({ rule, later }) => !later && ['repeat', 'old-stand'].includes(rule),
  );
  const mayLead = leeways.every((leeway) => leeway?.isRegular) && (!repeats || habits.hasSequences);
  return { profile, shortHa, score, mayLead, warning: warnings[0] };
}

/** The best crops for one cell, as `{ crop, reasons, warning? }`. What it holds now is ignored. */
export function suggestCrops(farm, fieldId, year) {
  const { preferences } = farm;
  const seasons = farm.seasons.filter((season) => season.fieldId === fieldId);
  const histories = historiesOf(farm);
  const history = histories.get(fieldId) ?? new Map();
  history.delete(year);

  const carried = carriedInto(history, year);
  const habits = habitsOf(histories, history, year);
  const short = shortfalls(farm, histories, fieldId, year);
  const cell = { history, year, habits, short, carried };

  const crops = new Set([...CROP_IDS, ...habits.crops, ...short.keys(), carried?.crop]);
  const ranked = [...crops]
    .filter((crop) => crop && !ruledOutOn(fieldId, preferences).includes(crop))
    .map((crop) => {
      const findings = findingsIfGrown(fieldId, seasons, year, crop, preferences);
      return weigh(profileOf(crop, preferences), findings, cell);
    })
    .sort((a, b) => b.score - a.score);

  const leader = ranked.filter(({ mayLead }) => mayLead).slice(0, 1);
  return [...new Set([...leader, ...ranked])].slice(0, SUGGESTED).map((choice) => ({
    crop: choice.profile.crop,
    reasons: reasonsFor(choice, cell),
    ...(choice.warning && { warning: choice.warning }),
  }));
}

import { historiesOf, historyOf } from './history.js';
import { clashesOf, isWarning, newAmong } from './rules/clashes.js';
import { entryOf, profileOf, ruledOutOn } from './rules/profile.js';
import { seasonAreas } from './summary.js';

const RULED_OUT = { level: 'warning', rule: 'ruled-out' };

const severity = (finding) => (isWarning(finding) ? 2 : finding.accepted ? 1 : 0);
const worstFirst = (a, b) => severity(b) - severity(a);

function cellFindings(fieldId, history, year, preferences) {
  const profile = history.get(year);
  const isAccepted = entryOf(preferences?.accepted, fieldId)?.[year] === profile.crop;
  const isRuledOut = ruledOutOn(fieldId, preferences).includes(profile.crop);
  return [...(isRuledOut ? [RULED_OUT] : []), ...clashesOf(history, year, profile)]
    .map((clash) => ({
      fieldId,
      year,
      crop: profile.crop,
      ...clash,
      ...(isAccepted && isWarning(clash) && { level: 'hint', accepted: true }),
    }))
    .sort(worstFirst);
}

const yearsOf = (history) => [...history.keys()].sort((a, b) => a - b);

const historyFindings = (fieldId, history, preferences) =>
  yearsOf(history).flatMap((year) => cellFindings(fieldId, history, year, preferences));

/** One field's findings by year, without the hints that depend on the rest of the farm. */
export const checkField = (fieldId, seasons, preferences) =>
  historyFindings(fieldId, historyOf(seasons, preferences), preferences);

/** Every finding on the farm, for every year. */
export function checkRotation(farm) {
  const histories = historiesOf(farm);
  const years = new Set(farm.seasons.map((season) => season.year));
  const overShare = new Map(
    [...years].map((year) => [year, seasonAreas(farm, histories, year).overShare]),
  );
  return [...histories].flatMap(([fieldId, history]) => [
    ...historyFindings(fieldId, history, farm.preferences),
    ...yearsOf(history).flatMap((year) => {
      const { crop } = history.get(year);
      const hint = overShare.get(year).find(({ crops, group }) => !group && crops.includes(crop));
      return hint ? [{ fieldId, crop, ...hint }] : [];
    }),
  ]);
}

/** What a choice would raise in its cell, or newly in later ones (`later`), worst first. */
export function findingsIfGrown(fieldId, seasons, year, crop, preferences) {
  const history = historyOf(seasons, preferences);
  const findingsIn = (cellYear) => cellFindings(fieldId, history, cellYear, preferences);
  const laterYears = yearsOf(history).filter((known) => known > year);

  history.delete(year);
  const before = laterYears.map(findingsIn);
  history.set(year, profileOf(crop, preferences));
  const later = laterYears.flatMap((laterYear, i) => newAmong(findingsIn(laterYear), before[i]));

  return [...findingsIn(year), ...later.map((finding) => ({ ...finding, later: true }))].sort(
    worstFirst,
  );
}

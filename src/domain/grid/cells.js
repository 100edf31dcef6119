import { checkField } from '../rotation/index.js';
import { isPlanned, yearOf } from '../seasons/index.js';

const checked = new WeakMap();

/** A field's findings. Its seasons are a new array only after an edit, so only then are they checked. */
export function findingsOf(fieldId, seasons, preferences) {
  if (checked.get(seasons)?.preferences !== preferences)
    checked.set(seasons, { preferences, findings: checkField(fieldId, seasons, preferences) });
  return checked.get(seasons).findings;
}

/** The years of a field that carry a badge. Nothing can be done about the past, so it has none. */
export function warnedYears(fieldId, seasons, { preferences, today }) {
  const warnings = findingsOf(fieldId, seasons, preferences).filter(
    ({ level, year }) => level === 'warning' && year >= yearOf(today),
  );
  return [...new Set(warnings.map(({ year }) => year))];
}

export const seasonIn = (seasons, year) => seasons.find((season) => season.year === year);
export const cropIn = (seasons, year) => seasonIn(seasons, year)?.crop ?? null;

/** What the grid draws for a field in these years. */
export const cellsOf = ({ seasons, warned }, years, today) =>
  years.map((year) => {
    const season = seasonIn(seasons, year);
    return {
      year,
      crop: season?.crop ?? null,
      planned: isPlanned(season, today),
      warning: warned.includes(year),
    };
  });

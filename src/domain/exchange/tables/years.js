import { LIMITS } from '@fieldturn/contract';
import { LONGEST_HEADING, anyOf, kindsIn, onlyOf } from './headings.js';

const SEASON = /^(\D*)(\d{4}|\d\d(?=\/))(?: ?[-–—/_] ?(\d{4}|\d\d)|[.,]0+)?(\D*)$/;
const DATE = /^(\d{4})[-/.]\d\d?[-/.]\d|^\d\d?[-/. ]+[^-/. ]+[-/. ]+(\d{4})\b/;
const SEASON_WORDS = ['year', 'harvest', 'crop'];

/**
 * The one season that a text mentions, and the `kinds` of its other words. `2024/25` is 2025.
 * "Sown 2024" mentions none, since its harvest may be in either year.
 */
export function mentionIn(text = '') {
  const match = text.length <= LONGEST_HEADING && SEASON.exec(text);
  if (!match) return null;
  const [, before, first, second, after] = match;
  const year = Number(first.padStart(4, first < '60' ? '20' : '19')) + (second ? 1 : 0);
  const isWhole = second ? String(year).endsWith(second) : first.length === 4;
  if (!isWhole || year < LIMITS.firstYear || year > LIMITS.lastYear) return null;
  const kinds = before || after ? kindsIn(`${before} ${after}`) : [];
  if (kinds.includes('sowing') && !second && !kinds.includes('plan')) return null;
  return { year, kinds, isPlain: onlyOf(kinds, ...SEASON_WORDS) };
}

/** The season of `2025`, `2024/25`, `Y2025` or `crop_2025`, but not of `Yield 2025`. */
export function seasonOf(text) {
  const mention = mentionIn(text);
  return mention?.isPlain ? mention.year : null;
}

/** The year of a date, whichever way round its day and month are. */
export function yearOfDate(text = '') {
  const [, leading, trailing] = DATE.exec(text) ?? [];
  return seasonOf(leading ?? trailing);
}

/** Puts `Crop 25`, `'25`, `24-25`, `Year 1 (2025)` and a date shown as a year into `seasonOf`'s forms. */
export function withFullYears(titles) {
  const numbers = titles.map((title) => {
    const [, words, number] = /^(\D+)(\d\d?)$/.exec(title) ?? [];
    const kinds = kindsIn(words);
    const isSeason = /['’]$/.test(words) || anyOf(kinds, ...SEASON_WORDS);
    return isSeason && onlyOf(kinds, ...SEASON_WORDS) ? Number(number) : undefined;
  });
  // After "Year 9", "Year 10" is no 2010.
  const areCounted = numbers.some((number) => number < 10);
  return titles.map((title, i) =>
    numbers[i] < 60 && !areCounted
      ? title.replace(/\d+/, ' 20$&')
      : title
          .replace(/^(\d\d)[-–](\d\d)$/, (span, a, b) => (b - a === 1 ? `${a}/${b}` : span))
          .replace(/^(\d{4})-01-01$/, '$1')
          .replace(/^(\D+)\d(?=[ _(:-]+\d{4})/, '$1'),
  );
}

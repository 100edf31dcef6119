import { groupBy } from '../../collect.js';
import { matchCrop, namesACrop } from '../../crops/matchCrop.js';
import { isQuantity } from './cells.js';
import { anyOf, cropRank, isHarvestDateHeading, kindsIn, yearRank } from './headings.js';
import { areCodes, areCrops, areFigures, holdsCrops, sampleColumn } from './samples.js';
import { mentionIn, seasonOf, yearOfDate } from './years.js';

function bestColumn(titles, rankOf) {
  const ranks = titles.map(rankOf);
  const best = ranks.reduce((a, b) => Math.max(a, b), 0);
  return best ? ranks.indexOf(best) : -1;
}

/** The column of crops in a table with a row for each field and year, or -1. */
export const cropColumn = (titles, rows, yearColumn) =>
  bestColumn(titles, (title, column) => {
    const rank = column === yearColumn ? 0 : cropRank(title);
    if (!rank) return 0;
    const sample = sampleColumn(rows, column);
    // Under 1, so it only breaks a tie, as between "Crop type" and "Crop".
    const matched = sample.filter((text) => matchCrop(text)).length / (sample.length + 1);
    return rank + (holdsCrops(rows, column) ? 3 : 0) + matched;
  });

/** Gives a function that reads the season in a cell under this heading. */
export const yearReader = (title) =>
  isHarvestDateHeading(title) ? (text) => seasonOf(text) ?? yearOfDate(text) : seasonOf;

/** The column that is headed as years, or failing that as harvest dates, and holds them; or -1. */
export const yearColumnOf = (titles, rows) =>
  bestColumn(titles, (title, column) => {
    const rank = yearRank(title);
    if (!rank && !isHarvestDateHeading(title)) return 0;
    const texts = sampleColumn(rows, column);
    return rank && texts.some(seasonOf) ? 1 + rank : Number(texts.some(yearReader(title)));
  });

/** Of one year's columns, the likeliest leads, and what was grown comes before what was planned. */
function inOrderOfTrust(columns) {
  const trust = ({ hasCrops, isPlain, kinds }) =>
    kinds.includes('relative') ? -2 : 4 * isPlain + 2 * hasCrops - kinds.includes('plan');
  const [first, ...others] = columns.sort((a, b) => trust(b) - trust(a));
  return [
    first,
    ...others.filter(({ hasCrops, isPlain }) => isPlain && hasCrops >= first.hasCrops),
  ];
}

/** The `[year, column]` of each column that holds one season's crops. */
export function seasonColumns(titles, rows) {
  const dated = titles.flatMap((title, column) => {
    const mention = mentionIn(title);
    if (!mention || anyOf(mention.kinds, 'aside', 'cover', 'date')) return [];
    const texts = sampleColumn(rows, column);
    const hasCrops = areCrops(texts);
    const isSure = hasCrops || mention.isPlain || anyOf(mention.kinds, 'crop', 'use');
    return [{ ...mention, column, texts, hasCrops, isSure }];
  });
  const cropWords = new Set(
    dated.flatMap(({ isSure, texts }) => (isSure ? texts : [])).filter((text) => !isQuantity(text)),
  );
  const taken = dated.filter(({ isSure, texts }) =>
    areFigures(texts)
      ? isSure && !cropWords.size && areCodes(texts)
      : isSure || texts.some((text) => cropWords.has(text)),
  );
  return [...groupBy(taken, ({ year }) => year).values()]
    .flatMap(inOrderOfTrust)
    .map(({ year, column }) => [year, column]);
}

/** What to tell the user of columns that seem to hold crops, but that give no season its crop. */
export function unreadColumns({ titles, rows, labels, seasons = [] }, nameColumn) {
  const yearsRead = new Set(seasons.map(([year]) => year));

  function seemsToHoldCrops(column) {
    const texts = sampleColumn(rows, column);
    const kinds = kindsIn(titles[column]);
    if (!texts.length || areFigures(texts) || anyOf(kinds, 'aside', 'date')) return false;
    const year = mentionIn(titles[column])?.year;
    if (year && !yearsRead.has(year) && !anyOf(kinds, 'field', 'name', 'number')) return true;
    // One word alone may be chance: "Bob" is a Czech crop.
    const isHeadedSo = anyOf(kinds, 'crop', 'cover', 'relative', 'sowing');
    return areCrops(texts) && (isHeadedSo || new Set(texts.filter(namesACrop)).size > 1);
  }

  return labels
    .filter((column) => column !== nameColumn && seemsToHoldCrops(column))
    .map((column) => ({
      name: titles[column] || `${sampleColumn(rows, column)[0]}…`,
      reason: 'no-season',
    }));
}

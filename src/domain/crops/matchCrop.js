import { groupBy } from '../collect.js';
import { foldText } from '../text.js';
import { CROP_IDS } from './catalogue.js';
import { BROAD_NAMES, DECLARED_NAMES, NEUTRAL_WORDS, OPEN_ENDED_NAMES } from './declaredNames.js';
import { CROP_NAMES } from './names/index.js';

// Other signs stay in their word, so that "pea + oats" and "rye?" name no crop.
const wordsOf = (folded) => folded.split(/[\s\-–—_.,:/()]+/).filter(Boolean);

function namesOf(crop) {
  const { names = [], kinds = '' } = DECLARED_NAMES[crop];
  const mayAccompany = new Set(foldText(`${kinds}|${NEUTRAL_WORDS}`).split('|'));
  const inCatalogue = Object.values(CROP_NAMES).map((language) => language[crop].name);
  return [crop, ...inCatalogue, ...names].map((name) => ({
    crop,
    slots: wordsOf(foldText(name)).map((slot) => slot.split('|')),
    mayAccompany,
  }));
}

let namesByWord;

function namesHolding(words) {
  // Built at first use, to keep it out of the app's start.
  namesByWord ??= groupBy(
    CROP_IDS.flatMap(namesOf).flatMap((name) => name.slots.flat().map((word) => ({ word, name }))),
    ({ word }) => word,
  );
  return words.flatMap((word) => namesByWord.get(word) ?? []).map(({ name }) => name);
}

const isSpelledIn = (words, { slots }) =>
  slots.every((slot) => slot.some((word) => words.includes(word)));

const explains = ({ slots, mayAccompany }, word) =>
  mayAccompany.has(word) || slots.some((slot) => slot.includes(word));

const cropsOf = (names) => [...new Set(names.map((name) => name.crop))];

/** The catalogue id that the text names in any app language, or null if it could be another crop. */
export function matchCrop(text) {
  const folded = foldText(text);
  const words = [...new Set(wordsOf(folded))];
  const crops = cropsOf(
    namesHolding(words).filter(
      (name) => words.every((word) => explains(name, word)) && isSpelledIn(words, name),
    ),
  );
  if (crops.length === 1) return crops[0];
  return OPEN_ENDED_NAMES.find(([start]) => start.test(folded))?.[1] ?? null;
}

const broadNames = new Set(foldText(BROAD_NAMES).split('|'));

/** Whether a text names a crop at all, as "Wheat" does. */
export const namesACrop = (text) => broadNames.has(foldText(text)) || Boolean(matchCrop(text));

/** Crops that an unmatched text may mean, likeliest first, for the user to choose from. */
export function likelyCrops(text) {
  const words = [...new Set(wordsOf(foldText(text).replace(/[\d+?]/g, ' ')))];
  const abbreviated = CROP_IDS.filter((crop) =>
    Object.values(CROP_NAMES).some((language) => foldText(language[crop].short) === words[0]),
  );
  const related = namesHolding(words);
  const spelled = related.filter((name) => isSpelledIn(words, name));
  return [...new Set([...abbreviated, ...cropsOf(spelled.length ? spelled : related)])];
}

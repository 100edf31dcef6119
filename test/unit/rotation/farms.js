import fc from 'fast-check';
import { CROP_IDS } from '../../../src/domain/crops/index.js';

const SHORT = {
  wheat: 'winter-wheat',
  barley: 'winter-barley',
  rape: 'winter-rape',
  maize: 'grain-maize',
  beet: 'sugar-beet',
  clover: 'red-clover',
  pasture: 'permanent-grass',
  '-': null,
};
export const cropOf = (word) => (Object.hasOwn(SHORT, word) ? SHORT[word] : word);

/** Fields f0, f1… of 10 ha, each from a line like "rape wheat | - pea". 2027 follows the bar or the line. */
export function farmOf(lines, preferences) {
  const seasons = lines.flatMap((line, i) => {
    const [past, ahead = []] = line.split('|').map((part) => part.split(' ').filter(Boolean));
    return [...past, ...ahead].map((word, place) => ({
      fieldId: `f${i}`,
      year: 2027 - past.length + place,
      crop: cropOf(word),
    }));
  });
  return { fields: lines.map((_, i) => ({ id: `f${i}`, areaHa: 10 })), seasons, preferences };
}

export const times = (count, line) => Array(count).fill(line);

// Few crops, so that they clash often; stands and users' own text are the awkward ones.
export const anyCrop = fc.oneof(
  fc.constantFrom(...['wheat', 'barley', 'rape', 'maize', 'beet', 'sunflower', 'pea'].map(cropOf)),
  fc.constantFrom('lucerne', 'red-clover', 'caraway', 'grass-ley', 'winter-wheat'),
  fc.constantFrom(...CROP_IDS, ...times(4, 'Pigs'), ...times(4, 'constructor')),
);

const anyPreferences = fc.record(
  {
    cropRules: fc.dictionary(
      fc.constantFrom('wheat', 'rape', 'maize', 'lucerne', 'caraway'),
      fc.record({ breakYears: fc.nat(6), maxRun: fc.integer({ min: 1, max: 5 }) }),
    ),
    ownCrops: fc.record({ Pigs: fc.constantFrom({ stays: true }, { like: 'lucerne' }) }),
    ruledOut: fc.dictionary(fc.constantFrom('f0', 'f1'), fc.array(anyCrop, { maxLength: 3 })),
  },
  { requiredKeys: [] },
);

const cells = (count, crop) => fc.array(crop, { minLength: count, maxLength: count });
const anyField = fc.record({
  areaHa: fc.integer({ min: 1, max: 900 }).map((tenths) => tenths / 10),
  past: cells(6, fc.option(anyCrop, { freq: 4 })),
  ahead: cells(4, fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, anyCrop)),
});

/** Seasons from 2021 to 2030, most of them empty from 2027 on. */
export const anyFarm = fc
  .tuple(
    fc.array(anyField, { maxLength: 6 }),
    fc.option(anyPreferences, { nil: undefined, freq: 2 }),
  )
  .map(([fields, preferences]) => ({
    fields: fields.map(({ areaHa }, i) => ({ id: `f${i}`, areaHa })),
    seasons: fields.flatMap(({ past, ahead }, i) =>
      [...past, ...ahead].map((crop, place) => ({ fieldId: `f${i}`, year: 2021 + place, crop })),
    ),
    preferences,
  }));

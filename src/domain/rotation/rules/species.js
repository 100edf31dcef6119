// docs/rotation-rules.md gives the source of every value in this folder.
const cereal = (breakYears, ...crops) => ({ crops, breakYears, maxRun: 2, isCereal: true });
const annual = (breakYears, more) => ({ breakYears, maxRun: 1, ...more });
const perennial = (breakYears, maxRun) => ({ breakYears, maxRun, stand: 'perennial' });
const UNLIMITED = { breakYears: 0, maxRun: null };

/**
 * What shares one break. `crops` defaults to the catalogue crop of the same id. `maxRun` is how
 * many years it may run, which for a stand is its life. Under `idealBreak` there is a hint.
 */
export const SPECIES = {
  wheat: cereal(1, 'winter-wheat', 'spring-wheat', 'spelt', 'durum-wheat'),
  barley: cereal(1, 'winter-barley', 'spring-barley'),
  rye: cereal(1, 'rye'),
  triticale: cereal(1, 'triticale'),
  oats: annual(3, { isCereal: true }),
  maize: cereal(0, 'grain-maize', 'silage-maize'),
  sorghum: cereal(1, 'sorghum'),
  millet: cereal(1, 'millet'),
  rice: UNLIMITED,
  'grass-ley': perennial(0, 2),
  buckwheat: annual(1),
  rape: annual(3, { crops: ['winter-rape', 'spring-rape'] }),
  mustard: annual(3),
  camelina: annual(4),
  cabbage: annual(4),
  sunflower: annual(3, { idealBreak: 4 }),
  linseed: annual(5),
  poppy: annual(4),
  hemp: annual(1),
  pea: annual(4, { idealBreak: 6 }),
  'faba-bean': annual(4),
  lupin: annual(5),
  soybean: annual(2, { idealBreak: 3 }),
  lentil: annual(4),
  chickpea: annual(4),
  'common-bean': annual(2),
  vetch: annual(4),
  lucerne: perennial(3, 3),
  'red-clover': perennial(3, 2),
  sainfoin: perennial(5, 3),
  beet: annual(3, { crops: ['sugar-beet', 'fodder-beet'] }),
  potato: annual(3),
  tobacco: annual(3),
  onion: annual(4),
  carrot: annual(3),
  caraway: { breakYears: 5, maxRun: 2, stand: 'biennial' },
  coriander: annual(3),
  pumpkin: annual(3),
  fallow: UNLIMITED,
  'permanent-grass': { ...UNLIMITED, stays: true },
};

export const AUTUMN_SOWN = new Set([
  'winter-wheat',
  'spelt',
  'winter-barley',
  'rye',
  'triticale',
  'winter-rape',
]);

export const cropsOf = (...species) => species.flatMap((name) => SPECIES[name].crops ?? [name]);

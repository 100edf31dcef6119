import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CROP_IDS } from '../../../src/domain/crops/index.js';
import { historiesOf } from '../../../src/domain/rotation/history.js';
import { checkRotation, cropRule, findingsIfGrown } from '../../../src/domain/rotation/index.js';
import { clashesOf, reachOf } from '../../../src/domain/rotation/rules/clashes.js';
import { profileOf } from '../../../src/domain/rotation/rules/profile.js';
import { warningsOf } from '../../support/plans.js';
import { anyCrop, anyFarm, farmOf, times } from './farms.js';

/** The findings on a line's last crop, which is of 2026. */
const findingsOn = (line, preferences) =>
  checkRotation(farmOf([line], preferences)).filter(({ year }) => year === 2026);

function rule(name, expected, preferences) {
  const told = (line) =>
    findingsOn(line, preferences)
      .map(({ level, rule, disease }) => [level, rule, disease].filter(Boolean).join(' '))
      .join(', ');
  test(name, () =>
    assert.deepEqual(
      Object.fromEntries(Object.keys(expected).map((line) => [line, told(line)])),
      expected,
    ),
  );
}

const BREAKS = {
  2: 'soybean common-bean',
  3: 'oats winter-rape spring-rape mustard sunflower sugar-beet fodder-beet potato tobacco carrot coriander pumpkin lucerne red-clover',
  4: 'camelina cabbage poppy pea faba-bean lentil chickpea vetch onion',
  5: 'linseed lupin sainfoin caraway',
};

test('each crop warns until its break is over, and says when it may return', () => {
  for (const crop of CROP_IDS) {
    const wanted = Number(
      Object.keys(BREAKS).find((n) => BREAKS[n].split(' ').includes(crop)) ?? 0,
    );
    for (let gap = 1; gap <= 7; gap++) {
      const warnings = warningsOf(farmOf([`${crop} ${'Other '.repeat(gap)}${crop}`]));
      assert.deepEqual(
        warnings.map(({ rule, returnYear }) => [rule, returnYear]),
        gap < wanted ? [['break', 2026 + wanted - gap]] : [],
        `${crop} after ${gap}`,
      );
    }
  }
});

test('ordinary rotations raise no warning', () => {
  const lines = [
    'rape wheat wheat barley ',
    'wheat sunflower wheat maize ',
    'soybean wheat maize ',
    'maize maize wheat ',
    'beet spring-barley silage-maize wheat ',
    'rape wheat pea wheat barley ',
    'lucerne lucerne lucerne wheat maize spring-barley ',
  ];
  assert.deepEqual(warningsOf(farmOf(lines.map((line) => line.repeat(3)))), []);
});

rule('forms of one species share a break, and an unknown year counts towards it', {
  'spring-rape wheat rape': 'warning break',
  'fodder-beet wheat beet': 'warning break',
  'rape - - rape': 'warning break',
  'rape - - - rape': '',
  'oats oats': 'warning break',
});

rule('sunflower, soybean and pea have a hint up to their longer break', {
  'sunflower - - - sunflower': 'hint ideal-break',
  'sunflower - - - - sunflower': '',
  'soybean - - soybean': 'hint ideal-break',
  'soybean - - - soybean': '',
  'pea - - - - - pea': 'hint ideal-break',
  'pea - - - - - - pea': '',
});

rule('a cereal has a hint in its second year and a warning in its third', {
  'wheat wheat': 'hint repeat',
  'spelt spring-wheat wheat': 'warning run',
  'wheat wheat - wheat': '',
  'maize silage-maize': 'hint repeat',
  'maize silage-maize maize': 'warning run',
  'rice rice rice': '',
  'fallow fallow fallow': '',
  'pasture pasture pasture': '',
});

rule('timing limits only autumn-sown crops', {
  'maize rape': 'warning timing',
  'potato rape': 'warning timing',
  'rice rape': 'warning timing',
  'beet barley': 'warning timing',
  'beet rye': 'warning timing',
  'wheat caraway wheat': 'warning timing',
  'caraway caraway wheat': '',
  'maize spring-rape': '',
  'beet spring-barley': '',
  'beet wheat': '',
  'maize barley': 'hint timing',
  'sorghum barley': 'hint timing',
});

rule('a predecessor graded 0 warns, 1 hints, and an ungraded one is acceptable', {
  'rape sunflower': 'warning predecessor sclerotinia',
  'rape beet': 'warning predecessor beet-nematode',
  'pea soybean': 'warning predecessor',
  'barley wheat': 'hint predecessor take-all',
  'potato sunflower': 'hint predecessor',
  'onion wheat': '',
});

rule('hosts of one disease too close give only a hint', {
  'rape wheat sunflower': 'hint disease sclerotinia',
  'rape - - sunflower': '',
  'mustard rape': 'hint disease clubroot',
  'lupin - - pea': 'hint disease foot-rot',
  'beet wheat rape': 'hint disease beet-nematode',
  'silage-maize wheat': 'hint disease fusarium',
  'hemp sunflower': 'hint disease broomrape',
});

rule('years of one stand are no repeat, and its break starts when it ends', {
  'lucerne lucerne lucerne': '',
  'lucerne - lucerne': '',
  'lucerne lucerne lucerne lucerne': 'hint old-stand',
  'caraway caraway': '',
  'grass-ley grass-ley grass-ley': '',
  'clover clover wheat - clover': 'warning break',
});

rule(
  "the user's breaks and runs replace the defaults",
  {
    'rape - - rape': '',
    'potato - - - - potato': 'warning break',
    'maize maize maize': 'hint repeat',
    'wheat wheat': 'warning run',
  },
  {
    cropRules: {
      rape: { breakYears: 2 },
      potato: { breakYears: 5 },
      maize: { maxRun: 4 },
      wheat: { maxRun: 1 },
    },
  },
);

rule(
  'own text has no rules until it behaves like a crop',
  { 'Pigs Pigs Pigs': '', 'HOLL wheat rape': 'warning break', 'maize HOLL': 'warning timing' },
  { ownCrops: { HOLL: { like: 'winter-rape' } } },
);

rule(
  'an accepted warning becomes a hint while the cell keeps that crop',
  { 'rape rape': 'hint break', 'pea pea': 'warning break' },
  { accepted: { f0: { 2026: 'winter-rape' } } },
);

test('every catalogue crop has rules, and other text has none', () => {
  assert.deepEqual(
    CROP_IDS.filter((crop) => !cropRule(crop)),
    [],
  );
  assert.equal(cropRule('constructor', { ownCrops: {} }), null);
});

test('a crop over its share of the arable land has a hint', () => {
  const hinted = (lines) =>
    checkRotation(farmOf(lines)).map(({ fieldId, level, rule }) => `${fieldId} ${level} ${rule}`);
  assert.deepEqual(hinted(['rape', 'wheat', 'maize', 'barley']), []);
  assert.deepEqual(hinted(['rape', 'wheat', 'maize', ...times(5, 'pasture')]), ['f0 hint share']);
});

test('before a pick, its clashes with later years and with ruled-out crops show', () => {
  const { seasons } = farmOf(['wheat | - - rape']);
  const ifGrown = (crop) =>
    findingsIfGrown('f0', seasons, 2027, crop, { ruledOut: { f0: ['pea'] } }).map(
      ({ rule, year }) => `${rule} ${year}`,
    );
  assert.deepEqual(['winter-rape', 'pea', 'oats'].map(ifGrown), [
    ['break 2029'],
    ['ruled-out 2027'],
    [],
  ]);
});

test('a crop beyond its reach makes no difference, so the planner may judge such fields as one', () =>
  fc.assert(
    fc.property(anyFarm, anyCrop, (farm, crop) => {
      const verdict = (history) =>
        clashesOf(history, 2027, profileOf(crop, farm.preferences)).map(
          ({ level, rule }) => level + rule,
        );
      for (const history of historiesOf(farm).values()) {
        const blurred = [...history].map(([year, profile]) => [
          year,
          year + reachOf(profile) >= 2027 ? profile : profileOf('Other'),
        ]);
        assert.deepEqual(verdict(new Map(blurred)), verdict(history));
      }
    }),
    { seed: 3, numRuns: 1000 },
  ));

test('a ruled-out crop warns however it got into the cell', () => {
  const findings = checkRotation({
    fields: [{ id: 'a', areaHa: 1 }],
    seasons: [{ fieldId: 'a', year: 2028, crop: 'rye' }],
    preferences: { ruledOut: { a: ['rye'] } },
  });
  assert.deepEqual(
    findings.map(({ level, rule }) => `${level} ${rule}`),
    ['warning ruled-out'],
  );
});

rule(
  "the user's own break of one season warns",
  { 'rape rape': 'warning break', 'rape wheat rape': '' },
  { cropRules: { rape: { breakYears: 1 } } },
);

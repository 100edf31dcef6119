import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { scoreSuggestions } from '../../../bench/rotation/scoreSuggestions.js';
import { suggestCrops } from '../../../src/domain/rotation/index.js';
import { newWarnings } from '../../support/plans.js';
import { needsSamples } from '../../support/samples.js';
import { anyFarm, farmOf, times } from './farms.js';

const suggest = (lines, preferences) => suggestCrops(farmOf(lines, preferences), 'f0', 2027);
const cropsFor = (...args) => suggest(...args).map(({ crop }) => crop);

test('with no history the rules alone decide', () => {
  assert.equal(cropsFor([''])[0], 'winter-wheat');
  assert.deepEqual(suggest(['rape'])[0], {
    crop: 'winter-wheat',
    reasons: [{ kind: 'predecessor', crop: 'winter-rape' }],
  });
});

test("the farm's habits lead, recent years first", () => {
  const [first] = suggest([
    'pea',
    ...times(3, 'pea rye - - - - - - -'),
    ...times(2, 'pea triticale'),
  ]);
  assert.equal(first.crop, 'triticale');
  assert.deepEqual(first.reasons[0], { kind: 'habit', crop: 'pea' });
});

test('a crop that would raise a warning leads only where the farm regularly grows it so', () => {
  const [regular] = suggest(times(4, 'maize maize maize maize maize'));
  assert.deepEqual([regular.crop, regular.warning.rule], ['grain-maize', 'run']);
  const [careful] = suggest(['wheat wheat', ...times(4, 'rape wheat wheat barley')]);
  assert.deepEqual([careful.crop, careful.warning], ['winter-barley', undefined]);
});

test('the following season, the targets and ruled-out crops count', () => {
  const others = times(3, 'wheat barley rape wheat');
  assert.equal(cropsFor(['barley', ...others])[0], 'winter-rape');
  assert.ok(!cropsFor(['barley | - sunflower', ...others]).includes('winter-rape'));
  assert.ok(
    !cropsFor(['barley', ...others], { ruledOut: { f0: ['winter-rape'] } }).includes('winter-rape'),
  );
  const [first] = suggest(['barley', ...others], { targets: { 2027: { poppy: 14 } } });
  assert.deepEqual([first.crop, first.reasons[0]], ['poppy', { kind: 'target', areaHa: 14 }]);
});

test('pasture and a young stand are suggested to carry on', () => {
  assert.deepEqual(suggest(['pasture -'])[0], {
    crop: 'permanent-grass',
    reasons: [{ kind: 'stays' }],
  });
  assert.deepEqual(suggest(['wheat lucerne'])[0], {
    crop: 'lucerne',
    reasons: [{ kind: 'stand' }],
  });
});

test('own text is suggested if the farm rotates it, and land uses that last are not', () => {
  const crops = cropsFor([
    'wheat',
    ...times(2, 'wheat Quinoa wheat'),
    ...times(3, 'wheat Pigs Pigs'),
    ...times(3, 'wheat pasture'),
  ]);
  assert.deepEqual(
    crops.filter((crop) => /Quinoa|Pigs|grass/.test(crop)),
    ['Quinoa'],
  );
});

test('there are always three different crops with reasons, and each shows its warning', () =>
  fc.assert(
    fc.property(anyFarm, (farm) => {
      fc.pre(farm.fields.length > 0);
      const seasons = farm.seasons.filter((cell) => cell.fieldId !== 'f0' || cell.year !== 2027);
      const suggestions = suggestCrops(farm, 'f0', 2027);
      assert.ok(new Set(suggestions.map(({ crop }) => crop)).size >= 3);
      for (const { crop, reasons, warning } of suggestions) {
        const raised = newWarnings({ ...farm, seasons }, [{ fieldId: 'f0', year: 2027, crop }]);
        assert.ok(reasons.length > 0 && (warning || !raised.length));
      }
    }),
    { seed: 3 },
  ));

test(
  'on the Spen farm, the crop really grown is in the first three 82% of the time',
  needsSamples,
  () => {
    const { cases, firstThree } = scoreSuggestions('uk-spen.csv', (farm) =>
      suggestCrops.bind(null, farm),
    );
    assert.equal(cases, 319);
    assert.ok(firstThree >= 0.82, String(firstThree));
  },
);

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { continueSequence, summariseSeason } from '../../../src/domain/rotation/index.js';
import { cropOf, farmOf, times } from './farms.js';

test('a season is summed against its targets and the season before', () => {
  const farm = farmOf(['rape | wheat', 'spring-wheat | wheat', 'pea', 'pasture | pasture'], {
    targets: { 2027: { 'winter-wheat': 15 } },
  });
  const { crops, arableHa, unplannedHa, changedShare } = summariseSeason(farm, 2027);
  assert.deepEqual(crops[0], {
    crop: 'winter-wheat',
    areaHa: 20,
    share: 0.5,
    targetHa: 15,
    changeHa: 20,
  });
  assert.deepEqual([arableHa, unplannedHa, changedShare], [30, 10, 0.5]);
});

test('the EU thresholds follow the arable area', () => {
  const verdicts = (lines) =>
    summariseSeason(farmOf(lines), 2026)
      .diversification.map(({ test: name, met }) => `${name} ${met}`)
      .join(', ');
  assert.equal(verdicts(['wheat', ...times(4, 'pasture')]), '');
  assert.equal(verdicts(['wheat', 'spring-wheat']), 'crops false, largest false');
  assert.equal(verdicts(['wheat', 'wheat', 'spelt']), 'crops true, largest true');
  assert.equal(
    verdicts([...times(3, 'wheat'), 'pea']),
    'crops false, largest true, twoLargest false',
  );
});

test("a sequence carries on from the field's own history, around filled cells", () => {
  const sequence = ['rape', 'wheat', 'maize', 'wheat'].map(cropOf);
  const after = (line) =>
    continueSequence(farmOf([line]).seasons, sequence, [2027, 2028]).map(({ crop }) => crop);
  assert.deepEqual(after('rape wheat'), ['grain-maize', 'winter-wheat']);
  assert.deepEqual(after('maize wheat'), ['winter-rape', 'winter-wheat']);
  assert.deepEqual(after('wheat | rape'), ['winter-wheat']);
});

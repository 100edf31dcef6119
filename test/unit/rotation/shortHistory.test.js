import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planRotation, suggestCrops } from '../../../src/domain/rotation/index.js';

const fields = Array.from({ length: 40 }, (_, i) => ({ id: `f${i}`, areaHa: 10 }));

test('one known cell does not set the whole farm’s targets', async () => {
  const seasons = [{ fieldId: 'f0', year: 2026, crop: 'fallow' }];
  const plan = await planRotation({ fields, seasons }, { years: [2027] });
  assert.equal(plan.seasons.length, 40);
  assert.ok(plan.seasons.filter(({ crop }) => crop === 'fallow').length <= 1);
});

test('after one known season, a cereal is not first suggested after itself', () => {
  const crops = ['winter-wheat', 'spring-barley', 'winter-wheat', 'grain-maize', 'winter-rape'];
  const seasons = fields.map(({ id }, i) => ({ fieldId: id, year: 2026, crop: crops[i % 5] }));
  for (const { fieldId, crop } of seasons.slice(0, 5))
    assert.notEqual(suggestCrops({ fields, seasons }, fieldId, 2027)[0].crop, crop);
});

test('one known crop is not suggested again inside its break', () => {
  const seasons = [{ fieldId: 'f0', year: 2026, crop: 'winter-rape' }];
  const warned = suggestCrops({ fields, seasons }, 'f0', 2028).filter(({ warning }) => warning);
  assert.deepEqual(warned, []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateFarm } from '../../../dev/demo/generateFarm.js';
import { outlinePlan, planRotation } from '../../../src/domain/rotation/index.js';
import { newWarnings } from '../../support/plans.js';
import { cropOf, farmOf, times } from './farms.js';

const areasOf = (areas) =>
  Object.fromEntries(Object.entries(areas).map(([word, ha]) => [cropOf(word), ha]));

/** Plans from 2027, one season for each set of targets. */
function plan(lines, targets, { preferences, ...options } = {}) {
  const years = targets.map((_, i) => 2027 + i);
  return planRotation(farmOf(lines, preferences), {
    years,
    targets: Object.fromEntries(years.map((year, i) => [year, areasOf(targets[i])])),
    ...options,
  });
}

const assertRow = ({ seasons }, id, line) =>
  assert.deepEqual(
    seasons.filter(({ fieldId }) => fieldId === id).map(({ crop }) => crop),
    line.split(' ').filter(Boolean).map(cropOf),
  );
const totalOf = ({ totals }, word, season = 0) =>
  totals[season].crops.find(({ crop }) => crop === cropOf(word));

test('among plans on target, the best predecessors win', async () => {
  const result = await plan(
    ['barley', 'rape', 'beet'],
    [{ wheat: 10, maize: 10, 'spring-barley': 10 }],
  );
  ['maize', 'wheat', 'spring-barley'].forEach((line, i) => assertRow(result, `f${i}`, line));
  assert.deepEqual(result.predecessors, { good: 3, acceptable: 0, poor: 0 });
});

test('seasons are planned together: the only field for next year’s rape is kept clear of maize', async () => {
  const result = await plan(
    ['barley', 'rape'],
    [
      { wheat: 10, maize: 10 },
      { rape: 10, 'spring-barley': 10 },
    ],
  );
  assertRow(result, 'f0', 'wheat rape');
  assert.equal(result.offTarget, 0);
});

test('a crop already planned for a later year keeps its break', async () => {
  const result = await plan(['barley | - - rape', 'oats'], [{ rape: 10, wheat: 10 }]);
  assertRow(result, 'f1', 'rape');
});

test('a target is missed rather than a warning raised, and the reason is given', async () => {
  const result = await plan([...times(3, 'rape wheat'), 'barley'], [{ rape: 30, wheat: 10 }]);
  assert.deepEqual(totalOf(result, 'rape').miss, { reason: 'no-room', areaHa: 10 });
  assert.deepEqual(totalOf(result, 'wheat').miss, { reason: 'takes-rest', areaHa: 20 });
  assert.equal(result.offTarget, 0.5);
});

test('land that one crop cannot use goes to the others by their size', async () => {
  const result = await plan(times(40, 'rape'), [{ rape: 200, wheat: 150, maize: 50 }]);
  assert.ok(Math.abs(totalOf(result, 'maize').plannedHa - 100) <= 10);
});

test('other misses are told apart: filled cells, whole fields, land needed twice', async () => {
  const filled = await plan([...times(2, '| wheat'), ''], [{ wheat: 10, pea: 20 }]);
  assert.deepEqual(totalOf(filled, 'wheat').miss, { reason: 'already-filled', areaHa: 20 });

  const whole = await plan(['', ''], [{ wheat: 13, pea: 7 }]);
  assert.deepEqual(totalOf(whole, 'wheat').miss, { reason: 'whole-fields', areaHa: 3 });

  const twice = await plan(times(3, 'barley'), [{ pea: 20, wheat: 10 }, { pea: 30 }]);
  assert.deepEqual(totalOf(twice, 'pea').miss, { reason: 'contested', areaHa: 20 });
});

test('a cell that no target crop can take stays empty, with the reason', async () => {
  const { seasons, empty } = await plan(['rape'], [{ rape: 10 }, {}]);
  assert.deepEqual(seasons, []);
  assert.deepEqual(
    empty.map(({ reason }) => reason),
    ['no-sound-crop', 'no-targets'],
  );
});

test('crops that stay in place carry on outside the targets, across unknown years too', async () => {
  const result = await plan(['pasture - -', 'Orchard', 'pea'], [{ wheat: 10, pasture: 30 }], {
    preferences: { ownCrops: { Orchard: { stays: true } } },
  });
  ['pasture', 'Orchard', 'wheat'].forEach((line, i) => assertRow(result, `f${i}`, line));
  assert.equal(result.offTarget, 0);
});

test('a young stand runs its course, also one that the plan sows, and an old one ends', async () => {
  const standing = await plan(
    ['wheat lucerne', 'clover clover', 'lucerne -'],
    [{ wheat: 10 }, { maize: 20 }, { wheat: 30 }],
  );
  assertRow(standing, 'f0', 'lucerne lucerne wheat');
  assertRow(standing, 'f1', 'wheat maize wheat');
  assertRow(standing, 'f2', 'lucerne maize wheat');
  const sown = await plan(['barley'], [{ clover: 10 }, { wheat: 10 }, { wheat: 10 }]);
  assertRow(sown, 'f0', 'clover clover wheat');
});

test("a field last under the user's own text is left out until it is included", async () => {
  const lines = ['wheat Pigs -', 'pea'];
  const without = await plan(lines, [{ wheat: 20 }]);
  assertRow(without, 'f0', '');
  assert.deepEqual(without.leftOut, [{ fieldId: 'f0', crop: 'Pigs' }]);

  const { seasons } = await plan(lines, [{ Quinoa: 10 }], { include: { f0: true, f1: false } });
  assert.deepEqual(seasons, [{ fieldId: 'f0', year: 2027, crop: 'Quinoa' }]);
});

test("filled cells count towards targets, and are redone on request unless they are the user's own", async () => {
  const lines = ['rape | rape', 'barley', 'wheat | Pigs'];
  const targets = [{ rape: 10, wheat: 10 }];
  assertRow(await plan(lines, targets), 'f1', 'wheat');

  const redo = ['f0', 'f2'].map((fieldId) => ({ fieldId, year: 2027 }));
  const redone = await plan(lines, targets, { redo });
  ['wheat', 'rape', ''].forEach((line, i) => assertRow(redone, `f${i}`, line));
});

test('targets above or below the land keep their proportions, or leave the rest spare', async () => {
  const lines = times(8, 'pea');
  for (const [wheat, maize, excessHa] of [
    [120, 40, 80],
    [30, 10, -40],
  ]) {
    const result = await plan(lines, [{ wheat, maize }]);
    assert.deepEqual(
      [totalOf(result, 'wheat').plannedHa, totalOf(result, 'maize').plannedHa],
      [60, 20],
    );
    assert.equal(result.totals[0].excessHa, excessHa);
  }
  const spare = await plan(lines, [{ wheat: 30, maize: 10 }], { leaveSpare: true });
  assert.equal(spare.offTarget, 0);
  assert.deepEqual(
    spare.empty.map(({ reason }) => reason),
    times(4, 'spare'),
  );
});

test('targets start from the recent seasons, without pasture or own text', () => {
  const farm = farmOf([
    'oats rape wheat maize wheat',
    'oats wheat rape wheat maize',
    'oats maize wheat rape wheat',
    'oats wheat maize wheat rape',
    'pasture',
    'Pigs',
  ]);
  const areas = Object.entries(outlinePlan(farm, { years: [2027] }).targets[2027]);
  assert.deepEqual(
    Object.fromEntries(areas.map(([crop, ha]) => [crop, Math.round(ha)])),
    areasOf({ wheat: 20, rape: 10, maize: 10 }),
  );
});

for (const [name, lines] of Object.entries({
  'no history': times(12, ''),
  'one field': ['rape'],
  'nothing but wheat': times(6, 'wheat wheat wheat'),
  'no fields': [],
}))
  test(`with ${name} and no targets, every cell gets a sound crop`, async () => {
    const farm = farmOf(lines);
    const { seasons } = await planRotation(farm, { years: [2027, 2028, 2029] });
    assert.equal(seasons.length, 3 * lines.length);
    assert.deepEqual(newWarnings(farm, seasons), []);
  });

test('a target that is no area is refused', async () => {
  for (const wheat of [-1, NaN, Infinity, '10'])
    await assert.rejects(plan([''], [{ wheat }]), { code: 'bad-target' });
});

test('500 fields are planned on target, in slices between which the work can be cancelled', async (t) => {
  const farm = generateFarm({ today: '2026-09-01', fieldCount: 500 });
  const years = [2027, 2028, 2029];
  const { seasons, offTarget } = await planRotation(farm, { years });
  assert.equal(seasons.length, 1500);
  assert.deepEqual(newWarnings(farm, seasons), []);
  assert.ok(offTarget < 0.01);

  let now = 0;
  t.mock.method(Date, 'now', () => now++);
  const tap = new AbortController();
  const planning = planRotation(farm, { years, signal: tap.signal });
  tap.abort();
  await assert.rejects(planning, { code: 'cancelled' });
});

test('an old stand is kept where a target needs it, since it is only a hint', async () => {
  const seasons = [2024, 2025, 2026].map((year) => ({ fieldId: 'a', year, crop: 'lucerne' }));
  const plan = await planRotation(
    { fields: [{ id: 'a', areaHa: 10 }], seasons },
    { years: [2027], targets: { 2027: { lucerne: 10 } } },
  );
  assert.deepEqual(plan.seasons, [{ fieldId: 'a', year: 2027, crop: 'lucerne' }]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumBy } from '../../../src/domain/collect.js';
import { outlinePlan, planRotation, summariseSeason } from '../../../src/domain/rotation/index.js';
import { newWarnings, offTargetOf, withPlan } from '../../support/plans.js';
import { anyCrop, anyFarm, cropOf, farmOf } from './farms.js';

const anyTargets = fc.dictionary(anyCrop, fc.nat(120), { maxKeys: 5 });
const anyOptions = fc.record(
  {
    years: fc.shuffledSubarray([2027, 2028, 2029]),
    targets: fc.record({ 2027: anyTargets, 2028: anyTargets, 2029: anyTargets }),
    include: fc.dictionary(fc.constantFrom('f0', 'f1', 'f2'), fc.boolean()),
    leaveSpare: fc.boolean(),
  },
  { requiredKeys: ['years'] },
);

const forAnyPlan = (check, numRuns = 60) =>
  fc.assert(
    fc.asyncProperty(anyFarm, anyOptions, async (farm, options) =>
      check(await planRotation(farm, options), farm, options),
    ),
    { seed: 3, numRuns },
  );

const keyOf = ({ fieldId, year }) => `${fieldId}/${year}`;
const assertNear = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) < 1e-6, `${actual} is not ${expected}`);

test('a plan fills only empty cells of the chosen years and fields, each once', () =>
  forAnyPlan(({ seasons, empty }, farm, { years, include }) => {
    const keys = [...farm.seasons.filter(({ crop }) => crop), ...seasons, ...empty].map(keyOf);
    assert.equal(new Set(keys).size, keys.length);
    for (const { fieldId, year } of seasons)
      assert.ok(years.includes(year) && include?.[fieldId] !== false);
  }));

test('a plan raises no new warning, and uses no crop where it is ruled out', () =>
  forAnyPlan(({ seasons }, farm) => {
    assert.deepEqual(newWarnings(farm, seasons), []);
    for (const { fieldId, crop } of seasons)
      assert.ok(!farm.preferences?.ruledOut?.[fieldId]?.includes(crop));
  }, 200));

test("a plan's totals and the season summary equal the cells' sum", () =>
  forAnyPlan(({ seasons, totals }, farm) => {
    const planned = withPlan(farm, seasons);
    const areaOf = ({ fieldId }) => farm.fields.find(({ id }) => id === fieldId).areaHa;
    for (const { year, crops } of totals) {
      const sumOf = (crop) =>
        sumBy(
          planned.seasons.filter((cell) => cell.year === year && cell.crop === crop),
          areaOf,
        );
      const summary = summariseSeason(planned, year);
      for (const { crop, plannedHa } of crops) assertNear(plannedHa, sumOf(crop));
      for (const { crop, areaHa } of summary.crops) assertNear(areaHa, sumOf(crop));
      assertNear(
        summary.unplannedHa + sumBy(summary.crops, (crop) => crop.areaHa),
        summary.totalHa,
      );
    }
  }));

test('the same farm gets the same plan, in whatever order its records come', () =>
  forAnyPlan(async ({ seasons }, farm, options) => {
    const reversed = {
      ...farm,
      fields: farm.fields.toReversed(),
      seasons: farm.seasons.toReversed(),
    };
    assert.deepEqual(new Set((await planRotation(reversed, options)).seasons), new Set(seasons));
  }, 30));

test('the starting targets cover the open land, and no more than the farm', () =>
  fc.assert(
    fc.property(anyFarm, anyOptions, (farm, options) => {
      const { targets, land } = outlinePlan(farm, options);
      for (const { year, openHa, filled } of land) {
        const left = Object.entries(targets[year]).map(
          ([crop, ha]) => ha - (filled.get(crop) ?? 0),
        );
        assertNear(sumBy(left, Math.abs), openHa);
      }
    }),
    { seed: 3 },
  ));

test('on a farm small enough to try every plan, none is a point nearer to target', () => {
  const crops = ['wheat', 'rape', 'spring-barley'].map(cropOf);
  const three = (arbitrary) => fc.tuple(arbitrary, arbitrary, arbitrary);
  const anyLine = fc.constantFrom('wheat wheat', 'rape wheat', 'wheat rape', 'pea', 'maize', '');
  const anyAreas = three(fc.integer({ min: 1, max: 40 }));
  const hardToAnneal = [
    ['rape wheat', 'maize', 'wheat wheat'],
    [16, 31, 37],
    [23, 9, 17],
  ];

  return fc.assert(
    fc.asyncProperty(three(anyLine), anyAreas, anyAreas, async (lines, areas, wanted) => {
      const farm = farmOf(lines);
      farm.fields.forEach((field, i) => (field.areaHa = areas[i]));
      const each = Object.fromEntries(crops.map((crop, i) => [crop, wanted[i]]));
      const options = { years: [2027, 2028], targets: { 2027: each, 2028: each } };

      const everyPlan = farm.fields.reduce(
        (plans, { id: fieldId }) => {
          const sound = crops
            .flatMap((first) => crops.map((second) => [first, second]))
            .map((pair) => pair.map((crop, i) => ({ fieldId, year: 2027 + i, crop })))
            .filter((cells) => !newWarnings(farm, cells).length);
          return plans.flatMap((plan) => sound.map((cells) => [...plan, ...cells]));
        },
        [[]],
      );
      const least = Math.min(...everyPlan.map((plan) => offTargetOf(farm, options, plan)));
      const plan = await planRotation(farm, options);
      assertNear(plan.offTarget, offTargetOf(farm, options, plan.seasons));
      assert.ok(plan.offTarget < least + 0.01);
    }),
    { seed: 3, numRuns: 60, examples: [hardToAnneal] },
  );
});

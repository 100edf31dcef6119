import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { generateFarm } from '../../../dev/demo/generateFarm.js';
import { saveFarm } from '../../../dev/demo/saveFarm.js';
import {
  fittedToLand,
  meanAreas,
  parseArea,
  targetsFrom,
  yearsCovered,
} from '../../../src/domain/planning/areas.js';
import { cellsToWrite, previewRows } from '../../../src/domain/planning/preview.js';
import { firstOffer } from '../../../src/domain/planning/years.js';
import { outlinePlan, planRotation } from '../../../src/domain/rotation/index.js';
import { openRecordStore } from '../../../src/store/recordStore.js';
import { editHistoryOf } from '../../../src/store/rotation/editHistory.js';
import { memoryStorage } from '../../support/memoryDevice.js';
import { warningsOf } from '../../support/plans.js';
import { anyCrop, farmOf } from './farms.js';

const today = '2027-02-10';
const lands = [
  {
    year: 2028,
    openHa: 80,
    filled: new Map([
      ['rye', 20],
      ['Pigs', 7],
    ]),
  },
];

test('the seasons offered first can still be sown and have land left', () => {
  const [all, ahead] = [
    [2027, 2028, 2029],
    [2028, 2029],
  ];
  const wheatIsIn = ['wheat pea | wheat', 'pea wheat | rape', 'rape wheat'];
  for (const [lines, date, ...expected] of [
    [wheatIsIn, today, all, undefined],
    [wheatIsIn, '2027-06-01', ahead, undefined],
    [wheatIsIn, '2027-11-10', ahead, 2028],
    [['wheat pea', 'pea wheat'], today, ahead, 2027],
    [['| pea', 'pasture', 'Pigs'], today, ahead, undefined],
    [['| pea rye oats'], today, ahead, undefined],
  ]) {
    const { years, unrecorded } = firstOffer(farmOf(lines), date);
    assert.deepEqual([years, unrecorded?.year], expected, `${lines} on ${date}`);
  }
});

test('the starting targets add no crop that it is too late to sow', () => {
  const addedTo = (lines, year, date) => {
    const { targets, land } = outlinePlan(farmOf(lines), { years: [year], today: date });
    const grows = (crop) => targets[year][crop] > (land[0].filled.get(crop) ?? 0);
    return Object.keys(targets[year]).filter(grows).sort();
  };
  const withPea = ['wheat pea | wheat', 'pea wheat | rape', 'rape wheat'];
  const allWinter = ['rye rape | wheat', 'rape wheat | rye', 'wheat rye'];
  assert.deepEqual(addedTo(withPea, 2027, today), ['pea']);
  assert.deepEqual(addedTo(allWinter, 2027, today), ['grain-maize', 'pea', 'spring-barley']);
  assert.deepEqual(addedTo(withPea, 2028, '2027-08-10'), ['pea', 'winter-rape', 'winter-wheat']);
  assert.deepEqual(addedTo(withPea, 2028, '2027-11-10'), ['pea', 'winter-wheat']);
});

test('saved targets replace the usual ones, against the land that their crops share', () => {
  const outline = { targets: { 2028: { rye: 60, pea: 40 } }, land: lands };
  assert.deepEqual(meanAreas(targetsFrom({ 2028: { pea: 130 } }, outline), lands), {
    crops: [
      ['rye', 0],
      ['pea', 130],
    ],
    targetHa: 130,
    landHa: 100,
    excessHa: 30,
  });
});

test('fitting targets to the land keeps what the user set, where that can be done', () => {
  const fit = (areas, kept) => Object.values(fittedToLand({ 2028: areas }, lands, kept)[2028]);
  assert.deepEqual(fit({ rye: 90, oats: 30, pea: 40 }, ['pea']), [45, 15, 40]);
  assert.deepEqual(fit({ rye: 50, pea: 150 }, ['pea']), [25, 75]);
  assert.deepEqual(fit({ rye: 0, pea: 10 }, ['pea']), [0, 100]);
  assert.deepEqual(fit({ rye: 0, pea: 0 }, []), [0, 0]);
});

test('a typed area takes a point or a comma, and nothing doubtful', () => {
  assert.deepEqual(
    ['12.5', '12,5', '1 200', '', ',5', '7.'].map(parseArea),
    [12.5, 12.5, 1200, 0, 0.5, 7],
  );
  for (const text of ['1,200', '-3', '1e3', 'ten', '1.2.3', '123456789'])
    assert.equal(parseArea(text), null);
});

test('the preview counts warnings by the checks, and takes no plan on trust', () => {
  const { fields, seasons } = farmOf(['pea']);
  const plan = { seasons: [{ fieldId: 'f0', year: 2027, crop: 'pea' }], empty: [] };
  const rows = [{ field: fields[0], seasons, warned: [] }];
  assert.equal(previewRows(rows, plan, { preferences: {}, today })[0].newWarnings, 1);
});

test('a plan that redoes others leaves no warning, and one undo restores the exact crops', () => {
  const years = [2028, 2029];
  const demo = generateFarm({ today, fieldCount: 4 });
  const anyCell = fc.record({
    fieldId: fc.constantFrom(...demo.fields.map(({ id }) => id)),
    year: fc.constantFrom(...years),
    crop: anyCrop,
  });
  return fc.assert(
    fc.asyncProperty(fc.array(anyCell), anyCrop, async (redo, wanted) => {
      const records = await openRecordStore({ storage: memoryStorage(), uid: 'u' });
      const history = editHistoryOf(records);
      const farm = () => ({ fields: demo.fields, seasons: records.getState().seasons.all() });
      const crops = () =>
        new Set(farm().seasons.flatMap(({ id, crop }) => (crop ? id + crop : [])));
      await saveFarm({ records }, demo, today);
      await history.edit({ cells: redo, today });
      const before = crops();

      const plan = await planRotation(farm(), { years, redo, targets: { 2029: { [wanted]: 50 } } });
      await history.edit({ cells: cellsToWrite(plan), today });
      assert.deepEqual(warningsOf(farm()), []);
      await history.undo();
      assert.deepEqual(crops(), before);
    }),
    { seed: 3, numRuns: 30 },
  );
});

test("areas set for a few fields are not kept as the farm's targets", () => {
  const farm = farmOf(['| pea', '| pea', '| pea rye']);
  const landOf = (include) => outlinePlan(farm, { years: [2028, 2029], include }).land;
  const kept = (include) => yearsCovered(landOf(include), landOf());
  assert.deepEqual(kept({}), [2028, 2029]);
  assert.deepEqual(kept({ f0: false }), []);
  assert.deepEqual(kept({ f2: false }), [2028]);
});

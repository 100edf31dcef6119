import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cellsForEntry, standingYear, startEntry } from '../../../src/domain/fields/cropEntry.js';
import { fieldFormSchema } from '../../../src/domain/fields/schema.js';

const TODAY = '2026-10-20';
const AUTUMN = '2026-10-05';
const wheat = (year, more) => ({ year, crop: 'winter-wheat', updatedAt: TODAY, ...more });

function cellsAfter(seasons, changes) {
  const initial = startEntry(seasons, TODAY);
  return cellsForEntry({ ...initial, ...changes }, initial).map(({ year, crop }) => [year, crop]);
}

const problemOf = (values) =>
  fieldFormSchema.validate({ name: 'North', year: 2026, crop: 'pea', ...values }).then(
    () => null,
    (error) => error.message,
  );

test('the next season stands once it has been sown', () => {
  assert.equal(standingYear([wheat(2027)], TODAY), 2026);
  assert.equal(standingYear([wheat(2027, { sowingDate: '2026-10-21' })], TODAY), 2026);
  assert.equal(standingYear([wheat(2027, { sowingDate: TODAY })], TODAY), 2027);
});

test('an untouched crop writes no cell', () => {
  assert.deepEqual(cellsAfter([wheat(2026)], {}), []);
});

test('an autumn date moves a plan, or a lone entry of that autumn, to the next season', () => {
  for (const seasons of [[wheat(2026)], [wheat(2025), wheat(2026, { isPlan: true })]])
    assert.deepEqual(cellsAfter(seasons, { sowingDate: AUTUMN }), [
      [2026, null],
      [2027, 'winter-wheat'],
    ]);
});

test('an autumn date never erases a crop that was grown', () => {
  for (const [seasons, changes] of [
    [[wheat(2025), wheat(2026)]],
    [[wheat(2026, { sowingDate: '2025-10-01' })]],
    [[wheat(2026, { harvestDate: '2026-07-28' })]],
    [[wheat(2026, { updatedAt: '2026-04-01' })]],
    [[wheat(2026)], { alsoGrown: true }],
    [[wheat(2026, { crop: 'pea' })], { crop: 'winter-wheat', cropGiven: true }],
  ])
    assert.deepEqual(cellsAfter(seasons, { sowingDate: AUTUMN, ...changes }), [
      [2027, 'winter-wheat'],
    ]);
});

test('the form wants a name of 1–60 characters and a sowing date that fits a crop', async () => {
  for (const [values, problem] of [
    [{ name: ' \n' }, 'no-name'],
    [{ name: '7' }, null],
    [{ name: ` ${'ř'.repeat(60)} ` }, null],
    [{ name: 'ř'.repeat(61) }, 'name-too-long'],
    [{ sowingDate: AUTUMN }, null],
    [{ sowingDate: AUTUMN, crop: null }, 'no-crop'],
    [{ sowingDate: '2024-10-05' }, 'sown-too-early'],
    [{ sowingDate: '2027-04-05' }, 'sown-too-late'],
  ])
    assert.equal(await problemOf(values), problem);
});

test('a new sowing date alone leaves the crop to whoever changed it meanwhile', () => {
  const initial = startEntry([{ year: 2026, crop: 'pea', updatedAt: TODAY }], TODAY);
  const sowingDate = '2026-04-02';
  assert.deepEqual(cellsForEntry({ ...initial, sowingDate }, initial), [
    { year: 2026, sowingDate },
  ]);
});

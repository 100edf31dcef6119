import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applySequence,
  copySeason,
  replaceCrop,
  rotatedRows,
  setDates,
} from '../../../src/domain/grid/quickEdits.js';
import { plainView, rowsInView } from '../../../src/domain/grid/view.js';
import { datesProblem, isPlanned } from '../../../src/domain/seasons/index.js';

const today = '2027-10-20';
const row = (name, areaHa, crops) => ({
  field: { id: name, name, areaHa },
  seasons: Object.entries(crops).map(([year, crop]) => ({ year: Number(year), crop })),
  warned: [],
});
const rows = [
  row('Alder', 2, {}),
  row('Bříza', 9, { 2027: 'rye', 2028: 'pea' }),
  row('Cedar', 5, { 2027: 'oats' }),
];
const names = (some) => some.map(({ field }) => field.name);

test('the calendar decides what is a plan, but for this year', () => {
  const planned = (season) => isPlanned({ crop: 'pea', isPlan: true, ...season }, today);
  assert.equal(planned({ year: 2026 }), false);
  assert.equal(planned({ year: 2028, isPlan: false }), true);
  assert.equal(planned({ year: 2027 }), true);
  assert.equal(planned({ year: 2027, isPlan: false }), false);
  assert.equal(planned({ year: 2027, sowingDate: '2027-04-01' }), false);
});

test('an autumn sowing keeps a sown crop in its season, and takes a plan along', () => {
  const moved = (isPlan) =>
    setDates(
      { fieldId: 'f', year: 2027, crop: 'rye', isPlan },
      { sowingDate: '2027-08-01' },
      { today },
    ).map(({ year, crop }) => [year, crop]);
  assert.deepEqual(moved(false), [[2028, 'rye']]);
  assert.deepEqual(moved(true), [
    [2027, null],
    [2028, 'rye'],
  ]);
});

test('dates must fit their season', () => {
  const problem = (sowingDate, harvestDate) =>
    datesProblem({ year: 2027, sowingDate, harvestDate });
  assert.equal(problem('2027-03-20', '2028-01-15'), null);
  assert.equal(problem('2025-10-01'), 'sown-too-early');
  assert.equal(problem('2028-03-01'), 'sown-too-late');
  assert.equal(problem(null, '2026-08-01'), 'harvest-outside-season');
  assert.equal(problem('2027-05-01', '2027-04-01'), 'harvest-before-sowing');
});

test('copying a season replaces a filled cell only when asked, and never empties one', () => {
  const copied = (overwrite) =>
    copySeason(rows, { from: 2027, to: 2028, overwrite }).map((cell) => cell.crop);
  assert.deepEqual(copied(false), ['oats']);
  assert.deepEqual(copied(true), ['rye', 'oats']);
});

test('a sequence for the whole farm spares pasture, young stands and own text with no rules', () => {
  const farm = [
    row('Meadow', 1, { 2021: 'permanent-grass' }),
    row('Ley', 1, { 2026: 'lucerne' }),
    row('Pigs', 1, { 2026: 'Pigs' }),
    ...rows,
  ];
  assert.deepEqual(names(rotatedRows(farm, [2027, 2028], {})), names(rows));
});

test('rows are searched without accents, and sorted with empty cells last', () => {
  const shown = (view) =>
    names(rowsInView(rows, { ...plainView(2027), ...view }, (a, b) => a.localeCompare(b)));
  assert.deepEqual(shown({ query: ' BRIZ' }), ['Bříza']);
  assert.deepEqual(shown({ sort: 'area' }), ['Bříza', 'Cedar', 'Alder']);
  assert.deepEqual(shown({ sort: 'crop' }), ['Cedar', 'Bříza', 'Alder']);
  assert.deepEqual(shown({ show: 'crop', crop: 'oats' }), ['Cedar']);
});

test('replacing a crop keeps the dates of what was sown, and not those of a plan', () => {
  const seasons = [2026, 2027, 2028].map((year) => ({
    year: year + 1,
    crop: 'Skyfall',
    sowingDate: `${year}-10-02`,
    isPlan: true,
  }));
  const cells = replaceCrop([{ field: { id: 'f' }, seasons }], {
    crop: 'Skyfall',
    by: 'winter-wheat',
    years: [2027, 2028, 2029],
    today,
  });
  assert.deepEqual(
    cells.map((cell) => cell.sowingDate),
    ['2026-10-02', '2027-10-02', undefined],
  );
});

test('a sequence leaves a cell empty rather than use a crop that is ruled out there', () => {
  const cells = applySequence([rows[0]], {
    crops: ['winter-rape', 'winter-wheat'],
    yearsOf: () => [2028, 2029],
    preferences: { ruledOut: { Alder: ['winter-rape'] } },
  });
  assert.deepEqual(cells, [{ fieldId: 'Alder', year: 2029, crop: 'winter-wheat' }]);
});

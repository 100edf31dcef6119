import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { generateFarm } from '../../../dev/demo/generateFarm.js';
import { saveFarm } from '../../../dev/demo/saveFarm.js';
import { cropIn } from '../../../src/domain/grid/cells.js';
import { deleteField } from '../../../src/store/fields.js';
import { openRecordStore } from '../../../src/store/recordStore.js';
import { editHistoryOf } from '../../../src/store/rotation/editHistory.js';
import { selectPreferences } from '../../../src/store/rotation/preferences.js';
import { saveCell } from '../../../src/store/seasons.js';
import { memoryStorage } from '../../support/memoryDevice.js';

const today = '2027-03-01';
const farm = generateFarm({ today, fieldCount: 3, seasonCount: 3 });
const fieldIds = farm.fields.map((field) => field.id);

async function openFarm() {
  const records = await openRecordStore({ storage: memoryStorage(), uid: 'u' });
  await saveFarm({ records }, farm, today);
  return { records, history: editHistoryOf(records) };
}

function contentOf(records) {
  const state = records.getState();
  const cells = state.seasons
    .all()
    .filter((season) => season.crop)
    .map(({ updatedAt, ...season }) => season);
  return {
    cells: cells.sort((a, b) => a.id.localeCompare(b.id)),
    preferences: selectPreferences(state),
  };
}

const anyCell = fc.record(
  {
    fieldId: fc.constantFrom(...fieldIds),
    year: fc.integer({ min: 2025, max: 2029 }),
    crop: fc.constantFrom(null, 'pea', 'rye', '__proto__'),
    isPlan: fc.boolean(),
    sowingDate: fc.constantFrom(null, '2026-10-01'),
  },
  { requiredKeys: ['fieldId', 'year'] },
);
const anyPreference = fc.record({
  kind: fc.constant('ownCrops'),
  key: fc.constantFrom('Pigs', '__proto__'),
  value: fc.constantFrom(null, { stays: true }, { like: 'pea' }),
});
const anyEdit = fc.record({
  cells: fc.array(anyCell),
  preferences: fc.array(anyPreference, { maxLength: 2 }),
});

test('undo and redo walk through exactly the states that edits made', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyEdit), async (edits) => {
      const { records, history } = await openFarm();
      const states = [contentOf(records)];
      for (const edit of edits) {
        await history.edit({ ...edit, today });
        states[history.getState().done.length] = contentOf(records);
      }
      for (const state of states.slice(0, -1).reverse()) {
        await history.undo();
        assert.deepEqual(contentOf(records), state);
      }
      for (const state of states.slice(1)) {
        await history.redo();
        assert.deepEqual(contentOf(records), state);
      }
    }),
    { seed: 3, numRuns: 80 },
  ));

test('undo leaves alone a cell changed elsewhere since, and one of a deleted field', async () => {
  const { records, history } = await openFarm();
  await history.edit({
    cells: fieldIds.map((fieldId) => ({ fieldId, year: 2028, crop: 'pea' })),
    today,
  });
  await records.transact((tx) => {
    saveCell(tx, { fieldId: fieldIds[0], year: 2028, crop: 'oats' }, today);
    deleteField(tx, fieldIds[1]);
  });
  const crops = () => fieldIds.map((id) => cropIn(records.getState().seasons.row(id), 2028));
  await history.undo();
  assert.deepEqual(crops(), ['oats', 'pea', null]);
  await history.redo();
  assert.deepEqual(crops(), ['oats', 'pea', 'pea']);
});

test('a crop that was replaced is given back only until the new one has dates', async () => {
  const { history } = await openFarm();
  const cell = { fieldId: fieldIds[0], year: 2027 };
  for (const crop of ['potato', 'rye']) await history.edit({ cells: [{ ...cell, crop }], today });
  assert.equal(history.replacedBy({ ...cell, crop: 'rye' }).crop, 'potato');
  assert.equal(history.replacedBy({ ...cell, crop: 'rye', harvestDate: '2027-08-02' }), undefined);
});

test('a crop from a form or a file gives nothing back', async () => {
  const { history } = await openFarm();
  const cell = { fieldId: fieldIds[0], year: 2027, crop: 'rye' };
  await history.edit({ cells: [cell], prepare() {}, today });
  assert.equal(history.replacedBy(cell), undefined);
});

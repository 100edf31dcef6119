import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateFarm } from '../../../dev/demo/generateFarm.js';
import { saveFarm } from '../../../dev/demo/saveFarm.js';
import { openRecordDisk } from '../../../src/services/storage/recordDisk.js';
import { addFields, updateField } from '../../../src/store/fields.js';
import { openRecordStore } from '../../../src/store/recordStore.js';
import { saveCell } from '../../../src/store/seasons.js';
import { memoryStorage } from '../../support/memoryDevice.js';

const today = '2027-03-01';
const farm = generateFarm({ today, fieldCount: 3, seasonCount: 2 });
const { id } = farm.fields[0];
const open = (storage, options) => openRecordStore({ storage, uid: 'u', ...options });
const counts = (records) =>
  ['fields', 'seasons'].map((name) => records.getState()[name].all().length);

async function savedFarm() {
  const storage = memoryStorage();
  const records = await open(storage);
  await saveFarm({ records }, farm, today);
  return { storage, records };
}

test('a save cut off at any write is there whole if it was called saved, and else not at all', async () => {
  const outcomes = new Set();
  for (let cut = 0; cut < 24; cut++) {
    const storage = memoryStorage();
    const records = await open(storage);
    let writes = 0;
    storage.beforeWrite = () => assert.ok(writes++ < cut);
    const saved = await saveFarm({ records }, farm, today).then(
      () => true,
      (error) => assert.equal(error.code, 'save-failed'),
    );
    const expected = saved ? [3, 6] : [0, 0];
    assert.deepEqual(counts(records), expected);
    assert.deepEqual(counts(await open(storage)), expected, 'opens on a full disk');

    storage.beforeWrite = () => {};
    await (await open(storage)).transact((tx) => tx.put('meta', { id: 'next' }));
    assert.deepEqual(counts(await open(storage)), expected);
    outcomes.add(saved);
  }
  assert.equal(outcomes.size, 2);
});

test('an edited cell rewrites one row', async () => {
  const { storage, records } = await savedFarm();
  const written = [];
  storage.beforeWrite = (key) => written.push(key);
  await records.transact((tx) => saveCell(tx, { fieldId: id, year: 2028, crop: 'pea' }, today));
  assert.deepEqual(written, [`users/u/rows/seasons/${id}`]);
});

test('an edit is later than the version it edits, on a clock that is behind', async () => {
  const records = await open((await savedFarm()).storage, { now: () => 0 });
  const before = records.getState().fields.get(id).updatedAt;
  await records.transact((tx) => updateField(tx, { id, name: 'Renamed' }));
  assert.ok(records.getState().fields.get(id).updatedAt > before);
});

for (const damaged of ['[{"id":"cut off', '{"not":"a row"}', '[{"id":"x","name":7}]'])
  test(`an unreadable row is set aside and reported once: ${damaged}`, async () => {
    const { storage } = await savedFarm();
    storage.rows.set(`users/u/rows/fields/${id}`, damaged);
    const records = await open(storage);
    assert.equal(records.getState().setAside, 1);
    assert.deepEqual(counts(records), [2, 6]);
    assert.equal((await open(storage)).getState().setAside, 0);
    assert.ok([...storage.rows.values()].includes(damaged));
  });

test('a migration runs once, and an older app then refuses the data without touching it', async () => {
  const { storage } = await savedFarm();
  const mark = (data) => ({
    ...data,
    fields: data.fields.map((field) => ({ ...field, name: `${field.name}!` })),
  });
  await openRecordDisk(storage, 'u', [mark]);
  const { rows } = await (await openRecordDisk(storage, 'u', [mark])).readAtStart();
  assert.equal(rows.length, 6);
  assert.equal(
    rows.find((row) => row.collection === 'fields' && row.key === id).records[0].name,
    'Long Acre!',
  );

  const migrated = new Map(storage.rows);
  await assert.rejects(open(storage), { code: 'newer-format' });
  assert.deepEqual(storage.rows, migrated);
});

test("users never see each other's records, and an erased store takes no more", async () => {
  const { storage, records } = await savedFarm();
  assert.deepEqual(counts(await open(storage, { uid: 'u2' })), [0, 0]);
  await records.erase();
  await assert.rejects(
    records.transact((tx) => tx.put('meta', { id: 'late' })),
    { code: 'closed' },
  );
  assert.deepEqual([...storage.rows.keys()], ['users/u2/format']);
});

test('the 501st field is refused', async () => {
  const records = await open(memoryStorage());
  const { fields } = generateFarm({ today, fieldCount: 501, seasonCount: 0 });
  await records.transact((tx) => addFields(tx, fields.slice(1)));
  await assert.rejects(
    records.transact((tx) => addFields(tx, [fields[0]])),
    { code: 'too-many-fields' },
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteField } from '../../../src/store/fields.js';
import { feature, geoJson, inARow, polygon, square } from '../../support/farmFiles.js';
import { openAccount } from '../../support/exchangeAccount.js';

const statusesOf = ({ entries }) => entries.map(({ status }) => status);
const elsewhere = (name, north = 900) => feature({ name, 2025: 'Pea' }, polygon(square(0, north)));

test('a sheet fills fields by name, whatever its case, accents or zeros, and adds none', async () => {
  const account = await openAccount([{ name: 'Za řekou' }, { name: 'Plot 7' }]);
  const plan = await account.plan('Field,2025\n ZA REKOU ,Rye\nplot-07,Pea\nPlot 70,Oats');
  assert.deepEqual(statusesOf(plan), ['matched', 'matched', 'no-such-field']);
  assert.deepEqual(account.crops(), { 'Za řekou': {}, 'Plot 7': {} });
  await account.apply(plan);
  assert.deepEqual(account.crops(), { 'Za řekou': { 2025: 'rye' }, 'Plot 7': { 2025: 'pea' } });
});

test('a name that fits two fields is asked about, and fills those chosen', async () => {
  const account = await openAccount([{ name: 'North (1)' }, { name: 'North (2)' }]);
  const sheet = 'Field,2025\nNorth,Rye';
  const plan = await account.plan(sheet);
  assert.deepEqual([statusesOf(plan), plan.changes], [['ambiguous'], []]);
  assert.deepEqual(plan.entries[0].candidateIds, account.ids);
  await account.take(sheet, { targets: new Map([['North', { fieldIds: [account.ids[1]] }]]) });
  assert.deepEqual(account.crops(), { 'North (1)': {}, 'North (2)': { 2025: 'rye' } });
});

test('two rows that fit one field are both asked about', async () => {
  const account = await openAccount([{ name: 'Plot 1/2' }]);
  for (const rows of ['Plot 1/2,Rye,\nPlot 1/2,,Pea', 'Plot 1.2,Rye,\nPlot 1-02,,Pea']) {
    const plan = await account.plan(`Field,2024,2025\n${rows}`);
    assert.deepEqual([statusesOf(plan), plan.changes], [['ambiguous', 'ambiguous'], []]);
  }
});

test('a filled cell is overwritten only when asked, and an empty one in the file clears nothing', async () => {
  const account = await openAccount([{ name: 'North', crops: { 2023: 'oats', 2024: 'pea' } }]);
  const sheet = 'Field,2023,2024,2025\nNorth,,Rye,Potato';
  await account.take(sheet);
  assert.deepEqual(account.crops().North, { 2023: 'oats', 2024: 'pea', 2025: 'potato' });
  await account.take(sheet, { overwrite: true });
  assert.deepEqual(account.crops().North, { 2023: 'oats', 2024: 'rye', 2025: 'potato' });
});

test('an unknown crop is mapped, kept or left out once for the whole file', async () => {
  const account = await openAccount([{ name: 'North' }, { name: 'South' }]);
  const sheet = 'Field,2023,2024,2025\nNorth,WW,ww,Pigs\nSouth,UNKNOWN,Rye,WW';
  const { unknownCrops } = await account.plan(sheet);
  assert.deepEqual(
    unknownCrops.map(({ text, count }) => `${count} ${text}`),
    ['3 WW', '1 Pigs', '1 UNKNOWN'],
  );
  await account.take(sheet, {
    crops: new Map([
      ['ww', 'winter-wheat'],
      ['unknown', null],
    ]),
  });
  assert.deepEqual(account.crops(), {
    North: { 2023: 'winter-wheat', 2024: 'winter-wheat', 2025: 'Pigs' },
    South: { 2024: 'rye', 2025: 'winter-wheat' },
  });
});

test('a boundary matches by its ground, so a renamed field is not added and a namesake is', async () => {
  const account = await openAccount([{ name: 'North', side: 98 }]);
  const file = geoJson([...inARow({ name: 'SK 1234', 2025: 'Rye' }), elsewhere('North')]);
  for (const expected of [
    ['matched', 'new'],
    ['matched', 'matched'],
  ]) {
    assert.deepEqual(statusesOf(await account.plan(file)), expected);
    await account.take(file);
    assert.deepEqual(account.crops(), { North: { 2025: 'rye' }, 'North (2)': { 2025: 'pea' } });
  }
});

test('an import that would pass 500 fields in all changes nothing', async () => {
  const account = await openAccount(Array.from({ length: 499 }, (_, i) => ({ name: `F${i}` })));
  const before = account.crops();
  const plan = await account.plan(
    geoJson([...inARow({ name: 'F0', 2025: 'Rye' }), elsewhere('A'), elsewhere('B', 1200)]),
  );
  assert.equal(plan.excess, 1);
  await assert.rejects(account.apply(plan), { code: 'too-many-fields' });
  assert.deepEqual(account.crops(), before);
});

test('an import changes nothing if the disk is full, or the farm changed since its preview', async () => {
  const file = geoJson([...inARow({ name: 'North', 2025: 'Rye' }), elsewhere('South')]);
  const mishaps = [
    ['save-failed', ({ storage }) => (storage.beforeWrite = () => assert.fail('Disk full'))],
    ['farm-changed', (account) => account.take('Field,2025\nNorth,Oats')],
    ['farm-changed', ({ records, ids }) => records.transact((tx) => deleteField(tx, ids[0]))],
  ];
  for (const [code, happen] of mishaps) {
    const account = await openAccount([{ name: 'North' }]);
    const plan = await account.plan(file);
    await happen(account);
    const before = account.crops();
    await assert.rejects(account.apply(plan), { code });
    assert.deepEqual(account.crops(), before);
  }
});

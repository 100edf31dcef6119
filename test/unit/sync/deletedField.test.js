import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteField } from '../../../src/store/fields.js';
import { openDevices, syncInTurn } from '../../support/sync/device.js';

/** One field, deleted on a phone whose clock is ahead, and not yet on the other. */
async function deleteOnOnePhone(t) {
  const [server, deleter, other] = await openDevices(t, { now: () => Date.now() + 3600000 }, {});
  await other.save('fields', { id: 'field' });
  await other.save('seasons', { id: 'season' });
  await other.save('notes', { id: 'note' });
  await syncInTurn(other, deleter);
  await deleter.records.transact((tx) => deleteField(tx, 'field'));
  return [server, deleter, other];
}

function assertOnlyNotesRemain(device, titles) {
  assert.deepEqual(['fields', 'seasons', 'preferences'].flatMap(device.all), []);
  assert.deepEqual(
    device.all('notes').map(({ title, fieldId, syncState }) => [title, fieldId, syncState]),
    titles.map((title) => [title, null, 'synced']),
  );
}

test('a deleted field takes its seasons and leaves its notes, on every device', async (t) => {
  const [, ...devices] = await deleteOnOnePhone(t);
  await syncInTurn(...devices);
  for (const device of devices) assertOnlyNotesRemain(device, ['Weeds']);
});

test('what an offline phone adds after the server has cleared up is cleared too', async (t) => {
  const [server, deleter, other] = await deleteOnOnePhone(t);
  await syncInTurn(deleter);
  server.finishTriggers();
  await other.save('seasons', { id: 'late', year: 2028 });
  await other.save('preferences', { id: 'late', fieldId: 'field' });
  await other.save('notes', { id: 'late', title: 'Slugs' });
  await syncInTurn(other, deleter);
  for (const device of [deleter, other]) assertOnlyNotesRemain(device, ['Weeds', 'Slugs']);
});

for (const order of ['before', 'after'])
  test(`a note keeps the text that another phone sends ${order} the deletion`, async (t) => {
    const [, deleter, other] = await deleteOnOnePhone(t);
    await other.save('notes', { id: 'note', title: 'Thistles' });
    await syncInTurn(...(order === 'before' ? [other] : []), deleter, other, deleter);
    for (const device of [deleter, other]) assertOnlyNotesRemain(device, ['Thistles']);
  });

for (const order of ['before', 'after'])
  test(`a later rename that arrives ${order} the deletion keeps all of the field`, async (t) => {
    let time = Date.now();
    const now = () => (time += 10);
    const [server, deleter, renamer] = await openDevices(t, { now }, { now });
    await renamer.save('fields', { id: 'field' });
    await renamer.save('seasons', { id: 'season' });
    await renamer.save('preferences', { id: 'choice', fieldId: 'field' });
    await renamer.save('notes', { id: 'note' });
    await syncInTurn(renamer, deleter);
    await deleter.records.transact((tx) => deleteField(tx, 'field'));
    await renamer.save('fields', { id: 'field', name: 'Kept' });
    if (order === 'after') await syncInTurn(deleter);
    server.finishTriggers();
    await syncInTurn(renamer, deleter, renamer);
    for (const device of [deleter, renamer]) {
      assert.equal(device.get('fields', 'field').name, 'Kept');
      assert.deepEqual(
        ['seasons', 'preferences', 'notes']
          .flatMap(device.all)
          .map((each) => [each.fieldId, each.syncState]),
        Array(3).fill(['field', 'synced']),
      );
    }
  });

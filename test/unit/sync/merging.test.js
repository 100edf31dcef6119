import assert from 'node:assert/strict';
import { test } from 'node:test';
import { afterFailure } from '../../../src/domain/notes/photos.js';
import { openDevices, syncInTurn } from '../../support/sync/device.js';
import { holdReply } from '../../support/sync/traffic.js';

const HOUR = 3600000;
const clockOff = (hours) => ({ now: () => Date.now() + hours * HOUR });
const note = (title) => ({ id: 'note', fieldId: null, title });
const titlesOn = (...devices) => devices.map((device) => device.get('notes', 'note')?.title);

for (const order of ['first', 'last'])
  test(`the newer edit wins when it syncs ${order}, and losing is no conflict`, async (t) => {
    const [, older, newer] = await openDevices(t, clockOff(-1), {});
    await older.save('notes', note('Older'));
    await newer.save('notes', note('Newer'));
    await syncInTurn(...(order === 'first' ? [newer, older] : [older, newer, older]));
    assert.deepEqual(titlesOn(older, newer), ['Newer', 'Newer']);
    assert.equal(older.get('notes', 'note').syncState, 'synced');
  });

test('an edit beats the version that it edited, on a clock that is behind', async (t) => {
  const [, fast, slow] = await openDevices(t, clockOff(1), clockOff(-1));
  await fast.save('notes', note('First'));
  await syncInTurn(fast, slow);
  await slow.save('notes', note('Second'));
  await syncInTurn(slow, fast);
  assert.deepEqual(titlesOn(fast, slow), ['Second', 'Second']);
});

test('a choice made again beats the deletion before it, on a clock that is behind', async (t) => {
  let hoursBehind = 2;
  const [, fast, slow] = await openDevices(t, {}, { now: () => Date.now() - hoursBehind * HOUR });
  await fast.save('preferences', { id: 'targets' });
  await syncInTurn(fast, slow);
  const metaBefore = slow.all('meta').length;
  await fast.remove('preferences', 'targets');
  await syncInTurn(fast, slow);
  await slow.save('preferences', { id: 'targets', value: 'again' });
  await syncInTurn(slow, fast);
  for (const device of [fast, slow])
    assert.equal(device.get('preferences', 'targets').value, 'again');

  hoursBehind = -1;
  await syncInTurn(slow);
  assert.equal(slow.all('meta').length, metaBefore);
});

test('an edit that waited offline for a week reaches a phone that synced meanwhile', async (t) => {
  const [, away, home] = await openDevices(t, clockOff(-7 * 24), {});
  await away.save('notes', note('From the far field'));
  await home.save('notes', { id: 'another', fieldId: null });
  await syncInTurn(home, away, home);
  assert.deepEqual(titlesOn(home), ['From the far field']);
});

test('a synced deletion is purged on each device and leaves an empty tombstone', async (t) => {
  const [server, a, b] = await openDevices(t, {}, {});
  await a.save('notes', note('Private'));
  await syncInTurn(a, b);
  await a.remove('notes', 'note');
  await syncInTurn(a, b);
  assert.deepEqual([a.get('notes', 'note'), b.get('notes', 'note')], [undefined, undefined]);
  const [tombstone] = await server.read('notes', ['note']);
  assert.deepEqual(Object.keys(tombstone), ['id', 'userId', 'updatedAt', 'deletedAt']);
});

test('a row edited while its push is under way is sent again', async (t) => {
  const [server, a, b] = await openDevices(t, {}, {});
  await a.save('notes', note('Sent'));
  const held = holdReply(server, 'write');
  const syncing = syncInTurn(a, b);
  const release = await held;
  await a.save('notes', note('Edited meanwhile'));
  release();
  await syncing;
  assert.deepEqual(titlesOn(a, b), ['Edited meanwhile', 'Edited meanwhile']);
});

test("a photo's file and failed attempts stay on its own device", async (t) => {
  const [, a, b] = await openDevices(t, {}, {});
  await a.save('photos', { id: 'photo', localUri: 'photos/photo.jpg' });
  await syncInTurn(a);
  const failed = afterFailure(a.get('photos', 'photo'), Date.now());
  await a.records.transact((tx) => tx.put('photos', failed));
  await syncInTurn(a, b);
  assert.deepEqual(a.get('photos', 'photo'), failed);
  assert.equal(b.get('photos', 'photo').localUri, undefined);
  assert.deepEqual([a.unsent().photos.length, b.unsent().photos.length], [1, 0]);
});

test('a copy that no screen could draw replaces nothing and stops nothing', async (t) => {
  const [server, a] = await openDevices(t, {});
  await a.save('fields', { id: 'field' });
  await syncInTurn(a);
  const field = a.get('fields', 'field');
  const updatedAt = new Date(Date.now() + HOUR).toISOString();
  server.put('fields', { ...field, updatedAt, boundary: '{}' });
  server.put('fields', { ...field, id: 'unreadable', boundary: '{' });
  await server.write('fields', [{ ...field, id: 'sound' }]);
  await syncInTurn(a);
  assert.deepEqual(a.all('fields'), [field, { ...field, id: 'sound' }]);
});

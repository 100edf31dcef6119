import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codedError } from '../../../src/domain/codedError.js';
import { lastSyncAt } from '../../../src/store/sync/index.js';
import { holdReply } from '../../support/sync/traffic.js';
import { openPhone } from './phone.js';

/** The seconds from now at which each later sync starts. */
function watchStarts(phone) {
  const [starts, since] = [[], Date.now()];
  phone
    .workspace()
    .sync.subscribe(({ running }) => running && starts.push((Date.now() - since) / 1000));
  return starts;
}

const syncStates = (phone) => phone.all('notes').map((note) => note.syncState);

test('a burst of edits goes in one sync shortly after, and then nothing runs', async (t) => {
  const phone = await openPhone(t);
  const starts = watchStarts(phone);
  await phone.addNote('first');
  await phone.wait(1000);
  await phone.addNote('second');
  await phone.wait(500);
  assert.deepEqual(syncStates(phone), ['synced', 'synced']);
  assert.equal(lastSyncAt(phone.workspace().records.getState()), new Date().toISOString());
  await phone.wait(3600000);
  assert.deepEqual(starts, [1.5]);
});

test('unsent work outlives a restart and goes on reconnecting, photos included', async (t) => {
  const phone = await openPhone(t);
  await phone.setOnline(false);
  await phone.addNote('note');
  await phone.addPhoto('note');
  await phone.restart();
  assert.deepEqual(syncStates(phone), ['dirty']);

  const starts = watchStarts(phone);
  await phone.setOnline(true);
  const [photo] = await phone.servers.ana.read('photos', ['note-photo']);
  assert.deepEqual([starts, syncStates(phone), photo.uploadState], [[0], ['synced'], 'uploaded']);
});

test('returning to the app syncs', async (t) => {
  const phone = await openPhone(t);
  const starts = watchStarts(phone);
  await phone.returnToApp();
  assert.deepEqual(starts, [0]);
});

test('two syncs never run at once, and those who ask during one share the next', async (t) => {
  const phone = await openPhone(t);
  const starts = watchStarts(phone);
  const held = holdReply(phone.servers.ana, 'changesAfter');
  for (let i = 0; i < 4; i += 1) await phone.returnToApp();
  assert.equal(starts.length, 1);
  (await held)();
  await phone.wait(0);
  assert.equal(starts.length, 2);
});

test('an unreachable server leaves rows dirty and is tried ever less often', async (t) => {
  const phone = await openPhone(t);
  const write = t.mock.method(phone.servers.ana, 'write', async () => {
    throw codedError('unreachable');
  });
  await phone.addNote('note');
  await phone.wait(1500);
  const starts = watchStarts(phone);
  for (let seconds = 0; seconds < 1000; seconds += 5) await phone.wait(5000);
  const gaps = starts.map((start, i) => start - (starts[i - 1] ?? 0));
  assert.deepEqual(gaps, [5, 10, 20, 40, 80, 160, 300, 300]);
  assert.deepEqual(syncStates(phone), ['dirty']);

  write.mock.restore();
  await phone.wait(300000);
  assert.deepEqual(syncStates(phone), ['synced']);
  assert.equal(phone.workspace().sync.getState().failure, null);
});

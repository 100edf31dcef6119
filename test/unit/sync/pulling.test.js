import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codedError } from '../../../src/domain/codedError.js';
import { SETTLE_MS } from '../../../src/store/sync/cursor.js';
import { openDevice, openDevices, syncInTurn } from '../../support/sync/device.js';
import { countTraffic } from '../../support/sync/traffic.js';

const notes = (length) => Array.from({ length }, (_, i) => ({ id: `${i}-note`, fieldId: null }));

for (const [count, wait] of [
  [3, 0],
  [600, SETTLE_MS],
])
  test(`a commit that comes into sight behind ${count} pulled records is found`, async (t) => {
    let waited = 0;
    const [server, a, b] = await openDevices(t, {}, { now: () => Date.now() + waited });
    const earlyStamp = server.stamp();
    await a.save('notes', ...notes(count));
    await syncInTurn(a, b);
    await server.write('notes', [{ ...a.get('notes', '0-note'), id: 'late' }], earlyStamp);
    waited = wait;
    await syncInTurn(b);
    assert.equal(b.all('notes').length, count + 1);
  });

test('a sync with no changes reads and redraws nothing, and one edit writes one record', async (t) => {
  const [server, a] = await openDevices(t, {});
  const trafficOf = countTraffic(server);
  await a.save('notes', ...notes(600));
  await syncInTurn(a);
  const table = a.records.getState().notes;
  const { read, written } = await trafficOf(() => syncInTurn(a));
  assert.deepEqual([read, written], [0, 0]);
  assert.equal(a.records.getState().notes, table);

  await a.save('notes', { id: '7-note', title: 'Edited' });
  assert.equal((await trafficOf(() => syncInTurn(a))).written, 1);
});

test('a pull that is cut off goes on from its last page', async (t) => {
  const [server, a, b] = await openDevices(t, {}, {});
  await a.save('notes', ...notes(600));
  await syncInTurn(a);
  const { changesAfter } = server;
  const cut = t.mock.method(server, 'changesAfter', async (name, place, size) => {
    if (place) throw codedError('unreachable');
    return changesAfter(name, place, size);
  });
  assert.equal((await b.sync.run()).failure.code, 'unreachable');
  const arrived = b.all('notes').length;
  cut.mock.restore();

  const { read } = await countTraffic(server)(() => syncInTurn(b));
  assert.deepEqual([arrived, read, b.all('notes').length], [500, 100, 600]);
});

test('synced records that the disk has damaged come back', async (t) => {
  const [server, a] = await openDevices(t, {});
  await a.save('notes', ...notes(30));
  await syncInTurn(a);
  a.storage.rows.set('users/farmer/rows/notes/17', '[{"id":"17-no');
  const reopened = await openDevice({ server, storage: a.storage });
  t.after(reopened.close);
  assert.equal(reopened.all('notes').length, 29);
  await syncInTurn(reopened);
  assert.equal(reopened.all('notes').length, 30);
});

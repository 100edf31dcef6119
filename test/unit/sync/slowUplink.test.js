import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { codedError } from '../../../src/domain/codedError.js';
import { openDevices, syncInTurn } from '../../support/sync/device.js';

/** 600 notes behind an uplink that times out with more than `capacity` records under way. */
async function behindUplink(t, { capacity, arrivesLate }) {
  const [server, device] = await openDevices(t, {});
  const { write } = server;
  let underWay = 0;
  server.write = async (collection, rows) => {
    underWay += rows.length;
    await Promise.resolve();
    const isInTime = underWay <= capacity;
    await setImmediate();
    underWay -= rows.length;
    if (isInTime) return write(collection, rows);
    if (arrivesLate) await write(collection, rows).catch(() => {});
    throw codedError('timeout');
  };
  const notes = Array.from({ length: 600 }, (_, i) => ({ id: `${i}-note`, fieldId: null }));
  await device.save('notes', ...notes);
  return { server, device };
}

for (const arrivesLate of [false, true])
  test(`one sync gets past batches that time out and ${arrivesLate ? 'arrive late' : 'are lost'}`, async (t) => {
    const { server, device } = await behindUplink(t, { capacity: 40, arrivesLate });
    await syncInTurn(device);
    assert.deepEqual(device.unsent(), { waiting: [], refused: [], photos: [] });
    assert.equal((await server.changesAfter('notes', null, 1000)).records.length, 600);
  });

test('a sync fails once a single record times out, and keeps them all', async (t) => {
  const { device } = await behindUplink(t, { capacity: 0 });
  assert.equal((await device.sync.run()).failure.code, 'timeout');
  assert.equal(device.unsent().waiting.length, 600);
});

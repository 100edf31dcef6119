import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codedError } from '../../../src/domain/codedError.js';
import { openDevices, syncInTurn } from '../../support/sync/device.js';

async function withRefusedRename(t) {
  const [server, device] = await openDevices(t, {});
  await device.save('fields', { id: 'field', name: 'Accepted' });
  await syncInTurn(device);
  server.refuses = ({ name }) => name === 'Refused';
  await device.save('fields', { id: 'before' }, { id: 'field', name: 'Refused' }, { id: 'after' });
  await syncInTurn(device);
  const stateOf = (id) => ['name', 'syncState'].map((key) => device.get('fields', id)[key]);
  return { server, device, stateOf };
}

test('a refused row is kept as a conflict, holds up no other and is not sent again', async (t) => {
  const { server, device, stateOf } = await withRefusedRename(t);
  const write = t.mock.method(server, 'write');
  await syncInTurn(device);
  assert.deepEqual(stateOf('field'), ['Refused', 'conflict']);
  assert.equal((await server.read('fields', ['before', 'after'])).length, 2);
  assert.equal(write.mock.callCount(), 0);
});

test('a large push that loses one commit keeps only those rows dirty', async (t) => {
  const [server, device] = await openDevices(t, {});
  const notes = Array.from({ length: 300 }, (_, i) => ({ id: `${i}-note`, fieldId: null }));
  await device.save('notes', ...notes);
  t.mock.method(server, 'write').mock.mockImplementationOnce(async () => {
    throw codedError('unreachable');
  });
  assert.equal((await device.sync.run()).failure.code, 'unreachable');
  assert.deepEqual([device.unsent().waiting.length, device.unsent().refused], [125, []]);
  await syncInTurn(device);
  assert.equal((await server.changesAfter('notes', null, 500)).records.length, 300);
});

test('a retry keeps the change, and gets it through once the server accepts it', async (t) => {
  const { server, device, stateOf } = await withRefusedRename(t);
  await device.sync.retryRefused();
  assert.deepEqual(stateOf('field'), ['Refused', 'conflict']);
  server.refuses = () => false;
  await device.sync.retryRefused();
  assert.deepEqual(stateOf('field'), ['Refused', 'synced']);
});

test("the server's copy can take its place", async (t) => {
  const { device, stateOf } = await withRefusedRename(t);
  await device.sync.takeServerCopy(device.unsent().refused[0]);
  assert.deepEqual(stateOf('field'), ['Accepted', 'synced']);
});

test("taking the server's copy spares an edit made since", async (t) => {
  const { device, stateOf } = await withRefusedRename(t);
  const [change] = device.unsent().refused;
  await device.save('fields', { id: 'field', name: 'Corrected' });
  await device.sync.takeServerCopy(change);
  assert.deepEqual(stateOf('field'), ['Corrected', 'dirty']);
});

test('giving up a field that the server never had removes its seasons and keeps its notes', async (t) => {
  const [server, a, b] = await openDevices(t, {}, {});
  server.refuses = ({ areaHa }) => areaHa > 0;
  await a.save('fields', { id: 'field' });
  await a.save('seasons', { id: 'season' });
  await a.save('notes', { id: 'note' });
  await syncInTurn(a, b, a);
  assert.equal(a.all('seasons').length, 1);

  await a.sync.takeServerCopy(a.unsent().refused[0]);
  await syncInTurn(a, b);
  for (const device of [a, b]) {
    assert.deepEqual([device.all('fields'), device.all('seasons')], [[], []]);
    assert.equal(device.get('notes', 'note').fieldId, null);
  }
});

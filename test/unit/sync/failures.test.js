import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { HOST, PROJECT_ID } from '../../../dev/addresses.js';
import { serverRecords } from '../../../src/services/firebase/serverRecords.js';
import { openDevice } from '../../support/sync/device.js';

setLogLevel('silent');

/** One sync of one note, through Firebase's SDK, with a server that answers so. */
async function syncWith(t, answer) {
  const http = createServer(answer).listen(0, HOST);
  await once(http, 'listening');
  t.after(() => http.close().closeAllConnections());
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, t.name));
  connectFirestoreEmulator(firestore, HOST, http.address().port);

  const device = await openDevice({ server: serverRecords(firestore, 'farmer') });
  t.after(device.close);
  await device.save('notes', { id: 'note' });
  const { failure } = await device.sync.run();
  return [failure.code, device.get('notes', 'note').syncState];
}

// As from a proxy, or the login page of a Wi-Fi network.
for (const status of [200, 401, 403, 429, 503])
  test(`a web page with status ${status} is no refusal, and leaves the row dirty`, async (t) => {
    const outcome = await syncWith(t, (_, reply) => reply.writeHead(status).end('<html>'));
    assert.deepEqual(outcome, ['unreachable', 'dirty']);
  });

test('a request that hangs is given up after a minute', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  assert.deepEqual(await syncWith(t, () => t.mock.timers.tick(60000)), ['timeout', 'dirty']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expect } from '@playwright/test';
import { adminDb, signedInClient } from '../support/emulator.js';
import { openDevice, syncInTurn } from '../support/sync/device.js';
import { simulate } from '../support/sync/simulation.js';

// After the emulators' addresses are set.
const { clearDeletedField } = await import('../../functions/src/account/deletedField.js');

const eventually = (read) => expect.poll(read, { timeout: 120000, intervals: [200] });

async function signIn() {
  const { services, user } = await signedInClient();
  const account = adminDb.doc(`users/${user.uid}`);
  return { uid: user.uid, server: services.serverRecords(user.uid), account };
}

for (const seed of [1, 2])
  test(`three devices end equal and lose no edit, on Firestore (seed ${seed})`, async () => {
    const { uid, server, account } = await signIn();
    // The emulator's triggers come when they will. Doing their work once more leaves them none.
    async function finishTriggers() {
      const deleted = await account.collection('fields').where('deletedAt', '!=', null).get();
      for (const { id } of deleted.docs) await clearDeletedField(uid, id);
    }
    const events = await simulate({ seed, steps: 600, uid, server: { ...server, finishTriggers } });
    assert.ok(events.edits > 0 && events.recordsKept > 0);
  });

test('the server counts fields, and clears what the deleting phone never saw', async (t) => {
  const { uid, server, account } = await signIn();
  const [a, b] = [await openDevice({ uid, server }), await openDevice({ uid, server })];
  t.after(() => Promise.all([a.close(), b.close()]));
  const fieldCount = async () => (await account.get()).get('fieldCount');
  const stored = async (name, id) => (await account.collection(name).doc(id).get()).data();

  await a.save('fields', { id: 'field' }, { id: 'other' });
  await a.save('seasons', { id: 'season' }, { id: 'kept', fieldId: 'other' });
  await a.save('preferences', { id: 'choice', fieldId: 'field' });
  await a.save('notes', { id: 'note' });
  await syncInTurn(a, b);
  await eventually(fieldCount).toBe(2);

  const deletedAt = new Date().toISOString();
  await server.write('fields', [{ id: 'field', userId: uid, deletedAt, updatedAt: deletedAt }]);
  await eventually(() => stored('notes', 'note')).toMatchObject({ fieldId: null, title: 'Weeds' });
  assert.equal(await fieldCount(), 1);
  const season = await stored('seasons', 'season');
  assert.deepEqual([season.deletedAt, season.crop], [deletedAt, undefined]);
  assert.equal((await stored('preferences', 'choice')).deletedAt, deletedAt);

  await syncInTurn(a, b);
  for (const device of [a, b]) {
    const idsIn = (name) => device.all(name).map(({ id }) => id);
    assert.deepEqual(['fields', 'seasons', 'preferences'].map(idsIn), [['other'], ['kept'], []]);
    assert.equal(device.get('notes', 'note').fieldId, null);
  }
});

test('a row that the rules refuse is marked, and holds up no other', async (t) => {
  const device = await openDevice(await signIn());
  t.after(device.close);
  const notes = Array.from({ length: 40 }, (_, i) => ({ id: `note-${i}`, fieldId: null }));
  await device.save('notes', ...notes);
  await syncInTurn(device);
  await device.save('notes', ...notes, { id: 'note-17', lat: 91 });
  await syncInTurn(device);

  const { waiting, refused } = device.unsent();
  assert.deepEqual([waiting, refused.map(({ record }) => record.id)], [[], ['note-17']]);
  await device.sync.takeServerCopy(refused[0]);
  const { lat, syncState } = device.get('notes', 'note-17');
  assert.deepEqual([lat, syncState], [50.001, 'synced']);
});

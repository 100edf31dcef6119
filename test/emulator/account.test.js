import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SYNCED_COLLECTIONS } from '@fieldturn/contract';
import { DEV_SECRETS } from '../../dev/stack/functionSettings.js';
import { adminAuth, adminDb, post, signedInClient } from '../support/emulator.js';
import { openDevice, syncInTurn } from '../support/sync/device.js';

// After the emulators' addresses and the secrets are set.
Object.assign(process.env, DEV_SECRETS);
const { auth, db } = await import('../../functions/src/shared/firebase.js');
const { eraseAccount } = await import('../../functions/src/account/eraseAccount.js');
const { codeRef } = await import('../../functions/src/signin/codes.js');

async function openFullAccount(t) {
  const { services, user } = await signedInClient();
  const device = await openDevice({ uid: user.uid, server: services.serverRecords(user.uid) });
  t.after(device.close);
  for (const name of SYNCED_COLLECTIONS)
    await device.save(name, { id: name === 'settings' ? user.uid : 'field' });
  await syncInTurn(device);
  const account = adminDb.doc(`users/${user.uid}`);
  for (const name of ['scenes', 'sceneTiles']) await account.collection(name).add({});
  return { services, user, device, account };
}

async function assertGone({ user, account }) {
  assert.deepEqual(await account.listCollections(), []);
  for (const ref of [account, codeRef(user.email)]) assert.ok(!(await ref.get()).exists);
  await assert.rejects(adminAuth.getUser(user.uid), { code: 'auth/user-not-found' });
}

test('deleting an account removes all of it and nothing of another', async (t) => {
  const [leaver, stayer] = [await openFullAccount(t), await openFullAccount(t)];
  await post('requestCode', { email: leaver.user.email });
  await leaver.services.auth.deleteAccount();
  await assertGone(leaver);
  await syncInTurn(stayer.device);
  for (const name of SYNCED_COLLECTIONS)
    assert.equal((await stayer.account.collection(name).get()).size, 1, name);

  await leaver.device.save('notes', { id: 'late' });
  assert.equal((await leaver.device.sync.run()).failure.code, 'no-access');
  await assert.rejects(leaver.services.callFunction('recountFields'), { code: 'signed-out' });
  await assertGone(leaver);

  const { user } = await signedInClient(leaver.user.email);
  assert.notEqual(user.uid, leaver.user.uid);
});

for (const [stage, service, method, call] of [
  ['among the records', db, 'recursiveDelete', 2],
  ['before the sign-in', auth, 'deleteUser', 0],
])
  test(`a deletion that is cut off ${stage} finishes when run again`, async (t) => {
    const leaver = await openFullAccount(t);
    t.mock.method(service, method).mock.mockImplementationOnce(async () => {
      throw new Error('Cut off');
    }, call);
    await assert.rejects(eraseAccount(leaver.user.uid), /Cut off/);
    assert.equal((await leaver.device.sync.run()).failure.code, 'no-access');
    assert.ok(await adminAuth.getUser(leaver.user.uid));

    await leaver.services.auth.deleteAccount();
    await assertGone(leaver);
    // As after a reply that was lost.
    await leaver.services.auth.deleteAccount();
  });

test('a caller who is not signed in deletes nothing', async () => {
  const { user } = await signedInClient();
  const { error } = await post('deleteAccount', { uid: user.uid });
  assert.equal(error.status, 'UNAUTHENTICATED');
  assert.ok(await adminAuth.getUser(user.uid));
});

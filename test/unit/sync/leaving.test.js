import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codedError } from '../../../src/domain/codedError.js';
import { unsentAfterSync } from '../../../src/store/sync/unsent.js';
import { holdReply } from '../../support/sync/traffic.js';
import { openPhone } from './phone.js';

const failWith = (code) => async () => {
  throw codedError(code);
};
const sizesOf = ({ waiting, refused, photos }) => [waiting.length, refused.length, photos.length];

async function withNoteAndPhoto(t, { synced }) {
  const phone = await openPhone(t);
  await phone.addNote('note');
  await phone.addPhoto('note');
  if (synced) await phone.returnToApp();
  return phone;
}

function assertCleared(phone) {
  const { status, workspace, expiredEmail } = phone.session.getState();
  assert.deepEqual([status, workspace, expiredEmail], ['signedOut', null, null]);
  assert.deepEqual(phone.namesIn(''), phone.namesIn('media/'));
}

test('sign-out sends what waits, and then clears records, files and token', async (t) => {
  const phone = await withNoteAndPhoto(t, { synced: false });
  assert.deepEqual(sizesOf(await unsentAfterSync(phone.workspace())), [0, 0, 0]);
  await phone.session.signOut();
  await phone.restart();
  assertCleared(phone);

  await phone.setUser('ana');
  assert.deepEqual([phone.all('notes').length, phone.namesIn('media/').length], [1, 1]);
});

test('offline, sign-out counts the changes and photos that would be lost', async (t) => {
  const phone = await withNoteAndPhoto(t, { synced: false });
  await phone.setOnline(false);
  await phone.addNote('another');
  assert.deepEqual(sizesOf(await unsentAfterSync(phone.workspace())), [2, 0, 1]);
});

test('a server that never answers holds up the question for 20 seconds', async (t) => {
  const phone = await withNoteAndPhoto(t, { synced: false });
  const held = holdReply(phone.servers.ana, 'write');
  const unsent = unsentAfterSync(phone.workspace());
  await held;
  await phone.wait(20000);
  assert.deepEqual(sizesOf(await unsent), [1, 0, 1]);
});

test("a sync still under way writes nothing, into the next user's store or its own", async (t) => {
  const phone = await openPhone(t);
  const field = await phone.save('fields', { id: 'field' });
  await phone.servers.ana.write('fields', [{ ...field, id: 'from-another-phone' }]);
  const held = holdReply(phone.servers.ana, 'changesAfter');
  await phone.returnToApp();
  await phone.session.signOut();
  await phone.setUser('boris');
  (await held)();
  await phone.wait(3600000);
  assert.deepEqual([phone.all('fields'), phone.namesIn('users/ana')], [[], []]);
});

test('a sign-out that is cut off after the token has gone is finished at the next start', async (t) => {
  const phone = await withNoteAndPhoto(t, { synced: true });
  t.mock.method(phone.services.auth, 'signOut', () => new Promise(() => {}));
  phone.session.signOut();
  await phone.wait(0);
  await phone.kill();
  await phone.setUser(null);
  await phone.restart();
  assertCleared(phone);
});

for (const when of ['open', 'closed'])
  test(`a sign-in that ends while the app is ${when} keeps unsent work for that user alone`, async (t) => {
    const phone = await withNoteAndPhoto(t, { synced: false });
    await phone.setOnline(false);
    if (when === 'closed') await phone.kill();
    await phone.setUser(null);
    if (when === 'closed') await phone.restart();
    const { status, expiredEmail } = phone.session.getState();
    assert.deepEqual([status, expiredEmail], ['signedOut', 'ana@fieldturn.example']);

    await phone.setOnline(true);
    await phone.setUser('boris');
    assert.deepEqual(phone.all('notes'), []);
    assert.deepEqual(await phone.servers.boris.read('notes', ['note']), []);
    await phone.session.signOut();

    await phone.setUser('ana');
    assert.equal((await phone.servers.ana.read('notes', ['note'])).length, 1);
    assert.equal(phone.namesIn('media/').length, 1);
  });

test("when the next user's records cannot be opened, the last user's are not left on show", async (t) => {
  const phone = await openPhone(t);
  await phone.services.storage.setItem('users/boris/format', '99');
  await phone.setUser('boris');
  assert.deepEqual([phone.session.getState().status, phone.workspace()], ['failed', null]);
});

test("deleting the account removes every upload, another phone's too, and clears this one", async (t) => {
  const phone = await withNoteAndPhoto(t, { synced: true });
  const [photo] = phone.all('photos');
  await phone.services.files.write('media/elsewhere.jpg', new Uint8Array(1));
  await phone.servers.ana.write('photos', [{ ...photo, id: 'other', remoteKey: 'elsewhere.jpg' }]);
  assert.equal(phone.namesIn('media/').length, 2);

  await phone.session.deleteAccount();
  assert.equal(phone.services.auth.deleteAccount.mock.callCount(), 1);
  assert.deepEqual(phone.namesIn(''), []);
  assertCleared(phone);
});

test('offline, or while an upload cannot be removed, the account stays whole', async (t) => {
  const phone = await withNoteAndPhoto(t, { synced: true });
  await phone.setOnline(false);
  await assert.rejects(phone.session.deleteAccount(), { code: 'unreachable' });
  await phone.setOnline(true);
  t.mock.method(phone.services.mediaStore, 'remove', failWith('unknown'));
  await assert.rejects(phone.session.deleteAccount(), { code: 'unreachable' });
  assert.equal(phone.services.auth.deleteAccount.mock.callCount(), 0);
  assert.deepEqual([phone.all('notes').length, phone.namesIn('media/').length], [1, 1]);
});

/** A deletion whose call fails, whether or not the server got as far as closing the account. */
async function withFailedDeletion(t, { closed }) {
  const phone = await withNoteAndPhoto(t, { synced: true });
  phone.services.auth.deleteAccount.mock.mockImplementationOnce(failWith('timeout'));
  await assert.rejects(phone.session.deleteAccount(), { code: 'timeout' });
  if (closed)
    Object.assign(phone.servers.ana, {
      write: failWith('refused'),
      read: failWith('no-access'),
      changesAfter: failWith('no-access'),
    });
  await phone.restart();
  return phone;
}

test('a deletion that was cut off finishes when it is chosen again', async (t) => {
  const phone = await withFailedDeletion(t, { closed: true });
  await phone.session.deleteAccount();
  assertCleared(phone);
});

test('after a deletion whose reply was lost, the phone is cleared as the sign-in ends', async (t) => {
  const phone = await withFailedDeletion(t, { closed: true });
  await phone.setUser(null);
  assertCleared(phone);
});

test('after a deletion that never arrived, photos go up again and later work is safe', async (t) => {
  const phone = await withFailedDeletion(t, { closed: false });
  assert.equal(phone.namesIn('media/').length, 1);
  await phone.addNote('later');
  await phone.setUser(null);
  await phone.setUser('ana');
  assert.equal(phone.all('notes').length, 2);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keepDraft } from '../../../src/store/noteDrafts.js';
import { deleteNote } from '../../../src/store/notes.js';
import { removePhoto } from '../../../src/store/photos/removals.js';
import { unsentAfterSync } from '../../../src/store/sync/unsent.js';
import { openDevice, syncInTurn } from '../../support/sync/device.js';
import { holdReply } from '../../support/sync/traffic.js';
import { openPhone } from './phone.js';

const copiesOn = (phone) =>
  ['users/ana/photos/note.jpg', 'media/'].map((name) => phone.namesIn(name).length);
const refuseRemovals = (t, phone) =>
  t.mock.method(phone.services.mediaStore, 'remove', () => Promise.reject(new Error('down')));

/** A note with a photo, not yet synced, and a second device. */
async function withPhoto(t, otherParts) {
  const phone = await openPhone(t);
  const other = await openDevice({ uid: 'ana', server: phone.servers.ana, ...otherParts });
  t.after(other.close);
  await phone.addNote('note');
  await phone.addPhoto('note');
  return { phone, other };
}

async function startUpload(phone) {
  const held = holdReply(phone.services.mediaStore, 'put');
  await phone.returnToApp();
  return held;
}

for (const order of ['before', 'after'])
  test(`a note keeps its photo when a later edit arrives ${order} its deletion`, async (t) => {
    const { phone, other } = await withPhoto(t);
    await phone.returnToApp();
    await syncInTurn(other);
    await phone.wait(100);
    await deleteNote(other, { noteId: 'note' });
    await phone.wait(100);
    await phone.save('notes', { id: 'note', body: 'Keep' });
    if (order === 'after') await syncInTurn(other);
    await phone.returnToApp();
    await syncInTurn(other);
    await phone.returnToApp();
    assert.deepEqual(copiesOn(phone), [1, 1]);
    for (const device of [phone, other])
      assert.deepEqual(
        device.all('photos').map(({ remoteKey }) => `media/${remoteKey}`),
        phone.namesIn('media/'),
      );
  });

test("a deleted note's photo waits for the outcome, neither uploaded nor counted", async (t) => {
  const { phone } = await withPhoto(t);
  const put = t.mock.method(phone.services.mediaStore, 'put');
  await phone.setOnline(false);
  await deleteNote(phone.workspace(), { noteId: 'note' });
  const { waiting, photos } = await unsentAfterSync(phone.workspace());
  assert.deepEqual([waiting.length, photos, copiesOn(phone)], [1, [], [1, 0]]);
  await phone.setOnline(true);
  assert.deepEqual([put.mock.callCount(), phone.all('photos'), copiesOn(phone)], [0, [], [0, 0]]);
});

for (const [clock, offset] of [
  ['right', 0],
  ['behind', -3600000],
])
  test(`a finishing upload loses to a removal on a device whose clock is ${clock}`, async (t) => {
    const { phone, other } = await withPhoto(t, { now: () => Date.now() + offset });
    const finish = await startUpload(phone);
    await syncInTurn(other);
    await phone.wait(100);
    await other.records.transact((tx) => removePhoto(tx, other.all('photos')[0]));
    await phone.wait(100);
    finish();
    await phone.wait(0);
    await syncInTurn(other);
    await phone.returnToApp();
    assert.deepEqual([other.all('photos'), phone.all('photos'), copiesOn(phone)], [[], [], [0, 0]]);
  });

test('edits sync during an upload, while sign-out and the background task wait for it', async (t) => {
  const { phone } = await withPhoto(t);
  const finish = await startUpload(phone);
  const ended = t.mock.fn();
  unsentAfterSync(phone.workspace()).then(ended);
  phone.workspace().sync.runWithScenes().then(ended);
  await phone.wait(0);
  await phone.addNote('meanwhile');
  await phone.wait(1500);
  assert.equal((await phone.servers.ana.read('notes', ['meanwhile'])).length, 1);
  assert.equal(ended.mock.callCount(), 0);

  finish();
  await phone.wait(0);
  const [photo] = await phone.servers.ana.read('photos', ['note-photo']);
  assert.deepEqual([ended.mock.callCount(), photo.uploadState], [2, 'uploaded']);
});

for (const when of ['during', 'after'])
  test(`a photo deleted ${when} its upload does not outlive the account through a sign-out`, async (t) => {
    const { phone } = await withPhoto(t);
    const remove = refuseRemovals(t, phone);
    const finish = await startUpload(phone);
    if (when === 'after') finish();
    await phone.wait(100);
    await deleteNote(phone.workspace(), { noteId: 'note' });
    await phone.returnToApp();
    finish();
    await unsentAfterSync(phone.workspace());
    await phone.session.signOut();
    await phone.setUser('ana');
    assert.deepEqual(copiesOn(phone), [0, 1]);

    remove.mock.restore();
    await phone.session.deleteAccount();
    assert.deepEqual(phone.namesIn(''), []);
  });

test('sign-out counts an unfinished note and its photos', async (t) => {
  const phone = await openPhone(t);
  const added = [{ id: 'first' }, { id: 'second' }];
  await keepDraft(phone.workspace(), { noteId: 'note', values: { title: 'Hail' }, added });
  const { waiting, photos } = await unsentAfterSync(phone.workspace());
  assert.deepEqual([waiting.length, photos], [1, added]);
});

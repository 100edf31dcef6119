import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteNote } from '../../../src/store/notes.js';
import { openPhone, refuse } from './phone.js';

async function withUploadedNote(t, photoCount) {
  const phone = await openPhone(t);
  const id = await phone.addNote(photoCount);
  await phone.sync();
  await phone.sync();
  return { phone, id };
}

const leftOn = (phone) => [
  ...phone.pictures(),
  ...phone.uploaded(),
  ...phone.all('photos'),
  ...phone.all('meta'),
];

test('deleting a note removes its uploads, despite a refusal and a restart', async (t) => {
  const { phone, id } = await withUploadedNote(t, 2);
  await deleteNote(phone, { noteId: id });
  phone.beforeRemove = refuse;
  await phone.sync();
  assert.deepEqual(phone.pictures(), []);
  assert.equal(phone.uploaded().length, 2);

  await phone.restart();
  phone.beforeRemove = () => {};
  await phone.sync();
  assert.deepEqual(leftOn(phone), []);
});

test('a deletion that loses to a newer edit keeps the upload', async (t) => {
  const { phone, id } = await withUploadedNote(t);
  const [[note], [photo]] = [phone.all('notes'), phone.all('photos')];
  await deleteNote(phone, { noteId: id });
  await phone.uploads.afterSync();
  await phone.records.transact((tx) => [tx.put('notes', note), tx.put('photos', photo)]);
  await phone.sync();
  assert.equal(phone.uploaded().length, 1);
  assert.deepEqual(phone.all('meta'), []);
});

test('a photo deleted on its way up stays deleted', async (t) => {
  const phone = await openPhone(t);
  const id = await phone.addNote(2);
  const finish = await phone.startSlowUpload();
  await deleteNote(phone, { noteId: id });
  await finish();
  await phone.sync();
  assert.deepEqual(leftOn(phone), []);
});

test("a photo deleted on another device leaves this one, and the note's others stay", async (t) => {
  const { phone } = await withUploadedNote(t, 2);
  const [gone, kept] = phone.all('photos');
  await phone.hearOfDeletion('photos', gone);
  await phone.pass(1);
  await phone.restart();
  await phone.sync();
  assert.deepEqual(phone.pictures(), [`users/farmer/${kept.localUri}`]);
  assert.deepEqual(phone.uploaded(), [`media/${kept.remoteKey}`]);
});

test('a note deleted on another device takes the photos which that device never saw', async (t) => {
  const { phone, id } = await withUploadedNote(t, 2);
  await phone.hearOfDeletion('notes', { id });
  await phone.sync();
  assert.deepEqual(leftOn(phone), []);
});

for (const collection of ['notes', 'photos'])
  test(`an unreadable row of ${collection} is not taken for a deletion`, async (t) => {
    const { phone } = await withUploadedNote(t);
    const key = [...phone.storage.rows.keys()].find((name) => name.includes(`/${collection}/`));
    phone.storage.rows.set(key, '[{"id":');
    await phone.restart();
    await phone.sync();
    await phone.sync();
    assert.equal(phone.records.getState().setAside, 1);
    assert.deepEqual([phone.pictures().length, phone.uploaded().length], [1, 1]);
  });

test('removing all uploads rejects while one remains, and misses none', async (t) => {
  const { phone, id } = await withUploadedNote(t);
  phone.beforeRemove = refuse;
  await deleteNote(phone, { noteId: id });
  await assert.rejects(phone.uploads.removeAllUploads(), { code: 'unreachable' });

  await phone.addNote(2);
  const finish = await phone.startSlowUpload();
  phone.beforeRemove = () => {};
  await Promise.all([phone.uploads.removeAllUploads(), finish()]);
  assert.deepEqual(phone.uploaded(), []);
});

test('photos go up again if the account outlives the removal of its uploads', async (t) => {
  const { phone } = await withUploadedNote(t, 2);
  await phone.uploads.removeAllUploads();
  assert.deepEqual(phone.uploaded(), []);
  await phone.sync();
  assert.equal(phone.uploaded().length, 2);
});

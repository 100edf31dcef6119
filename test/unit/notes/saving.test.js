import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { oldestFirst } from '../../../src/domain/notes/list.js';
import { deleteNote, saveNote } from '../../../src/store/notes.js';
import { draftPhotos, pictureUri } from '../../../src/store/photos/pictures.js';
import { VALUES, openPhone, refuse } from './phone.js';

test('a note and its photos outlast a restart, in order and by relative name', async (t) => {
  const phone = await openPhone(t);
  const drafts = [1, 2, 3, 4].map((byte) => phone.draft(Uint8Array.of(byte)));
  await saveNote(phone, { id: 'note', values: { ...VALUES, title: ' Slugs ' }, drafts });
  await phone.restart();
  assert.equal(phone.all('notes')[0].title, 'Slugs');
  const names = oldestFirst(phone.all('photos')).map((photo) => photo.localUri);
  assert.deepEqual(
    names,
    drafts.map(({ id }) => `photos/${id}.jpg`),
  );
  assert.deepEqual(await phone.files.read(names[2]), Uint8Array.of(3));
});

test('a failed save or deletion loses no photo, and can be repeated', async (t) => {
  const phone = await openPhone(t);
  const id = await phone.addNote();
  const before = phone.pictures();
  const swap = {
    id,
    values: VALUES,
    drafts: [phone.draft()],
    removedIds: [phone.all('photos')[0].id],
  };
  phone.storage.beforeWrite = refuse;
  await assert.rejects(saveNote(phone, swap), { code: 'save-failed' });
  await assert.rejects(deleteNote(phone, id), { code: 'save-failed' });
  assert.deepEqual(phone.pictures(), before);

  phone.storage.beforeWrite = () => {};
  await saveNote(phone, swap);
  assert.deepEqual(phone.pictures(), [`users/farmer/photos/${swap.drafts[0].id}.jpg`]);
});

test('an eleventh photo and one over 8 MB are refused', async (t) => {
  const phone = await openPhone(t);
  const id = await phone.addNote(10);
  const add = (bytes, removedIds) =>
    saveNote(phone, {
      id,
      values: VALUES,
      drafts: [phone.draft(new Uint8Array(bytes))],
      removedIds,
    });
  const first = [phone.all('photos')[0].id];
  await assert.rejects(add(1), { code: 'too-many-photos' });
  await assert.rejects(add(8 * 2 ** 20 + 1, first), { code: 'photo-too-large' });
  await add(8 * 2 ** 20, first);
  assert.equal(phone.pictures().length, 10);
});

test('a save keeps what sync changed while the editor was open', async (t) => {
  const phone = await openPhone(t);
  const id = await phone.addNote(0);
  await phone.records.transact((tx) => tx.save('notes', { id, status: 'resolved' }));
  await saveNote(phone, { id, opened: VALUES, values: { ...VALUES, body: 'By the gate' } });
  const [{ status, body }] = phone.all('notes');
  assert.deepEqual({ status, body }, { status: 'resolved', body: 'By the gate' });
});

test('text typed into a note whose record and field were deleted meanwhile is saved', async (t) => {
  const phone = await openPhone(t);
  const opened = { ...VALUES, fieldId: 'deleted' };
  await saveNote(phone, { id: 'gone', opened, values: { ...opened, body: 'By the gate' } });
  const [{ title, body, fieldId }] = phone.all('notes');
  assert.deepEqual([title, body, fieldId], ['Weed patch', 'By the gate', null]);
});

test('pictures that are unreadable or past the limit are left out with a reason', async () => {
  const camera = { resize: async (uri) => (uri === 'broken' ? refuse() : { uri }) };
  async function outcome(uris) {
    const { drafts, problem } = await draftPhotos({ camera, newId: randomUUID }, uris, 2);
    return [...drafts.map((draft) => draft.uri), problem?.code];
  }
  assert.deepEqual(await outcome(['a', 'b']), ['a', 'b', undefined]);
  assert.deepEqual(await outcome(['a', 'broken', 'b']), ['a', 'b', 'photo-unreadable']);
  assert.deepEqual(await outcome(['a', 'b', 'c']), ['a', 'b', 'photos-left-out']);
});

test("a photo is shown from the phone's copy, else from its upload", async (t) => {
  const phone = await openPhone(t);
  await phone.addNote();
  await phone.sync();
  const [photo] = phone.all('photos');
  assert.equal(await pictureUri(phone, photo), `memory:${phone.pictures()[0]}`);
  await phone.files.erase();
  assert.equal(await pictureUri(phone, photo), `memory:${phone.uploaded()[0]}`);
  assert.equal(await pictureUri({ files: phone.files }, photo), null);
});

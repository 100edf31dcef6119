import assert from 'node:assert/strict';
import { test } from 'node:test';
import { oldestFirst } from '../../../src/domain/notes/list.js';
import { anyDraft, discardDraft, keepDraft } from '../../../src/store/noteDrafts.js';
import { deleteNote, saveNote } from '../../../src/store/notes.js';
import { pictureUri } from '../../../src/store/photos/pictures.js';
import { PICTURE, VALUES, openPhone, refuse } from './phone.js';

/** A note with one photo, and a kept draft that swaps it for another. */
async function withSwap(t) {
  const phone = await openPhone(t);
  const noteId = await phone.addNote();
  const { pictures } = await phone.pick([PICTURE]);
  const draft = {
    noteId,
    values: VALUES,
    added: pictures,
    removedIds: [phone.all('photos')[0].id],
  };
  await keepDraft(phone, draft);
  const [saved, added] = phone.pictures();
  return { phone, draft, saved, added };
}

test('a note and its photos outlast a restart, in order and by relative name', async (t) => {
  const phone = await openPhone(t);
  const { pictures } = await phone.pick([1, 2, 3, 4].map((byte) => Uint8Array.of(byte)));
  const values = { ...VALUES, title: ' Slugs ' };
  await saveNote(phone, { noteId: 'note', values, added: pictures });
  await phone.restart();
  assert.equal(phone.all('notes')[0].title, 'Slugs');
  const names = oldestFirst(phone.all('photos')).map((photo) => photo.localUri);
  assert.deepEqual(
    names,
    pictures.map(({ id }) => `photos/${id}.jpg`),
  );
  assert.deepEqual(await phone.files.read(names[2]), Uint8Array.of(3));
});

for (const [end, remaining] of [
  [saveNote, ({ added }) => [added]],
  [discardDraft, ({ saved }) => [saved]],
  [deleteNote, ({ saved }) => [saved]],
])
  test(`${end.name} loses nothing when it fails, and ends the draft when it works`, async (t) => {
    const { phone, draft, saved, added } = await withSwap(t);
    phone.storage.beforeWrite = refuse;
    await assert.rejects(end(phone, draft), { code: 'save-failed' });
    phone.storage.beforeWrite = () => {};
    await phone.restart();
    assert.deepEqual(phone.pictures(), [saved, added]);

    await end(phone, anyDraft(phone.records.getState().meta));
    assert.deepEqual(phone.pictures(), remaining({ saved, added }));
    assert.equal(anyDraft(phone.records.getState().meta), undefined);
  });

test('an eleventh photo is refused', async (t) => {
  const phone = await openPhone(t);
  const noteId = await phone.addNote(10);
  const draft = { noteId, values: VALUES, added: (await phone.pick([PICTURE])).pictures };
  await assert.rejects(saveNote(phone, draft), { code: 'too-many-photos' });
  await saveNote(phone, { ...draft, removedIds: [phone.all('photos')[0].id] });
  assert.equal(phone.pictures().length, 10);
});

test('a save keeps what sync changed while the editor was open', async (t) => {
  const phone = await openPhone(t);
  const id = await phone.addNote(0);
  await phone.records.transact((tx) => tx.save('notes', { id, status: 'resolved' }));
  await saveNote(phone, { noteId: id, opened: VALUES, values: { ...VALUES, body: 'By the gate' } });
  const [{ status, body }] = phone.all('notes');
  assert.deepEqual({ status, body }, { status: 'resolved', body: 'By the gate' });
});

test('text typed into a note whose record and field were deleted meanwhile is saved', async (t) => {
  const phone = await openPhone(t);
  const opened = { ...VALUES, fieldId: 'deleted' };
  await saveNote(phone, { noteId: 'gone', opened, values: { ...opened, body: 'By the gate' } });
  const [{ title, body, fieldId }] = phone.all('notes');
  assert.deepEqual([title, body, fieldId], ['Weed patch', 'By the gate', null]);
});

for (const [name, middle, code] of [
  ['that cannot be read', new Uint8Array(0), 'photo-unreadable'],
  ['over 8 MB', new Uint8Array(8 * 2 ** 20 + 1), 'photo-too-large'],
  ['with no room left', new Uint8Array(8 * 2 ** 20), 'photos-left-out'],
])
  test(`a picture ${name} is left out with a reason, and none stays in the cache`, async (t) => {
    const phone = await openPhone(t);
    const { pictures, problem } = await phone.pick([PICTURE, middle, PICTURE], 2);
    assert.equal(problem.code, code);
    assert.deepEqual([pictures.length, phone.pictures().length], [2, 2]);
    assert.deepEqual(phone.cached(), []);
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

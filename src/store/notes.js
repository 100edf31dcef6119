import { LIMITS } from '@fieldturn/contract';
import { codedError } from '../domain/codedError.js';
import { linkedFieldId } from '../domain/notes/list.js';
import { UNTRIED } from '../domain/notes/photos.js';
import { noteSchema } from '../domain/notes/schema.js';
import { dropPictures, keepPicture, pictureName } from './photos/pictures.js';
import { removePhoto } from './photos/removals.js';

function writeNote(tx, { id, values, opened = {} }) {
  // Only what the user changed is laid over the record, which sync may have updated meanwhile.
  // If sync has removed it, the note is written anew, so that nothing typed is lost.
  const edits = Object.entries(values).filter(([key, value]) => value !== opened[key]);
  const current = tx.tables.notes.get(id) ?? { ...values, createdAt: new Date().toISOString() };
  const note = { ...current, ...Object.fromEntries(edits), id };
  tx.save('notes', { ...note, fieldId: linkedFieldId(note, tx.tables.fields) });
}

function addPhotos(tx, noteId, drafts) {
  const now = Date.now();
  drafts.forEach((draft, i) =>
    tx.save('photos', {
      id: draft.id,
      noteId,
      localUri: pictureName(draft),
      remoteKey: null,
      width: draft.width,
      height: draft.height,
      // A millisecond apart, so that every device shows them in this order.
      createdAt: new Date(now + i).toISOString(),
      ...UNTRIED,
    }),
  );
}

/** Runs `change`, which gives the photos to remove. Their space is freed without waiting for sync. */
async function removingPhotos({ records, files }, change) {
  const names = await records.transact((tx) => {
    const photos = change(tx);
    for (const photo of photos) removePhoto(tx, photo);
    return photos.map((photo) => photo.localUri);
  });
  await dropPictures(files, names);
}

/**
 * Saves a note and the changes to its photos, all or nothing. `opened` holds the values that
 * the editor began with, and `drafts` come from `draftPhotos`.
 */
export async function saveNote(workspace, { id, values, opened, drafts = [], removedIds = [] }) {
  const valid = noteSchema.validateSync(values, { stripUnknown: true });
  try {
    for (const draft of drafts) await keepPicture(workspace.files, draft);
    await removingPhotos(workspace, (tx) => {
      const photos = tx.tables.photos.row(id);
      const removed = photos.filter((photo) => removedIds.includes(photo.id));
      // Two phones can pass the limit between them. Such a note can still be edited.
      if (drafts.length && photos.length - removed.length + drafts.length > LIMITS.notePhotos)
        throw codedError('too-many-photos', { limit: LIMITS.notePhotos });
      writeNote(tx, { id, values: valid, opened });
      addPhotos(tx, id, drafts);
      return removed;
    });
  } catch (error) {
    await dropPictures(workspace.files, drafts.map(pictureName));
    throw error;
  }
}

/** Deletes a note with its photos. Their uploads go once the deletion has synced. */
export const deleteNote = (workspace, id) =>
  removingPhotos(workspace, (tx) => {
    tx.remove('notes', id);
    return tx.tables.photos.row(id);
  });

import { LIMITS } from '@fieldturn/contract';
import { codedError } from '../domain/codedError.js';
import { linkedFieldId } from '../domain/notes/list.js';
import { UNTRIED } from '../domain/notes/photos.js';
import { noteSchema } from '../domain/notes/schema.js';
import { endDraft } from './noteDrafts.js';
import { dropPictures } from './photos/pictures.js';
import { removePhoto } from './photos/removals.js';

function writeNote(tx, { id, values, opened = {} }) {
  // Only what the user changed is laid over the record, which sync may have updated meanwhile.
  // If sync has removed it, the note is written anew, so that nothing typed is lost.
  const edits = Object.entries(values).filter(([key, value]) => value !== opened[key]);
  const current = tx.tables.notes.get(id) ?? { ...values, createdAt: new Date().toISOString() };
  const note = { ...current, ...Object.fromEntries(edits), id };
  tx.save('notes', { ...note, fieldId: linkedFieldId(note, tx.tables.fields) });
}

function addPhotos(tx, noteId, pictures) {
  const now = Date.now();
  pictures.forEach((picture, i) =>
    tx.save('photos', {
      ...picture,
      noteId,
      remoteKey: null,
      // A millisecond apart, so that every device shows them in this order.
      createdAt: new Date(now + i).toISOString(),
      ...UNTRIED,
    }),
  );
}

/**
 * Saves a draft, all or nothing. `opened` holds the values that the editor began with, and
 * `added` comes from `keepPictures`.
 */
export async function saveNote({ records, files }, draft) {
  const { noteId, opened, added = [], removedIds = [] } = draft;
  const values = noteSchema.validateSync(draft.values, { stripUnknown: true });
  const unwanted = await records.transact((tx) => {
    const photos = tx.tables.photos.row(noteId);
    const removed = photos.filter((photo) => removedIds.includes(photo.id));
    // Two phones can pass the limit between them. Such a note can still be edited.
    if (added.length && photos.length - removed.length + added.length > LIMITS.notePhotos)
      throw codedError('too-many-photos', { limit: LIMITS.notePhotos });
    writeNote(tx, { id: noteId, values, opened });
    addPhotos(tx, noteId, added);
    for (const photo of removed) removePhoto(tx, photo);
    endDraft(tx, noteId);
    return removed;
  });
  await dropPictures(files, unwanted);
}

/** Deletes a note and its draft. Its photos stay until the deletion has won: see sync/orphans.js. */
export async function deleteNote({ records, files }, { noteId, added = [] }) {
  await records.transact((tx) => {
    tx.remove('notes', noteId);
    endDraft(tx, noteId);
  });
  await dropPictures(files, added);
}

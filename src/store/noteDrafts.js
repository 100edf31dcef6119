import { dropPictures } from './photos/pictures.js';

// A draft is an editor's unsaved work: `{ noteId, opened, values, added, removedIds }`. It is
// kept on this device because the system may end the app, as Android does behind the camera.
const PREFIX = 'note-draft-';

export const allDrafts = (meta) => meta.all().filter(({ id }) => id.startsWith(PREFIX));
export const anyDraft = (meta) => allDrafts(meta)[0];
export const draftOf = (meta, noteId) => meta.get(PREFIX + noteId);

/** Typing can outrun the disk, so a draft that `isOutdated` when its turn comes is passed over. */
export const keepDraft = ({ records }, draft, isOutdated) =>
  records.transact((tx) => {
    if (!isOutdated?.()) tx.put('meta', { ...draft, id: PREFIX + draft.noteId });
  });

export const endDraft = (tx, noteId) => tx.purge('meta', PREFIX + noteId);

/** Gives up a draft and the pictures that it added. */
export async function discardDraft({ records, files }, { noteId, added }) {
  const kept = await records.transact((tx) => {
    endDraft(tx, noteId);
    return draftOf(tx.tables.meta, noteId);
  });
  // The copy on disk has any picture that came in while the user was being asked.
  await dropPictures(files, [...added, ...(kept?.added ?? [])]);
}

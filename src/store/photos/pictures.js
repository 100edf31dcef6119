import { LIMITS } from '@fieldturn/contract';
import { codedError } from '../../domain/codedError.js';

/**
 * Resizes chosen pictures, one at a time, into drafts of `{ id, uri, width, height }` while there
 * is `room`. `problem` is a coded error that says why any were left out.
 */
export async function draftPhotos({ camera, newId }, uris, room) {
  const drafts = [];
  let problem = null;
  for (const uri of uris) {
    if (drafts.length >= room)
      return { drafts, problem: codedError('photos-left-out', { limit: LIMITS.notePhotos }) };
    try {
      drafts.push({ id: newId(), ...(await camera.resize(uri)) });
    } catch (cause) {
      problem = codedError('photo-unreadable', {}, cause);
    }
  }
  return { drafts, problem };
}

export const pictureName = (draft) => `photos/${draft.id}.jpg`;

/** Copies a draft out of the cache, which the system may empty, into the document folder. */
export async function keepPicture(files, draft) {
  await files.copyIn(draft.uri, pictureName(draft)).catch((cause) => {
    throw codedError('save-failed', {}, cause);
  });
  const { length } = await files.read(pictureName(draft));
  if (length > LIMITS.photoBytes)
    throw codedError('photo-too-large', { megabytes: LIMITS.photoBytes / 2 ** 20 });
}

export const dropPictures = (files, names) =>
  Promise.allSettled(names.filter(Boolean).map(files.remove));

/** Where a saved photo can be shown from: this phone's copy, else its upload, else null. */
export async function pictureUri({ files, mediaStore }, { localUri, remoteKey }) {
  const here = localUri && (await files.uri(localUri));
  return here || (remoteKey && mediaStore ? mediaStore.get(remoteKey) : null);
}

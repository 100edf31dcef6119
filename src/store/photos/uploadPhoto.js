import { codedError } from '../../domain/codedError.js';
import { afterFailure } from '../../domain/notes/photos.js';
import { inTime } from './inTime.js';
import { discardUpload } from './removals.js';
import { setRemoteKey } from './uploadState.js';

function recordUpload(tx, upload) {
  const photo = tx.tables.photos.get(upload.id);
  // While it was on its way, the photo may have been deleted or sent by a later attempt.
  if (!photo || photo.remoteKey) discardUpload(tx, upload, Date.now());
  else setRemoteKey(tx, photo, upload.remoteKey);
}

function recordFailure(tx, id) {
  const photo = tx.tables.photos.get(id);
  // Not an edit: a newer `updatedAt` would win over a deletion made on another device.
  if (photo && !photo.remoteKey) tx.put('photos', afterFailure(photo, Date.now()));
}

async function send({ records, files, mediaStore }, { id, noteId, localUri }) {
  const uri = await files.uri(localUri);
  if (!uri) throw codedError('picture-missing');
  const remoteKey = await mediaStore.put(noteId, uri);
  try {
    await records.transact((tx) => recordUpload(tx, { id, noteId, remoteKey }));
  } catch (error) {
    // No record names this upload, so nothing else could ever remove it.
    await mediaStore.remove(remoteKey);
    throw error;
  }
}

/** Makes one attempt and records how it went. */
export const uploadPhoto = (places, photo) =>
  inTime(send(places, photo)).catch(() =>
    places.records.transact((tx) => recordFailure(tx, photo.id)),
  );

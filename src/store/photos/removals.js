import { codedError } from '../../domain/codedError.js';
import { UNTRIED } from '../../domain/notes/photos.js';
import { inTime } from './inTime.js';

// A removal is a `meta` record, since it must outlive the photo's own record and a restart.
const PREFIX = 'photos-removal-';

const pendingRemovals = ({ meta }) => meta.all().filter(({ id }) => id.startsWith(PREFIX));

/** Notes that a photo's file and upload are no longer wanted. */
export function queueRemoval(tx, { id: photoId, localUri, remoteKey }) {
  if (!localUri && !remoteKey) return;
  const id = PREFIX + encodeURIComponent(remoteKey ?? localUri);
  tx.put('meta', { id, photoId, localUri, remoteKey });
}

export function removePhoto(tx, photo) {
  tx.remove('photos', photo.id);
  queueRemoval(tx, photo);
}

async function finishRemoval({ records, files, mediaStore }, removal) {
  const photo = records.getState().photos.stored(removal.photoId);
  // Until a deletion has synced it may lose to a newer edit, which brings the photo back.
  if (photo?.deletedAt) return;
  const isUnwanted = (copy) => removal[copy] && removal[copy] !== photo?.[copy];
  if (isUnwanted('localUri')) await files.remove(removal.localUri);
  if (isUnwanted('remoteKey') && mediaStore) await inTime(mediaStore.remove(removal.remoteKey));
  await records.transact((tx) => tx.purge('meta', removal.id));
}

/** One that fails stays on record for the next sync. */
export const finishRemovals = (places) =>
  Promise.allSettled(
    pendingRemovals(places.records.getState()).map((removal) => finishRemoval(places, removal)),
  );

/** Empties the user's part of the media store, or rejects. */
export async function removeEveryUpload({ records, mediaStore }) {
  const state = records.getState();
  const uploads = [...pendingRemovals(state), ...state.photos.all()].filter(
    (each) => each.remoteKey,
  );
  for (const { id, remoteKey } of uploads) {
    await inTime(mediaStore.remove(remoteKey)).catch((cause) => {
      throw codedError('unreachable', {}, cause);
    });
    // Should the account outlive this, its photos go up again.
    await records.transact((tx) => {
      if (tx.tables.photos.get(id)) tx.save('photos', { id, ...UNTRIED, remoteKey: null });
    });
  }
}

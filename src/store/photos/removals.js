import { codedError } from '../../domain/codedError.js';
import { inTime } from './inTime.js';
import { nextVersion, setRemoteKey } from './uploadState.js';

// A removal is a `meta` record, since it must outlive the photo's own record and a restart.
const PREFIX = 'photos-removal-';

const pendingRemovals = ({ meta }) => meta.all().filter(({ id }) => id.startsWith(PREFIX));

/** Notes that a photo's file and upload are no longer wanted. */
function queueRemoval(tx, { id: photoId, localUri, remoteKey }) {
  if (!localUri && !remoteKey) return;
  const id = PREFIX + encodeURIComponent(remoteKey ?? localUri);
  tx.put('meta', { id, photoId, localUri, remoteKey });
}

export function removePhoto(tx, photo) {
  // Past the version that an upload under way will write, even when this phone's clock is behind.
  tx.put('photos', nextVersion(photo));
  tx.remove('photos', photo.id);
  queueRemoval(tx, photo);
}

/** Gives an upload that no photo names a tombstone of its own, so that a sign-out cannot lose it. */
export function discardUpload(tx, { id: photoId, noteId, remoteKey }, time) {
  removePhoto(tx, tx.save('photos', { id: `${photoId}-${time}`, noteId, remoteKey }));
}

/** Queues the removal of all that a photo's tombstone and this device's record of it name. */
export function releaseCopies(tx, { id, remoteKey }, time) {
  const mine = tx.stored('photos', id);
  queueRemoval(tx, { id, remoteKey });
  queueRemoval(tx, { id, localUri: mine?.localUri });
  if (mine?.remoteKey && mine.remoteKey !== remoteKey) discardUpload(tx, mine, time);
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
      const photo = tx.tables.photos.get(id);
      if (photo) setRemoteKey(tx, photo, null);
    });
  }
}

import pLimit from 'p-limit';
import { codedError } from '../../domain/codedError.js';
import { UNTRIED, isOnlyHere, uploadWait } from '../../domain/notes/photos.js';
import { finishRemovals, removeEveryUpload } from './removals.js';
import { uploadPhoto } from './uploadPhoto.js';

/** Keeps the media store in step with one user's photos. */
export function createPhotoUploads({ services: { mediaStore, network }, records, files }) {
  const inTurn = pLimit(1);
  let stopped = false;
  let held = false;
  let online = true;
  let timer;

  const transact = (change) =>
    records.transact((tx) => {
      if (stopped) throw codedError('closed');
      return change(tx);
    });
  const places = { records: { ...records, transact }, files, mediaStore };
  const stopWatchingNetwork = mediaStore && network.watch((connected) => (online = connected));

  // Offline, no attempt is spent. The sync that follows a reconnection starts them again.
  const mayUpload = () => mediaStore && online && !held && !stopped;

  function waitFor(photo) {
    const isReady =
      photo &&
      isOnlyHere(photo) &&
      records.getState().notes.get(photo.noteId)?.syncState === 'synced';
    return isReady ? uploadWait(photo, Date.now()) : Infinity;
  }

  function scheduleRetry() {
    clearTimeout(timer);
    const wait = records
      .getState()
      .photos.all()
      .filter((photo) => photo.retryAt)
      .reduce((soonest, photo) => Math.min(soonest, waitFor(photo)), Infinity);
    if (mayUpload() && wait < Infinity) timer = setTimeout(run, wait);
  }

  async function uploadDue() {
    for (const { id } of records.getState().photos.all().filter(isOnlyHere)) {
      const photo = records.getState().photos.get(id);
      if (mayUpload() && waitFor(photo) === 0) await uploadPhoto(places, photo);
    }
  }

  async function catchUp() {
    if (stopped) return;
    await uploadDue();
    scheduleRetry();
    await finishRemovals(places);
  }

  // What a full disk or a sign-out cuts short is still on record for the next run.
  const run = () => inTurn(catchUp).catch(() => {});

  scheduleRetry();

  return {
    afterSync() {
      held = false;
      return run();
    },

    /** Gives a note's failed photos a fresh round of attempts. */
    async retry(noteId) {
      await transact((tx) => {
        for (const photo of tx.tables.photos.row(noteId).filter(isOnlyHere))
          tx.put('photos', { ...photo, ...UNTRIED });
      });
      await run();
    },

    /** Rejects if an upload remains. Nothing is uploaded again before the next sync. */
    removeAllUploads() {
      held = true;
      return inTurn(() => mediaStore && removeEveryUpload(places));
    },

    async stop() {
      stopped = true;
      clearTimeout(timer);
      stopWatchingNetwork?.();
    },
  };
}

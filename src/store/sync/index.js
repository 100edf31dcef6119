import { SYNCED_COLLECTIONS } from '@fieldturn/contract';
import { markRefusedDirty, takeServerCopy } from './conflicts.js';
import { forgetPastDeletions } from './deletions.js';
import { releaseOrphans } from './orphans.js';
import { forgetCursors, pull } from './pull.js';
import { push } from './push.js';
import { createScheduler } from './scheduler.js';
import { dirtyIn, hasDirty } from './unsent.js';

const LAST_SYNC = 'sync-last';

export const lastSyncAt = (tables) => tables.meta.get(LAST_SYNC)?.at ?? null;

/** Keeps one user's records and the server's alike. See docs/sync.md. */
export function createSync({ records, server, photoUploads, sceneCache, now = Date.now }) {
  const link = { records, server, now };
  let scenesCached, photosSent;
  let stopped = false;
  let setAsideSeen = 0;

  // Rows that could not be read from the disk come back with a pull of everything.
  async function noteSetAside() {
    const { setAside } = records.getState();
    if (setAside > setAsideSeen) await records.transact(forgetCursors);
    setAsideSeen = setAside;
  }

  // Rows that this push leaves dirty start a sync of their own, as any edit does.
  async function sendPhotos() {
    await photoUploads.afterSync();
    if (dirtyIn(records.getState().photos).length)
      await scheduler.between(() => stopped || push(link));
  }

  async function syncOnce() {
    await noteSetAside();
    await push(link);
    await pull(link);
    await releaseOrphans(link);
    await push(link);
    // These can take minutes, so later syncs do not wait for them.
    scenesCached = Promise.allSettled([sceneCache.afterSync()]);
    photosSent = Promise.allSettled([sendPhotos()]);
    await records.transact((tx) => {
      forgetPastDeletions(tx, now);
      tx.put('meta', { id: LAST_SYNC, at: new Date(now()).toISOString() });
    });
  }

  const { runSoon, ...scheduler } = createScheduler({
    syncOnce,
    hasWork: () => hasDirty(records.getState()),
  });

  const stopWatching = records.subscribe((tables, before) => {
    if (SYNCED_COLLECTIONS.some((name) => tables[name] !== before[name])) runSoon();
  });

  return {
    ...scheduler,

    /** Waits for the uploads and removals that the last sync began, and for their records' push. */
    photosSent: async () => void (await photosSent),

    /** As `run`, and then waits for the photos and the NDVI scenes too. */
    async runWithScenes() {
      const outcome = await scheduler.run();
      await Promise.all([photosSent, scenesCached]);
      return outcome;
    },

    /** Sends the refused changes once more. */
    async retryRefused() {
      await records.transact(markRefusedDirty);
      const { failure } = await scheduler.run();
      if (failure) throw failure;
    },

    /** Gives up a refused change, `{ collection, record }`, for what the server has. */
    takeServerCopy: (change) => scheduler.between(() => takeServerCopy(link, change)),

    stop() {
      stopped = true;
      stopWatching();
      scheduler.stop();
    },
  };
}

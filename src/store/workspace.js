import { userFiles } from '../services/storage/userFiles.js';
import { createPhotoUploads } from './photos/uploads.js';
import { openRecordStore } from './recordStore.js';
import { createSceneCache } from './scenes/cache.js';
import { createSync } from './sync/index.js';

/** Everything that belongs to one signed-in user. Once closed, it accepts no record. */
export async function openWorkspace(services, user) {
  const records = await openRecordStore({ storage: services.storage, uid: user.uid });
  const files = userFiles(services.files, user.uid);
  const photoUploads = createPhotoUploads({ services, records, files });
  const sceneCache = createSceneCache({ services, records, files });
  const server = services.serverRecords(user.uid);
  const sync = createSync({ records, server, photoUploads, sceneCache });

  async function close() {
    sync.stop();
    await Promise.all([photoUploads.stop(), sceneCache.stop(), records.close()]);
  }

  async function erase() {
    await close();
    await records.erase();
    await files.erase();
  }

  return { user, records, files, photoUploads, sceneCache, sync, close, erase };
}

import { userFiles } from '../services/storage/userFiles.js';
import { openRecordStore } from './recordStore.js';

/** Everything that belongs to one signed-in user. Once closed, it accepts no record. */
export async function openWorkspace(services, user) {
  const records = await openRecordStore({ storage: services.storage, uid: user.uid });
  const files = userFiles(services.files, user.uid);

  return {
    user,
    records,
    files,
    close: records.close,
    async erase() {
      await records.erase();
      await files.erase();
    },
  };
}

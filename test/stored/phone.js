import { randomUUID } from 'node:crypto';
import { localMediaStore } from '../../dev/localMediaStore.js';
import { memoryFiles, memoryStorage } from '../support/memoryDevice.js';

/** The services of a phone in memory, which may hold a sample's `storage` and `files`. */
export function phoneServices({ storage = {}, files = {} }) {
  const contents = Object.entries(files).map(([name, text]) => [name, Buffer.from(text, 'base64')]);
  const device = {
    storage: memoryStorage(new Map(Object.entries(storage))),
    files: memoryFiles(new Map(contents)),
    network: { watch: () => () => {} },
    newId: randomUUID,
  };
  return { ...device, mediaStore: localMediaStore(device) };
}

import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('fieldturn-files', 'files');
const objectUrls = new Map();

async function write(name, bytes) {
  await set(name, bytes, store);
  objectUrls.delete(name);
}

async function remove(name) {
  await del(name, store);
  objectUrls.delete(name);
}

export const files = {
  write,
  remove,
  copyIn: async (uri, name) => write(name, new Uint8Array(await (await fetch(uri)).arrayBuffer())),
  removeCached: async (uri) => URL.revokeObjectURL(uri),
  read: async (name) => (await get(name, store)) ?? null,

  async uri(name) {
    const bytes = !objectUrls.has(name) && (await get(name, store));
    if (bytes) objectUrls.set(name, URL.createObjectURL(new Blob([bytes])));
    return objectUrls.get(name) ?? null;
  },

  async removeFolder(folder) {
    const names = await keys(store);
    await Promise.all(names.filter((name) => name.startsWith(`${folder}/`)).map(remove));
  },
};

/** AsyncStorage in memory. It writes key by key, as iOS does, and `beforeWrite` may throw. */
export function memoryStorage(rows = new Map()) {
  const storage = {
    rows,
    beforeWrite() {},
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => rows.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    async multiSet(entries) {
      for (const [key, value] of entries) {
        storage.beforeWrite(key);
        rows.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        storage.beforeWrite(key);
        rows.delete(key);
      }
    },
  };
  return storage;
}

/** The files service in memory. */
export function memoryFiles(contents = new Map()) {
  return {
    contents,
    write: async (name, bytes) => void contents.set(name, bytes),
    copyIn: async (uri, name) => void contents.set(name, contents.get(uri.replace('memory:', ''))),
    read: async (name) => contents.get(name) ?? null,
    uri: async (name) => (contents.has(name) ? `memory:${name}` : null),
    remove: async (name) => void contents.delete(name),
    async removeFolder(folder) {
      for (const name of contents.keys()) if (name.startsWith(`${folder}/`)) contents.delete(name);
    },
  };
}

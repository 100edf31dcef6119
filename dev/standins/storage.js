import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

const store = createStore('fieldturn-storage', 'rows');

/** AsyncStorage's interface on IndexedDB: its own browser build stops at about 5 MB. */
export const storage = {
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys(store),
  multiGet: async (wanted) =>
    (await getMany(wanted, store)).map((value, i) => [wanted[i], value ?? null]),
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (unwanted) => delMany(unwanted, store),
};

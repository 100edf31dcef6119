const MARKER = 'journal';
const STAGED = 'staged/';
// AsyncStorage compares each key of the reads under way with every other.
const KEYS_A_READ = 250;

/**
 * Named texts under one prefix of AsyncStorage, written all or not at all. AsyncStorage's own
 * `multiSet` is not atomic on iOS, so several texts are first staged, then made to count by
 * one marker, then copied into place. An empty text removes its name. Calls must not overlap.
 */
export async function openJournal(storage, prefix) {
  const keyOf = (name) => prefix + name;
  const staged = (name) => STAGED + name;
  const remove = (names) => names.length && storage.multiRemove(names.map(keyOf));
  const put = (entries) =>
    entries.length && storage.multiSet(entries.map(([name, text]) => [keyOf(name), text]));

  async function get(names) {
    const found = [];
    for (let i = 0; i < names.length; i += KEYS_A_READ)
      found.push(...(await storage.multiGet(names.slice(i, i + KEYS_A_READ).map(keyOf))));
    const texts = new Map(found);
    return names.map((name) => [name, texts.get(keyOf(name)) ?? '']);
  }

  async function list() {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function place(entries) {
    await put(entries.filter(([, text]) => text));
    await remove(entries.filter(([, text]) => !text).map(([name]) => name));
  }

  let unplaced = [];

  async function settle() {
    if (!unplaced.length) return;
    await place(unplaced);
    await remove([MARKER]);
    await remove(unplaced.map(([name]) => staged(name)));
    unplaced = [];
  }

  const [[, marker]] = await get([MARKER]);
  const cutOff = marker ? marker.split('\n') : [];
  unplaced = (await get(cutOff.map(staged))).map(([, text], i) => [cutOff[i], text]);

  return {
    // Reads see through the journal, so a full disk never keeps the user from their data.
    list: async () => [...new Set([...(await list()), ...unplaced.map(([name]) => name)])],

    async read(names) {
      const newer = new Map(unplaced);
      return (await get(names)).map(([name, text]) => [name, newer.get(name) ?? text]);
    },

    async write(entries) {
      await settle();
      if (entries.length <= 1) return place(entries);
      await place(entries.map(([name, text]) => [staged(name), text]));
      await put([[MARKER, entries.map(([name]) => name).join('\n')]]);
      unplaced = entries;
      // The write already counts. If copying fails, the next write tries again and reports it.
      await settle().catch(() => {});
    },

    erase: async () => remove(await list()),
  };
}

import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';

// Some iOS releases refuse values over 2,048 bytes, and a character takes up to four.
const PIECE = /[\s\S]{1,500}/gu;

/**
 * The secure store as the storage that Firebase Auth expects. A value is split into pieces on
 * one of two sides, and a last write points to that side, so an interrupted save keeps the old token.
 */
export function securePersistence(secureStore) {
  // Firebase's keys hold colons and brackets, which the secure store refuses.
  const headOf = (key) => `auth.${toHex(utf8fromString(key))}`;
  const pieceKeys = (key, { side, count }) =>
    Array.from({ length: count }, (_, i) => `${headOf(key)}.${side}.${i}`);
  const readHead = async (key) => JSON.parse(await secureStore.get(headOf(key)));
  const removePieces = (key, head) =>
    head && Promise.all(pieceKeys(key, head).map((each) => secureStore.remove(each)));

  return {
    async getItem(key) {
      const head = await readHead(key);
      if (!head) return null;
      return (await Promise.all(pieceKeys(key, head).map((each) => secureStore.get(each)))).join(
        '',
      );
    },

    async setItem(key, value) {
      const old = await readHead(key);
      const pieces = value.match(PIECE) ?? [];
      const head = { side: old?.side === 'a' ? 'b' : 'a', count: pieces.length };
      await Promise.all(pieceKeys(key, head).map((each, i) => secureStore.set(each, pieces[i])));
      await secureStore.set(headOf(key), JSON.stringify(head));
      await removePieces(key, old);
    },

    async removeItem(key) {
      const old = await readHead(key);
      await secureStore.remove(headOf(key));
      await removePieces(key, old);
    },
  };
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { securePersistence } from '../../../src/services/firebase/securePersistence.js';

const KEY = 'firebase:authUser:key:[DEFAULT]';

/** A secure store with the limits of the real one. */
function strictStore() {
  const values = new Map();
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    remove: async (key) => values.delete(key),
    async set(key, value) {
      assert.match(key, /^[\w.-]+$/);
      assert.ok(Buffer.byteLength(value) <= 2048 && value.isWellFormed());
      values.set(key, value);
    },
  };
}

test('any token comes back from the secure store, and leaves nothing when removed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ unit: 'binary', maxLength: 3000, size: 'max' })),
      async (tokens) => {
        const store = strictStore();
        const persistence = securePersistence(store);
        for (const token of tokens) {
          await persistence.setItem(KEY, token);
          assert.equal(await persistence.getItem(KEY), token);
        }
        await persistence.removeItem(KEY);
        assert.equal(await persistence.getItem(KEY), null);
        assert.equal(store.values.size, 0);
      },
    ),
    { seed: 1, numRuns: 15 },
  ));

test('a save that is cut off keeps the earlier token', async () => {
  const store = strictStore();
  await securePersistence(store).setItem(KEY, 'a'.repeat(2000));
  let writes = 0;
  const failing = {
    ...store,
    set: async (key, value) => (assert.ok(writes++ < 2), store.set(key, value)),
  };
  await assert.rejects(securePersistence(failing).setItem(KEY, 'b'.repeat(2000)));
  assert.equal(await securePersistence(store).getItem(KEY), 'a'.repeat(2000));
});

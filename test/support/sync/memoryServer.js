import { isDeepStrictEqual } from 'node:util';
import {
  DELETED_WITH_FIELD,
  PULLED_COLLECTIONS,
  deletedWithParent,
  fromDocument,
  toDocument,
  wentWithParent,
} from '@fieldturn/contract';
import { codedError } from '../../../src/domain/codedError.js';

const placeOf = (document) => ({ micros: document.syncedAt, id: document.id });
// A place with no id lies after every record of its time.
const compare = (a, b) => a.micros - b.micros || (b.id && a.id > b.id ? 1 : -1);

function mayReplace(collection, old, sent) {
  if (collection === 'messages') return false;
  if (sent.updatedAt !== old.updatedAt) return sent.updatedAt > old.updatedAt;
  if (collection !== 'notes')
    return old.deletedAt ? wentWithParent(old) && !sent.deletedAt : wentWithParent(sent);
  const { syncedAt, ...before } = old;
  return (
    [sent.fieldId, old.fieldId].includes(null) &&
    isDeepStrictEqual(sent, { ...before, fieldId: sent.fieldId })
  );
}

/**
 * A stand-in for `services.serverRecords(uid)`, with the rules that order writes and the trigger
 * for deleted fields. test/emulator/sync.test.js runs the same simulation on the real ones.
 */
export function memoryServer(now = Date.now) {
  const folders = Object.fromEntries(PULLED_COLLECTIONS.map((name) => [name, new Map()]));
  const untriggered = new Set();
  let lastStamp = 0;

  const server = {
    refuses: () => false,
    stamp: () => (lastStamp = Math.max(lastStamp + 1, now() * 1000)),

    /** A write by the server itself. */
    put: (collection, document, syncedAt = server.stamp()) =>
      void folders[collection].set(document.id, { ...document, syncedAt }),

    /** An earlier `stamp` makes it a commit that came into sight late. */
    async write(collection, records, stamp = server.stamp()) {
      const documents = records.map((record) => toDocument(collection, record));
      for (const sent of documents) {
        const old = folders[collection].get(sent.id);
        if (server.refuses(sent) || (old && !mayReplace(collection, old, sent)))
          throw codedError('refused');
      }
      for (const sent of documents) {
        server.put(collection, sent, stamp);
        if (collection === 'fields' && sent.deletedAt) untriggered.add(sent.id);
      }
    },

    read: async (collection, ids) =>
      ids
        .flatMap((id) => folders[collection].get(id) ?? [])
        .map((each) => fromDocument(collection, each)),

    async changesAfter(collection, place, size) {
      const page = [...folders[collection].values()]
        .filter((each) => !place || compare(placeOf(each), place) > 0)
        .sort((a, b) => compare(placeOf(a), placeOf(b)))
        .slice(0, size);
      return {
        records: page.flatMap((each) => fromDocument(collection, each) ?? []),
        end: page.length ? placeOf(page.at(-1)) : undefined,
        hasMore: page.length === size,
      };
    },

    async recountFields() {},

    finishTriggers() {
      for (const fieldId of untriggered) {
        const { deletedAt } = folders.fields.get(fieldId);
        const ofField = (name) =>
          [...folders[name].values()].filter((each) => deletedAt && each.fieldId === fieldId);
        for (const note of ofField('notes')) server.put('notes', { ...note, fieldId: null });
        for (const name of DELETED_WITH_FIELD)
          for (const each of ofField(name))
            server.put(name, toDocument(name, deletedWithParent(each, deletedAt)));
      }
      untriggered.clear();
    },
  };
  return server;
}

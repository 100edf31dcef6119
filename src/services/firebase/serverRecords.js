import { fromDocument, toDocument } from '@fieldturn/contract';
import {
  Timestamp,
  collection,
  doc,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import { codedError } from '../../domain/codedError.js';

const TIMEOUT_MS = 60000;
const IDS_PER_QUERY = 30;

const READ_FAILURES = { 'permission-denied': 'no-access' };
// Lite names every HTTP 400, such as a document that is too large, "failed-precondition".
const WRITE_FAILURES = {
  'permission-denied': 'refused',
  'failed-precondition': 'refused',
  'invalid-argument': 'refused',
};

// Lite sets no deadline, and one request that hangs would hold up every later sync.
function ask(request, failures) {
  const answer = request().catch((cause) => {
    throw codedError(failures[cause.code] ?? 'unreachable', {}, cause);
  });
  return pTimeout(answer, { milliseconds: TIMEOUT_MS, message: codedError('timeout') });
}

const toMicros = ({ seconds, nanoseconds }) => seconds * 1e6 + Math.floor(nanoseconds / 1e3);
const fromMicros = (micros) => new Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1e3);

/** One user's records in Firestore. A place in a collection is `{ micros, id }`, by server time. */
export function serverRecords(firestore, uid) {
  const folder = (name) => collection(firestore, 'users', uid, name);

  async function find(name, ...constraints) {
    const { docs } = await ask(() => getDocs(query(folder(name), ...constraints)), READ_FAILURES);
    const records = docs.flatMap(
      (each) => fromDocument(name, { ...each.data(), id: each.id }) ?? [],
    );
    return { docs, records };
  }

  return {
    /** Writes all or none. It is `refused` if any one breaks a rule or is not the newest. */
    write: (name, records) =>
      ask(async () => {
        const batch = writeBatch(firestore);
        for (const record of records)
          batch.set(doc(folder(name), record.id), {
            ...toDocument(name, record),
            syncedAt: serverTimestamp(),
          });
        await batch.commit();
      }, WRITE_FAILURES),

    /** The server's copies, tombstones included, of those ids that it has. */
    async read(name, ids) {
      const copies = [];
      for (let i = 0; i < ids.length; i += IDS_PER_QUERY) {
        const some = where(documentId(), 'in', ids.slice(i, i + IDS_PER_QUERY));
        copies.push(...(await find(name, some)).records);
      }
      return copies;
    },

    /** Up to `size` records written after a place, and the place of the last. */
    async changesAfter(name, place, size) {
      const after = place && [fromMicros(place.micros), ...(place.id ? [place.id] : [])];
      const { docs, records } = await find(
        name,
        orderBy('syncedAt'),
        orderBy(documentId()),
        ...(after ? [startAfter(...after)] : []),
        limit(size),
      );
      const last = docs.at(-1);
      return {
        records,
        end: last && { micros: toMicros(last.get('syncedAt')), id: last.id },
        hasMore: docs.length === size,
      };
    },
  };
}

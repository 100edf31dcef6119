import { PULLED_COLLECTIONS } from '@fieldturn/contract';
import { allEnded } from './allEnded.js';
import { isSame, mergeCopies } from './copies.js';
import { NEW_CURSOR, advance, canSettle, startOf } from './cursor.js';

const PAGE_RECORDS = 500;
// A boundary can be a hundred times the size of another record.
const PAGE_FIELDS = 100;

const cursorId = (collection) => `sync-cursor-${collection}`;

async function pullCollection({ records, server, now }, collection, pageSize) {
  const id = cursorId(collection);
  let cursor = records.getState().meta.get(id) ?? { ...NEW_CURSOR, id };
  const startedAt = now();
  const settling = canSettle(cursor, startedAt) && cursor.reached;
  let page = { end: startOf(cursor, startedAt), hasMore: true };

  while (page.hasMore) {
    page = await server.changesAfter(collection, page.end, pageSize);
    const next = advance(cursor, page, { now: now(), settling });
    // A page is stored with its cursor, so a pull that is cut off goes on from there.
    await records.transact((tx) => {
      mergeCopies(tx, collection, page.records, now);
      if (!isSame(next, cursor)) tx.put('meta', next);
    });
    cursor = next;
  }
}

/** Fetches what changed on the server, fields before what refers to them. */
export async function pull(link) {
  await pullCollection(link, 'fields', PAGE_FIELDS);
  const others = PULLED_COLLECTIONS.filter((name) => name !== 'fields');
  await allEnded(others.map((name) => pullCollection(link, name, PAGE_RECORDS)));
}

/** Makes the next pull fetch everything. */
export function forgetCursors(tx) {
  for (const collection of PULLED_COLLECTIONS) tx.purge('meta', cursorId(collection));
}

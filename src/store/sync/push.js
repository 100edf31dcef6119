import { SYNCED_COLLECTIONS, toDocument } from '@fieldturn/contract';
import { allEnded } from './allEnded.js';
import { isSame, isUsable, takeCopy } from './copies.js';
import { dirtyIn } from './unsent.js';

const BATCH_RECORDS = 500;
// A batch goes as commits side by side, so that the server checks them at the same time.
const COMMITS_AT_ONCE = 4;
// The rules judge a whole batch by one count, so this bounds an overshoot of the field limit.
const BATCH_FIELDS = 50;
// Far below Firestore's 10 MiB, so that a batch gets through on a weak signal.
const BATCH_CHARACTERS = 400000;

function* batchesOf(rows, size) {
  let batch = [];
  let characters = 0;
  for (const row of rows) {
    batch.push(row);
    characters += JSON.stringify(row).length;
    if (batch.length < size && characters < BATCH_CHARACTERS) continue;
    yield batch;
    [batch, characters] = [[], 0];
  }
  if (batch.length) yield batch;
}

async function pushCollection({ records, server, now }, collection) {
  const isCounted = collection === 'fields';
  const batchSize = isCounted ? BATCH_FIELDS : BATCH_RECORDS;
  const commitSize = Math.ceil(batchSize / COMMITS_AT_ONCE);
  let countMayTrail = isCounted;

  // A row that was edited while its push was under way is passed over, and so stays dirty.
  const settle = (rows, change) =>
    records.transact((tx) => {
      for (const sent of rows) {
        const mine = tx.stored(collection, sent.id);
        const unchanged =
          mine === sent ||
          (mine && isSame(toDocument(collection, mine), toDocument(collection, sent)));
        if (unchanged) change(tx, mine);
      }
    });

  async function tryWrite(rows) {
    try {
      await server.write(collection, rows);
    } catch (error) {
      if (error.code === 'refused') return false;
      throw error;
    }
    countMayTrail = isCounted;
    await settle(rows, (tx, mine) => takeCopy(tx, collection, mine, now));
    return true;
  }

  /** Takes the server's copy of each row that it has at least as new. Gives the other rows. */
  async function yieldToNewer(rows) {
    const ids = rows.map((row) => row.id);
    const found = (await server.read(collection, ids)).filter((copy) => isUsable(collection, copy));
    const copies = new Map(found.map((copy) => [copy.id, copy]));
    const hasLost = (row) => copies.get(row.id)?.updatedAt >= row.updatedAt;
    await settle(rows.filter(hasLost), (tx, { id }) =>
      takeCopy(tx, collection, copies.get(id), now),
    );
    return rows.filter((row) => !hasLost(row));
  }

  // The server's count of fields, which gates new ones, trails their writes by a moment.
  // If it cannot be brought up to date, the other rows must still go on.
  async function catchUpCount() {
    countMayTrail = false;
    await server.recountFields().catch(() => {});
  }

  // The rules refuse a whole commit without saying for which row, or whether it merely lost.
  async function send(rows) {
    if (!rows.length || (await tryWrite(rows))) return;
    const rest = await yieldToNewer(rows);
    if (rest.length < rows.length) return send(rest);
    if (countMayTrail) return catchUpCount().then(() => send(rows));
    if (rows.length === 1)
      return settle(rows, (tx, mine) => tx.put(collection, { ...mine, syncState: 'conflict' }));
    const half = Math.ceil(rows.length / 2);
    await send(rows.slice(0, half));
    await send(rows.slice(half));
  }

  async function sendDirty(size) {
    const dirty = dirtyIn(records.getState()[collection]);
    // Deletions go first, as they make room under the field limit.
    const batches = [
      dirty.filter((row) => row.deletedAt),
      dirty.filter((row) => !row.deletedAt),
    ].flatMap((rows) => [...batchesOf(rows, size)]);
    for (const batch of batches) {
      if (countMayTrail && batch !== batches[0]) await catchUpCount();
      try {
        await allEnded([...batchesOf(batch, commitSize)].map(send));
      } catch (error) {
        if (error.code !== 'timeout' || batch.length === 1) throw error;
        // On a slow uplink the same batch would time out for ever. These go one commit at a time.
        return sendDirty(Math.ceil(batch.length / COMMITS_AT_ONCE));
      }
    }
  }

  await sendDirty(batchSize);
}

/** Sends every dirty row. Each ends as synced, replaced by a newer copy, or in conflict. */
export async function push(link) {
  for (const collection of SYNCED_COLLECTIONS) await pushCollection(link, collection);
}

// A synced deletion is purged, so a record saved again under its id has no version to be later
// than. If the deletion's time is ahead of this phone's clock, that save would lose to it.
// Such a deletion's time is therefore kept in `meta`, until the clock has passed it.
const PREFIX = 'sync-deleted-';

export function takeDeletion(tx, collection, { id, updatedAt }, now) {
  const memoId = `${PREFIX}${collection}-${id}`;
  const time = Date.parse(updatedAt);
  const mine = tx.stored(collection, id);
  const isKnown = tx.stored('meta', memoId)?.time === time;

  if (isKnown && mine?.syncState === 'dirty') {
    tx.put(collection, { ...mine, updatedAt: new Date(time + 1).toISOString() });
    return;
  }
  tx.purge(collection, id);
  if (!isKnown && time >= now()) tx.put('meta', { id: memoId, collection, recordId: id, time });
}

export function forgetPastDeletions(tx, now) {
  for (const { id, collection, recordId, time } of tx.tables.meta.all())
    if (
      id.startsWith(PREFIX) &&
      time < now() &&
      tx.stored(collection, recordId)?.syncState !== 'dirty'
    )
      tx.purge('meta', id);
}

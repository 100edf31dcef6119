import { queueRemoval, removePhoto } from './removals.js';

/**
 * Queues removals for the notes and photos that sync drops because another device deleted them.
 * Only a record that is seen to go counts. One that is merely absent may not have been pulled
 * yet, or was set aside as unreadable, and its picture may have no other copy.
 */
export function watchRemoteDeletions(records) {
  const liveIn = (state) => ({ notes: state.notes.all(), photos: state.photos.all() });
  let before = liveIn(records.getState());
  const gone = { notes: new Set(), photos: new Set() };

  async function flush() {
    const notes = [...gone.notes];
    const photos = [...gone.photos];
    if (!notes.length && !photos.length) return;
    await records.transact((tx) => {
      for (const photo of photos) queueRemoval(tx, photo);
      for (const { id } of notes.filter((note) => !tx.tables.notes.get(note.id)))
        for (const photo of tx.tables.photos.row(id)) removePhoto(tx, photo);
    });
    for (const note of notes) gone.notes.delete(note);
    for (const photo of photos) gone.photos.delete(photo);
  }

  const stop = records.subscribe((state) => {
    const now = liveIn(state);
    const dropped = Object.keys(now)
      .filter((name) => now[name] !== before[name])
      .flatMap((name) =>
        before[name].filter(({ id }) => !state[name].stored(id)).map((record) => [name, record]),
      );
    before = now;
    for (const [name, record] of dropped) gone[name].add(record);
    // What cannot be written now stays in `gone` for the next flush.
    if (dropped.length) flush().catch(() => {});
  });

  return { flush, stop };
}

// Firestore stamps a write when it arrives, not when it commits, so a write can come into sight
// behind one that was already pulled. A cursor therefore has two places: `reached`, the newest
// record pulled, and `settled`, before which nothing can still appear. What lies between is read
// again: on each pull while it is little, and otherwise once, when no commit can still be open.

/** Longer than Firestore lets a commit stay open, which is 270 seconds. */
export const SETTLE_MS = 5 * 60000;
const FEW_RECORDS = 10;

export const NEW_CURSOR = { settled: null, reached: null, unsettled: 0, movedAt: 0 };

const isAfter = (a, b) => !b || a.micros > b.micros || (a.micros === b.micros && a.id > b.id);

// The distance counts either way, so a clock that was set back does not put this off.
export const canSettle = (cursor, now) =>
  cursor.unsettled > 0 && Math.abs(now - cursor.movedAt) >= SETTLE_MS;

export const startOf = (cursor, now) =>
  cursor.unsettled <= FEW_RECORDS || canSettle(cursor, now) ? cursor.settled : cursor.reached;

/** The cursor after a page. `settling` is the place up to which this pull is the last needed. */
export function advance(cursor, { records, end, hasMore }, { now, settling }) {
  const next = { ...cursor };
  if (end && isAfter(end, cursor.reached)) {
    const longAgo = { micros: end.micros - SETTLE_MS * 1000 };
    if (!cursor.unsettled && isAfter(longAgo, cursor.settled)) next.settled = longAgo;
    next.reached = end;
    next.unsettled += Math.max(records.length, 1);
    next.movedAt = now;
  }
  if (settling && !hasMore) {
    next.settled = settling;
    if (!isAfter(next.reached, settling)) next.unsettled = 0;
  }
  return next;
}

// A field's list says when it is next due (`dueOn`), how far back to look then (`from`), where an
// unfinished pass goes on (`resumeAt`), and the oldest date that this pass missed (`missedFrom`).
import { isUsableScene, withScenes } from '@fieldturn/contract';
import dayjs from 'dayjs';

const FIRST_PASS_DAYS = 365;
const KEPT_DAYS = 730;
// A catalogue lists an image some days after it was taken.
const LATE_ARRIVAL_DAYS = 7;
// Sentinel-2 passes every few days, so this many daily runs can fail before a field falls behind.
const GRACE_DAYS = 3;

export const utcToday = () => new Date().toISOString().slice(0, 10);

const addDays = (date, days) => dayjs(date).add(days, 'day').format('YYYY-MM-DD');
const inOrder = (...dates) => dates.filter(Boolean).sort();

const idle = { resumeAt: null, missedFrom: null };
export const dueNow = { ...idle, dueOn: '', from: null };
export const dueTomorrow = (today) => ({ ...idle, dueOn: addDays(today, 1) });

export const datesToCheck = (list, today) => ({
  from: inOrder(list.from, addDays(today, -FIRST_PASS_DAYS)).at(-1),
  to: list.resumeAt ?? today,
});

/** Whether a list lacks nothing but its last few daily top-ups. */
export const isUpToDate = (list, today) =>
  datesToCheck(list, today).from >= addDays(today, -LATE_ARRIVAL_DAYS - GRACE_DAYS);

/** Where a list stands after a run that stopped before `stoppedAt`, or else went to the end. */
export function progressAfter(list, { today, stoppedAt, missedDates }) {
  const { from, to } = datesToCheck(list, today);
  const [missedFrom = null] = inOrder(list.missedFrom, ...missedDates);
  if (stoppedAt >= from) return { dueOn: today, resumeAt: inOrder(stoppedAt, to)[0], missedFrom };
  const [nextFrom] = inOrder(missedFrom, addDays(today, -LATE_ARRIVAL_DAYS));
  return { ...dueTomorrow(today), from: nextFrom };
}

/** Adds scenes to a list, newest first, and sets apart those that are too old to keep. */
export function mergeScenes(stored, added, today) {
  const all = withScenes(stored, added);
  const oldest = addDays(today, -KEPT_DAYS);
  const kept = all.filter((scene) => scene.date >= oldest);
  const usable = kept.find(isUsableScene);
  return {
    kept,
    expired: all.slice(kept.length),
    latest: usable ? { date: usable.date, meanNdvi: usable.meanNdvi } : null,
  };
}

/** Only what is newer than the device's revision. The device keeps its own dates from `keepFrom`. */
export function changesSince(list, revision) {
  const all = JSON.parse(list.scenes);
  const isKnown = revision > list.startedAt;
  return {
    scenes: all.flatMap(({ savedAt, ...scene }) => (isKnown && savedAt <= revision ? [] : scene)),
    keepFrom: (isKnown && all.at(-1)?.date) || null,
  };
}

// An account has one task at a time: the one whose `turn` its job document names. The 500 triggers
// of an import therefore share a task, and no account takes more than one place in a queue.
import { randomUUID } from 'node:crypto';
import { LIMITS, REGION } from '@fieldturn/contract';
import { getFunctions } from 'firebase-admin/functions';
import { accountRef, db } from '../../shared/firebase.js';
import { isActive, jobOf, listsOf } from './refs.js';
import { saveResults } from './saveResults.js';
import { dueTomorrow, isUpToDate, utcToday } from './sceneList.js';
import { isImagerySetUp } from './settings.js';

export const TASK_SECONDS = 900;
export const TASK_ATTEMPTS = 4;
const DAILY_SECONDS = 2 * 3600;

export const FIRST_QUEUE = { name: 'prepareScenes', maxScenes: 1000 };
export const BACKLOG_QUEUE = { name: 'continueScenes', maxScenes: 10000 };

const isTaken = (job) => job.get('takenUntil') > Date.now();
const taken = (turn) => ({ turn, takenUntil: Date.now() + TASK_SECONDS * 1000 });
const secondsUsed = (job) => (job.get('day') === utcToday() ? job.get('seconds') : 0);
const charged = (job, seconds) => ({ day: utcToday(), seconds: secondsUsed(job) + seconds });
const dueLists = (uid) => listsOf(uid).where('dueOn', '<=', utcToday());
const firstDue = async (uid) => (await dueLists(uid).select('dueOn').limit(1).get()).docs[0];

/** Stores what `change(job)` gives, and then gives the job as it was. A deleted account has none. */
const changeJob = (uid, change) =>
  db.runTransaction(async (tx) => {
    const [account, job] = await tx.getAll(accountRef(uid), jobOf(uid));
    const changes = isActive(account) && change(job);
    if (changes) tx.set(job.ref, { userId: uid, ...changes }, { merge: true });
    return changes && job;
  });

const endTurn = (uid, turn) =>
  changeJob(uid, (job) => job.get('turn') === turn && { takenUntil: 0 });

const enqueue = (queue, uid, turn = randomUUID()) =>
  getFunctions()
    .taskQueue(`locations/${REGION}/functions/${queue.name}`)
    // The short delay lets the other fields of an import join in.
    .enqueue({ uid, turn }, { scheduleDelaySeconds: 2, dispatchDeadlineSeconds: TASK_SECONDS });

/** The daily run. Its task takes the turn only once it starts, since it may wait for hours. */
export async function enqueueIfDue(uid) {
  if (await firstDue(uid)) await enqueue(BACKLOG_QUEUE, uid);
}

/** Makes sure that a task will look at the account's due fields. */
export async function wake(uid, queue = FIRST_QUEUE) {
  if (!isImagerySetUp() || isTaken(await jobOf(uid).get())) return;
  const turn = randomUUID();
  if (!(await changeJob(uid, (job) => !isTaken(job) && taken(turn)))) return;
  await enqueue(queue, uid, turn).catch(async (error) => {
    await endTurn(uid, turn);
    throw error;
  });
}

async function workOrGiveUp(uid, { maxScenes, mustGiveUp }) {
  const today = utcToday();
  const lists = (await dueLists(uid).limit(LIMITS.fields).get()).docs.map((list) => list.data());
  if (!lists.length) return;
  const putOff = (list) => ({
    list,
    progress: dueTomorrow(today),
    ...(!isUpToDate(list, today) && { status: 'failed' }),
  });
  if (mustGiveUp) return saveResults(uid, lists.map(putOff));
  // Loaded here so that the other functions start without the raster libraries.
  const { runSlice } = await import('./slice.js');
  await runSlice(uid, lists, { today, maxScenes });
}

/** Does one slice of an account's work, and queues the rest behind other accounts' work. */
export async function runTask({ maxScenes }, { data: { uid, turn }, retryCount }) {
  const startedAt = Date.now();
  // Time is paid for in advance and refunded, so that a task that crashes counts too.
  const before = await changeJob(
    uid,
    (job) =>
      (job.get('turn') === turn || !isTaken(job)) && {
        ...taken(turn),
        ...charged(job, TASK_SECONDS),
      },
  );
  if (!before) return;

  const mustGiveUp = retryCount >= TASK_ATTEMPTS - 1 || secondsUsed(before) >= DAILY_SECONDS;
  await workOrGiveUp(uid, { maxScenes, mustGiveUp }).finally(() =>
    changeJob(uid, (job) => charged(job, (Date.now() - startedAt) / 1000 - TASK_SECONDS)),
  );

  // The turn ends first: a field saved from now on either wakes a task itself or is seen below.
  await endTurn(uid, turn);
  const next = await firstDue(uid);
  if (next) await wake(uid, next.get('dueOn') ? BACKLOG_QUEUE : FIRST_QUEUE);
}

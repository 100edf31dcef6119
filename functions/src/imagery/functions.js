import { SCENE_BATCH } from '@fieldturn/contract';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { onTaskDispatched } from 'firebase-functions/v2/tasks';
import pLimit from 'p-limit';
import { array, object, string } from 'yup';
import { activeUid } from '../shared/caller.js';
import { auth, db } from '../shared/firebase.js';
import { spend } from '../shared/rateLimit.js';
import { checked, refusal } from '../shared/refusal.js';
import { followField, removeOutdatedScenes, shapeOf } from './store/followField.js';
import {
  BACKLOG_QUEUE,
  FIRST_QUEUE,
  TASK_ATTEMPTS,
  TASK_SECONDS,
  enqueueIfDue,
  runTask,
  wake,
} from './store/job.js';
import { readLists, readTiles } from './store/readScenes.js';
import { listsOf, tilesOf } from './store/refs.js';
import { saveResults } from './store/saveResults.js';
import { dueNow } from './store/sceneList.js';
import { isImagerySetUp } from './store/settings.js';

const RETRIES = { name: 'scene-retries', limit: 60, minutes: 60 };
// A full farm's six months, several times over. A look-up costs reads even when it finds nothing.
const LOOKUPS = { name: 'scene-lookups', limit: 250000, minutes: 24 * 60 };
const BYTES_SENT = { name: 'scene-bytes', limit: 2 * 2 ** 30, minutes: 24 * 60 };

const fieldIdSchema = string()
  .required()
  .matches(/^[\w-]{1,64}$/);
const batchOf = (schema, limit) => array(schema).required().min(1).max(limit);
const listsSchema = object({
  fieldIds: batchOf(fieldIdSchema, SCENE_BATCH.fields),
  revisions: array(string().nullable()).max(SCENE_BATCH.fields),
});
const scenesSchema = batchOf(
  object({
    fieldId: fieldIdSchema,
    date: string()
      .required()
      .matches(/^\d{4}-\d\d-\d\d$/),
  }),
  SCENE_BATCH.tiles,
);

export const followFieldImagery = onDocumentWritten(
  { document: 'users/{uid}/fields/{fieldId}', retry: true },
  async ({ data, params: { uid, fieldId } }) => {
    const [before, after] = [data.before, data.after].map((field) => shapeOf(field).boundaryKey);
    if (before === after) return;
    await followField(uid, fieldId);
    if (after) await wake(uid);
    if (before) await removeOutdatedScenes(uid, fieldId);
  },
);

const worker = (queue, maxConcurrentDispatches) =>
  onTaskDispatched(
    {
      memory: '2GiB',
      cpu: 2,
      concurrency: 1,
      timeoutSeconds: TASK_SECONDS,
      retryConfig: { maxAttempts: TASK_ATTEMPTS, minBackoffSeconds: 120 },
      rateLimits: { maxConcurrentDispatches },
    },
    (request) => runTask(queue, request),
  );

// Two queues, so that a new field's first scenes never wait behind other farms' past year.
export const prepareScenes = worker(FIRST_QUEUE, 10);
export const continueScenes = worker(BACKLOG_QUEUE, 5);

export const addNewScenes = onSchedule(
  { schedule: 'every day 02:00', timeZone: 'Etc/UTC', timeoutSeconds: 1800, retryCount: 3 },
  async () => {
    if (!isImagerySetUp()) return;
    const accounts = await db.collection('users').where('status', '==', 'active').select().get();
    const inTurn = pLimit(20);
    await Promise.all(accounts.docs.map(({ id }) => inTurn(enqueueIfDue, id)));
  },
);

export const retryScenes = onCall(async (request) => {
  const uid = await activeUid(request);
  const fieldId = checked(fieldIdSchema, request.data?.fieldId);
  if (!isImagerySetUp()) throw refusal('failed-precondition', 'not-set-up');
  await spend(RETRIES, uid);
  await followField(uid, fieldId);
  const list = (await listsOf(uid).doc(fieldId).get()).data();
  if (!list) return;
  await saveResults(uid, [{ list, progress: dueNow, status: 'preparing' }]);
  await wake(uid);
});

export const listScenes = onCall(async (request) => {
  const uid = await activeUid(request);
  return { fields: await readLists(uid, checked(listsSchema, request.data)) };
});

export const getSceneTiles = onCall({ memory: '1GiB', concurrency: 20 }, async (request) => {
  const uid = await activeUid(request);
  const scenes = checked(scenesSchema, request.data?.scenes);
  await spend(LOOKUPS, uid, scenes.length);
  const tiles = await readTiles(uid, scenes);
  await spend(BYTES_SENT, uid, JSON.stringify(tiles).length);
  return { tiles };
});

/** Serves a scene's `tileUrl`, which is relative to the functions' address, to its owner. */
export const sceneTile = onRequest({ cors: true }, async (request, response) => {
  const uid = await auth
    .verifyIdToken(request.get('authorization')?.replace(/^Bearer /, '') ?? '')
    .then((token) => activeUid({ auth: token }))
    .catch(() => null);
  if (!uid) return void response.sendStatus(401);
  const id = request.path.match(/\/([\da-f-]{36})\.png$/)?.[1];
  try {
    await spend(LOOKUPS, uid);
    const png = id && (await tilesOf(uid).doc(id).get()).get('png');
    if (!png) return void response.sendStatus(404);
    await spend(BYTES_SENT, uid, png.length);
    response.type('png').set('Cache-Control', 'private, no-cache').send(png);
  } catch (error) {
    if (error.code !== 'resource-exhausted') throw error;
    response.sendStatus(429);
  }
});

// The imagery functions run in this process, on a Firestore project that the emulated functions
// do not watch. A test therefore decides when each trigger and task runs, and what day it is.
import { randomUUID } from 'node:crypto';
import { after, beforeEach, mock } from 'node:test';
import express from 'express';
import { HOST } from '../../../dev/addresses.js';
import { TEST_PORTS } from '../../../dev/stack/paths.js';
import { catalogueOf } from './catalogue.js';
import { serve } from './serve.js';

/** The catalogue's `items`, the ranges read from them, and the tasks that wait in the queues. */
export const outside = { items: [], reads: [], tasks: [] };

const server = await serve(
  express.json(),
  express
    .Router()
    .post('/projects/:project/locations/:region/queues/:queue/tasks', (request, response) => {
      const { data } = JSON.parse(atob(request.body.task.httpRequest.body));
      outside.tasks.push({ queue: request.params.queue, data, retryCount: 0 });
      response.json({});
    }),
  (...exchange) => outside.meddle(...exchange),
  catalogueOf(outside.items, outside.reads),
);
const { host } = new URL(server.url);

Object.assign(process.env, {
  GCLOUD_PROJECT: `demo-imagery-${randomUUID().slice(0, 8)}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${TEST_PORTS.firestore}`,
  CLOUD_TASKS_EMULATOR_HOST: host,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: host,
  STAC_COLLECTION: 'sentinel-2-l2a',
});

const { accountRef } = await import('../../../functions/src/shared/firebase.js');
export const functions = await import('../../../functions/src/imagery/functions.js');

export function setToday(date) {
  mock.timers.reset();
  mock.timers.enable({ apis: ['Date'], now: Date.parse(`${date}T12:00:00Z`) });
}

const accounts = [];

beforeEach(async () => {
  for (const account of accounts.splice(0)) await account.delete();
  for (const list of [outside.items, outside.reads, outside.tasks]) list.length = 0;
  outside.meddle = (_request, _response, next) => next();
  process.env.STAC_URL = server.url;
  setToday('2021-07-01');
});
after(server.close);

/** Runs the next task. One that fails goes back into the queue, as Cloud Tasks would put it. */
export async function runNextTask() {
  const task = outside.tasks.shift();
  await functions[task.queue].run(task).catch((error) => {
    if (!error.isAxiosError) throw error;
    outside.tasks.push({ ...task, retryCount: task.retryCount + 1 });
  });
}

export async function runTasks() {
  while (outside.tasks.length) await runNextTask();
}

export async function runDaily(date) {
  setToday(date);
  await functions.addNewScenes.run();
  await runTasks();
}

export async function newAccount() {
  const uid = randomUUID();
  const ref = accountRef(uid);
  accounts.push(ref);
  await ref.set({ status: 'active' });
  const all = async (name) => (await ref.collection(name).get()).docs.map((each) => each.data());

  /** Writes a field as a device would, and runs its trigger. */
  async function save({ id, boundary, ...others }) {
    const field = ref.collection('fields').doc(id);
    const before = await field.get();
    await field.set({ ...others, ...(boundary && { boundary: JSON.stringify(boundary) }) });
    const data = { before, after: await field.get() };
    await functions.followFieldImagery.run({ data, params: { uid, fieldId: id } });
  }

  return {
    ref,
    all,
    save,
    retry: (fieldId) => functions.retryScenes.run({ auth: { uid }, data: { fieldId } }),
    status: async () => (await all('imagery'))[0].status,
    dates: async () => (await all('scenes')).map((scene) => scene.date).sort(),
  };
}

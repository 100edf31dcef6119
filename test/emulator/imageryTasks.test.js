import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  functions,
  newAccount,
  outside,
  runDaily,
  runNextTask,
  runTasks,
  setToday,
} from '../support/imagery/backend.js';
import { FIELD, GRID, fieldOn, makeItem, rectangle } from '../support/imagery/catalogue.js';

const { FIRST_QUEUE } = await import('../../functions/src/imagery/store/job.js');

const WEST_STRIP = fieldOn(GRID, [rectangle(2, 10, 8, 50)]);

// NDVI is 0.8 on FIELD and 0.5 on WEST_STRIP.
const publish = (...dates) =>
  outside.items.push(...dates.map((date) => makeItem({ date, red: (x) => (x < 10 ? 1500 : 500) })));

async function accountWithField(...dates) {
  publish(...dates);
  const account = await newAccount();
  await account.save(FIELD);
  return account;
}

/** Runs the waiting tasks, and does something else once the first is reading its images. */
async function runTasksWhile(interrupt) {
  let done;
  outside.meddle = async ({ path }, _response, next) => {
    if (path.endsWith('/red')) await (done ??= interrupt());
    next();
  };
  await runTasks();
  assert.ok(done);
}

const failing = (part, status) => (request, response, next) =>
  request.path.includes(part) ? response.sendStatus(status) : next();

test('a field gets 365 days, a rename costs nothing, and a daily run reads only what is new', async () => {
  const account = await accountWithField('2020-06-30', '2020-07-01', '2021-06-29');
  await runTasks();
  assert.deepEqual(await account.dates(), ['2020-07-01', '2021-06-29']);

  const before = await account.all('imagery');
  outside.reads.length = 0;
  await account.save({ ...FIELD, name: 'New name' });
  assert.deepEqual(outside.tasks, []);
  await runDaily('2021-07-02');
  assert.deepEqual(await account.all('imagery'), before);

  publish('2021-06-27', '2021-07-02');
  await runDaily('2021-07-03');
  const read = new Set(outside.reads.map((range) => range.slice(0, 10)));
  assert.deepEqual(read, new Set(['2021-06-27', '2021-07-02']));
  assert.deepEqual((await account.all('imagery'))[0].latest, { date: '2021-07-02', meanNdvi: 0.8 });
});

test('scenes are dropped after two years', async () => {
  const account = await accountWithField('2020-07-01', '2021-06-29', '2022-07-10');
  await runTasks();
  await runDaily('2022-07-11');
  assert.deepEqual(await account.dates(), ['2021-06-29', '2022-07-10']);
  assert.equal((await account.all('sceneTiles')).length, 2);
});

test('many fields share one task, newest dates first, and the rest waits behind other accounts', async (t) => {
  const { maxScenes } = FIRST_QUEUE;
  t.after(() => Object.assign(FIRST_QUEUE, { maxScenes }));
  FIRST_QUEUE.maxScenes = 3;
  const large = await accountWithField('2021-06-01', '2021-06-11', '2021-06-21');
  await Promise.all(['second', 'third'].map((id) => large.save({ ...FIELD, id })));
  const small = await accountWithField();
  assert.equal(outside.tasks.length, 2);

  await runNextTask();
  assert.deepEqual(await large.dates(), Array(3).fill('2021-06-21'));
  await runNextTask();
  assert.deepEqual([await large.status(), await small.status()], ['preparing', 'ready']);
  assert.deepEqual(
    outside.tasks.map((task) => task.queue),
    ['continueScenes'],
  );
  await runTasks();
  assert.deepEqual([await large.status(), (await large.dates()).length], ['ready', 9]);
});

test('a task that is delivered twice does its work once', async () => {
  const account = await accountWithField('2021-06-01');
  outside.tasks.push(outside.tasks[0]);
  await runTasks();
  assert.deepEqual(await account.dates(), ['2021-06-01']);
  assert.equal(outside.reads.length, 3);
});

test('an account that has used its day’s time causes no work until the next day', async () => {
  const account = await accountWithField('2021-06-01');
  await account.ref.collection('jobs').doc('imagery').update({ day: '2021-07-01', seconds: 7200 });
  await runTasks();
  await account.retry(FIELD.id);
  await runTasks();
  assert.deepEqual([await account.status(), outside.reads], ['failed', []]);
  await runDaily('2021-07-02');
  assert.deepEqual([await account.status(), await account.dates()], ['ready', ['2021-06-01']]);
});

test('a field redrawn in mid-run gets only the new boundary’s scenes', async () => {
  const account = await accountWithField('2021-06-01', '2021-06-11');
  await runTasksWhile(() => account.save(WEST_STRIP));
  assert.deepEqual(
    (await account.all('scenes')).map((scene) => scene.meanNdvi),
    [0.5, 0.5],
  );
  assert.equal(await account.status(), 'ready');
});

test('a redrawn field loses the dates that its new boundary has no data for', async () => {
  outside.items.push(makeItem({ date: '2021-06-11', red: (x) => (x < 10 ? 0 : 500) }));
  const account = await accountWithField('2021-06-01');
  await runTasks();
  await account.save(WEST_STRIP);
  await runTasks();
  assert.deepEqual(await account.dates(), ['2021-06-01']);
  assert.equal((await account.all('sceneTiles')).length, 1);
});

test('a field deleted in mid-run leaves no scene', async () => {
  const account = await accountWithField('2021-06-01');
  await runTasksWhile(() => account.save({ id: FIELD.id, deletedAt: new Date().toISOString() }));
  for (const name of ['scenes', 'sceneTiles', 'sceneLists'])
    assert.deepEqual(await account.all(name), []);
});

test('an account deleted in mid-run leaves nothing', async () => {
  const { ref } = await accountWithField('2021-06-01');
  await runTasksWhile(() => ref.firestore.recursiveDelete(ref));
  assert.deepEqual(await ref.listCollections(), []);
});

test('a catalogue that stays down fails the field, and asking again mends it', async () => {
  const account = await accountWithField('2021-06-01');
  const working = outside.meddle;
  outside.meddle = failing('search', 403);
  await runTasks();
  assert.equal(await account.status(), 'failed');

  outside.meddle = working;
  await account.retry(FIELD.id);
  assert.equal(await account.status(), 'preparing');
  await runTasks();
  assert.deepEqual([await account.status(), await account.dates()], ['ready', ['2021-06-01']]);
});

test('a catalogue outage leaves a ready field ready for three days, and loses no date', async () => {
  const account = await accountWithField('2021-06-01', '2021-07-02');
  await runTasks();
  const working = outside.meddle;
  outside.meddle = failing('search', 403);
  for (const [day, status] of [
    ['02', 'ready'],
    ['04', 'ready'],
    ['05', 'failed'],
  ]) {
    await runDaily(`2021-07-${day}`);
    assert.equal(await account.status(), status);
  }

  outside.meddle = working;
  await runDaily('2021-07-20');
  assert.deepEqual([await account.status(), (await account.dates()).length], ['ready', 2]);
});

for (const status of [403, 404])
  test(`an image host that answers ${status} fails the field, and its dates come later`, async () => {
    const account = await accountWithField('2021-06-01', '2021-07-02');
    await runTasks();
    const working = outside.meddle;
    outside.meddle = failing('2021-07-02', status);
    for (const day of ['2021-07-03', '2021-07-20']) {
      await runDaily(day);
      assert.equal(await account.status(), 'failed');
    }

    outside.meddle = working;
    await runDaily('2021-07-21');
    assert.deepEqual([await account.status(), (await account.dates()).length], ['ready', 2]);
  });

test('the daily run queues no task for an account without fields', async () => {
  await newAccount();
  const emptied = await accountWithField();
  const farm = await accountWithField();
  await runTasks();
  await emptied.save({ id: FIELD.id, deletedAt: new Date().toISOString() });
  setToday('2021-07-02');
  await functions.addNewScenes.run();
  assert.deepEqual(
    outside.tasks.map((task) => task.data.uid),
    [farm.ref.id],
  );
});

test('the daily run fills in a date that failed, and completes a partly covered one', async () => {
  const half = (id, hasData) => makeItem({ id, date: '2021-06-30', red: (x) => hasData(x) * 500 });
  outside.items.push(half('west', (x) => x < 30));
  const account = await accountWithField('2021-02-01');
  const cloud = async () => (await account.all('scenes')).map((scene) => scene.cloudPct);
  const working = outside.meddle;
  outside.meddle = failing('2021-02-01', 503);
  await runTasks();
  assert.deepEqual([await account.status(), await cloud()], ['ready', [50]]);

  outside.meddle = working;
  outside.items.push(half('east', (x) => x >= 30));
  await runDaily('2021-07-02');
  assert.deepEqual(await cloud(), [0, 0]);
});

test('a boundary that is no shape fails alone', async () => {
  const account = await accountWithField('2021-06-01');
  await account.save({ id: 'nonsense', boundary: { type: 'Polygon' } });
  await runTasks();
  assert.deepEqual(
    (await account.all('imagery')).map((each) => each.status),
    ['ready', 'failed'],
  );
});

test('without a catalogue a field is not set up, and gets its scenes once there is one', async () => {
  const catalogUrl = process.env.STAC_URL;
  delete process.env.STAC_URL;
  const account = await accountWithField('2021-06-01');
  assert.deepEqual([await account.status(), outside.tasks], ['not-set-up', []]);
  process.env.STAC_URL = catalogUrl;
  await runDaily('2021-07-02');
  assert.equal(await account.status(), 'ready');
});

// The whole path: a device syncs a field, the real functions compute, and the device keeps tiles.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { REGION, isUsableScene, sceneId } from '@fieldturn/contract';
import { expect } from '@playwright/test';
import dayjs from 'dayjs';
import { getApps } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { HOST, PROJECT_ID } from '../../dev/addresses.js';
import { generateFarm } from '../../dev/demo/generateFarm.js';
import { TEST_PORTS } from '../../dev/stack/paths.js';
import { counterRef } from '../../functions/src/shared/rateLimit.js';
import { addFields, deleteField, updateField } from '../../src/store/fields.js';
import { imageryOf, sceneListOf } from '../../src/store/scenes/selectors.js';
import { openWorkspace } from '../../src/store/workspace.js';
import { adminDb, post, signedInClient } from '../support/emulator.js';
import { memoryFiles, memoryStorage } from '../support/memoryDevice.js';

const eventually = (read) => expect.poll(read, { timeout: 240000 });
const tokenOf = ({ uid }) =>
  getApps()
    .map((app) => getAuth(app).currentUser)
    .find((user) => user?.uid === uid)
    .getIdToken();

test('a field’s scenes follow it from saving to deleting', async (t) => {
  const { services, user } = await signedInClient();
  const files = memoryFiles();
  const workspace = await openWorkspace({ ...services, storage: memoryStorage(), files }, user);
  t.after(workspace.close);
  const { records, sync, sceneCache } = workspace;
  const [first, second] = generateFarm({ today: dayjs().format('YYYY-MM-DD') }).fields;
  const id = randomUUID();
  const scenes = () => sceneListOf(records.getState(), id).scenes;
  // Counted from the newest sample, which is three days old, so that midnight changes nothing.
  const daysAgo = (days) =>
    dayjs(scenes()[0].date)
      .add(3 - days, 'day')
      .format('YYYY-MM-DD');
  const sceneAged = (days) => scenes().find((scene) => scene.date === daysAgo(days));
  const stored = async (name) => (await adminDb.collection(`users/${user.uid}/${name}`).get()).docs;

  async function syncUntilReady() {
    await eventually(async () => {
      await sync.runWithScenes();
      return imageryOf(records.getState(), id)?.status;
    }).toBe('ready');
    await eventually(() => sceneCache.afterSync().then(() => files.contents.size)).toBeGreaterThan(
      0,
    );
  }

  await t.test('a saved field gets a year of scenes, and the device keeps half', async () => {
    await records.transact((tx) => addFields(tx, [{ ...first, id }]));
    await syncUntilReady();
    const dates = scenes().map((scene) => scene.date);
    assert.deepEqual(dates, dates.toSorted().reverse());
    assert.ok(dates.at(-1) < daysAgo(300));
    assert.ok(scenes()[0].cloudPct > 60);
    const { latest, sample } = imageryOf(records.getState(), id);
    assert.equal(latest.date, scenes().find(isUsableScene).date);
    assert.equal(sample, true);
    assert.match((await sceneCache.open(id, sceneAged(30))).uri, /^memory:/);
    assert.match((await sceneCache.open(id, sceneAged(200))).uri, /^data:image\/png;base64,iVBOR/);
  });

  const scene = (await stored('scenes')).find((each) => each.id === sceneId(id, daysAgo(30)));
  const url = `http://${HOST}:${TEST_PORTS.functions}/${PROJECT_ID}/${REGION}/${scene.get('tileUrl')}`;
  const getAs = async (who) =>
    fetch(url, { headers: { authorization: `Bearer ${await tokenOf(who)}` } });
  const asked = { fieldIds: [id], scenes: [{ fieldId: id, date: daysAgo(30) }] };

  await t.test('only the owner gets a tile', async () => {
    const stranger = await signedInClient();
    assert.deepEqual(
      new Uint8Array(await (await getAs(user)).arrayBuffer()),
      await workspace.files.read(sceneAged(30).localTilePath),
    );
    assert.equal((await fetch(url)).status, 401);
    assert.equal((await getAs(stranger.user)).status, 404);

    assert.deepEqual(await stranger.services.callFunction('getSceneTiles', asked), {
      tiles: [null],
    });
    assert.deepEqual(await stranger.services.callFunction('listScenes', asked), { fields: [] });
    assert.equal((await post('getSceneTiles', asked)).error.details.reason, 'signed-out');
  });

  await t.test('both ways to a tile are charged in bytes, up to a daily limit', async () => {
    const counter = adminDb.doc(counterRef('scene-bytes', user.uid).path);
    await counter.update({ used: 0 });
    const { byteLength } = await (await getAs(user)).arrayBuffer();
    const { tiles } = await services.callFunction('getSceneTiles', asked);
    assert.equal((await counter.get()).get('used'), byteLength + JSON.stringify(tiles).length);

    await counter.update({ used: 2 * 2 ** 30 - byteLength + 1 });
    assert.equal((await getAs(user)).status, 429);
    await assert.rejects(services.callFunction('getSceneTiles', asked), { code: 'rate-limited' });
    await counter.delete();
  });

  await t.test('a malformed or oversized request is refused', async () => {
    for (const fieldIds of [undefined, [], ['a/b'], Array(26).fill(id)])
      await assert.rejects(services.callFunction('listScenes', { fieldIds }), {
        code: 'bad-request',
      });
  });

  await t.test('a redrawn boundary replaces the scenes on server and device', async () => {
    const before = sceneAged(30);
    await records.transact((tx) => updateField(tx, { id, boundary: second.boundary }));
    assert.equal(sceneListOf(records.getState(), id), undefined);
    await syncUntilReady();
    assert.notEqual(sceneAged(30).tileKey, before.tileKey);
    assert.equal(await workspace.files.read(before.localTilePath), null);
    const [list] = await stored('sceneLists');
    for (const name of ['scenes', 'sceneTiles'])
      assert.deepEqual(
        (await stored(name)).map((each) => each.get('startedAt')),
        scenes().map(() => list.get('startedAt')),
      );
  });

  await t.test('a deleted field leaves nothing', async () => {
    await records.transact((tx) => deleteField(tx, id));
    await sync.runWithScenes();
    assert.equal(files.contents.size, 0);
    const left = () => Promise.all(['scenes', 'sceneTiles', 'sceneLists'].map(stored));
    await eventually(async () => (await left()).flat().length).toBe(0);
  });
});

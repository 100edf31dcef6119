import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateFarm } from '../../../dev/demo/generateFarm.js';
import { codedError } from '../../../src/domain/codedError.js';
import { addFields, deleteField } from '../../../src/store/fields.js';
import { openRecordStore } from '../../../src/store/recordStore.js';
import {
  lastVisitedFieldId,
  savedForecast,
  updateForecast,
  visitField,
} from '../../../src/store/weather/forecasts.js';
import { memoryStorage } from '../../support/memoryDevice.js';

const MINUTE = 60000;
const fieldsOf = (options) => generateFarm({ today: '2027-05-10', ...options }).fields;

async function setUp(t, fieldCount = 2) {
  const storage = memoryStorage();
  const restart = () => openRecordStore({ storage, uid: 'farmer' });
  const records = await restart();
  const fields = fieldsOf({ fieldCount });
  await records.transact((tx) => addFields(tx, fields));
  const callFunction = t.mock.fn(async () => ({ daily: [], hourly: [], ageMs: 10 * MINUTE }));

  async function openAt(minute, field = fields[0], options) {
    await visitField(records, field.id);
    const now = () => minute * MINUTE;
    await updateForecast({ services: { callFunction }, records, now }, field, options);
    return Date.parse(savedForecast(records.getState(), field).fetchedAt) / MINUTE;
  }

  return { storage, records, restart, fields, server: callFunction.mock, openAt };
}

test("a forecast is valid for 60 minutes, counting its time in the server's cache", async (t) => {
  const { openAt, fields } = await setUp(t);
  assert.equal(await openAt(110), 100);
  assert.equal(await openAt(159), 100);
  assert.equal(await openAt(160), 150);
  assert.equal(await openAt(161, fields[0], { force: true }), 151);
  assert.equal(await openAt(20), 10, 'the clock was put back');
});

test('a reply that waited for the phone to wake does not pass for fresh', async (t) => {
  const { records, fields } = await setUp(t);
  let clock = 0;
  async function callFunction() {
    clock += 300 * MINUTE;
    return { daily: [], hourly: [], ageMs: 0 };
  }
  await visitField(records, fields[0].id);
  await updateForecast({ services: { callFunction }, records, now: () => clock }, fields[0]);
  assert.equal(Date.parse(savedForecast(records.getState(), fields[0]).fetchedAt), 0);
});

test('a failure keeps the saved forecast, which outlasts a restart', async (t) => {
  const { openAt, server, restart, fields } = await setUp(t);
  await openAt(10, fields[1]);
  server.mockImplementation(() => Promise.reject(codedError('source-busy')));
  await assert.rejects(openAt(500, fields[1]), { code: 'source-busy' });

  const records = await restart();
  await visitField(records, lastVisitedFieldId(records.getState()));
  assert.equal(savedForecast(records.getState(), fields[1]).fetchedAt, new Date(0).toISOString());
});

test("a field redrawn elsewhere does not show its old place's forecast", async (t) => {
  const { openAt, records, fields } = await setUp(t);
  await openAt(10);
  const moved = { ...fields[0], boundary: fieldsOf({ centre: [25, 43] })[0].boundary };
  assert.equal(savedForecast(records.getState(), moved), undefined);
  assert.equal(await openAt(11, moved), 1);
});

test('the phone keeps forecasts for the last 100 fields visited, and none for a deleted one', async (t) => {
  const { openAt, records, storage, fields } = await setUp(t, 101);
  const isKept = ({ id }) => Boolean(storage.rows.get(`users/farmer/rows/weather/${id}`));
  for (const field of fields) await openAt(10, field);
  assert.deepEqual(fields.filter(isKept), fields.slice(1));
  await records.transact((tx) => deleteField(tx, fields[1].id));
  await openAt(10, fields.at(-1));
  assert.deepEqual(fields.filter(isKept), fields.slice(2));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unsentWork } from '../../../src/store/sync/unsent.js';
import { savedForecast } from '../../../src/store/weather/forecasts.js';
import { RELEASES, assertWholeFarm, openPhone, readSample } from '../../stored/samples.js';

const NO_SERVER = { serverRecords: () => ({}) };

for (const release of RELEASES)
  test(`a phone's storage opens whole, unsent work included (${release})`, async (t) => {
    const workspace = await openPhone(t, readSample(release), NO_SERVER);
    const { records, files } = workspace;
    await assertWholeFarm(workspace);

    const { waiting, photos } = unsentWork(records.getState());
    assert.deepEqual(
      waiting.map(({ collection }) => collection),
      ['fields', 'fields', 'seasons', 'notes'],
    );
    assert.equal(String(await files.read(photos[0].localUri)), 'only copy');

    const [field] = records.getState().fields.all();
    await records.load('weather', [field.id]);
    assert.ok(savedForecast(records.getState(), field).hourly.length >= 48);
  });

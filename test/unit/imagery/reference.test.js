import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import area from '@turf/area';
import { readPlaces } from '../../../dev/servers/imagery/chips.js';
import { imageryServer } from '../../../dev/servers/imagery/index.js';
import { disagreements, readFields } from '../../support/imagery/reference.js';
import { computeAll, serve } from '../../support/imagery/serve.js';
import { needsSamples, samplePath } from '../../support/samples.js';

test('real Sentinel-2 chips, read over HTTP, agree with GDAL', needsSamples, async (t) => {
  const server = await serve(imageryServer(samplePath()));
  t.after(server.close);
  for (const { name } of readPlaces(samplePath('imagery')))
    await t.test(name, async () => {
      const fields = readFields(samplePath('imagery', name));
      const reference = readFileSync(samplePath('imagery', name, 'reference.csv'), 'utf8');
      const { scenes, problems } = await computeAll(server.url, fields);
      assert.deepEqual(problems, []);
      assert.deepEqual(disagreements(scenes, reference), []);
      for (const { problemZones, problemAreaHa } of scenes)
        assert.ok(Math.abs(area(problemZones) / 10000 - problemAreaHa) <= problemAreaHa * 0.015);
    });
});

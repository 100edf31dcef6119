import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import area from '@turf/area';
import { readPlaces } from '../../../dev/servers/imagery/chips.js';
import { imageryServer } from '../../../dev/servers/imagery/index.js';
import { disagreements } from '../../support/imagery/reference.js';
import { computeAll, serve } from '../../support/imagery/serve.js';
import { needsSamples, samplePath } from '../../support/samples.js';

test('real Sentinel-2 chips, read over HTTP, agree with GDAL', needsSamples, async (t) => {
  const server = await serve(imageryServer(samplePath()));
  t.after(server.close);
  for (const { name } of readPlaces(samplePath('imagery')))
    await t.test(name, async () => {
      const read = (file) => readFileSync(samplePath('imagery', name, file), 'utf8');
      const fields = JSON.parse(read('fields.geojson')).features.map((feature) => ({
        id: feature.properties.id,
        boundary: feature.geometry,
      }));
      const { scenes, problems } = await computeAll(server.url, fields);
      assert.deepEqual(problems, []);
      assert.deepEqual(disagreements(scenes, read('reference.csv')), []);
      for (const { problemZones, problemAreaHa } of scenes)
        assert.ok(Math.abs(area(problemZones) / 10000 - problemAreaHa) <= problemAreaHa * 0.015);
    });
});

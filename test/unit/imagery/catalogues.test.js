import assert from 'node:assert/strict';
import { test } from 'node:test';
import dayjs from 'dayjs';
import { readItem } from '../../../functions/src/imagery/stac/item.js';
import { computeOver, makeItem } from '../../support/imagery/catalogue.js';

const PAGE_URL = 'https://stac.example/v1/search';
const read = (properties, assets) =>
  readItem(
    { id: 'x', properties: { datetime: '2023-06-01T10:00:00Z', ...properties }, assets },
    PAGE_URL,
  );

test('every page is read, and scenes come newest first with both end dates', async () => {
  const dates = Array.from({ length: 60 }, (_, i) =>
    dayjs('2021-01-01').add(i, 'day').format('YYYY-MM-DD'),
  );
  const items = dates.map((date) => makeItem({ date }));
  const { scenes } = await computeOver(items, { from: dates[1], to: dates.at(-2) });
  assert.deepEqual(
    scenes.map((scene) => scene.date),
    dates.slice(1, -1).reverse(),
  );
});

test('a catalogue that has only GET, on a server that ignores ranges', async () => {
  const items = ['2021-06-01', '2021-06-02'].map((date) => makeItem({ date }));
  const queries = [];
  function meddle({ method, path, query }, response) {
    if (method !== 'GET') return response.sendStatus(405);
    if (path !== '/search') return response.send(items[0].files[path.split('/').at(-1)]);
    queries.push(query);
    const links = query.page ? [] : [{ rel: 'next', href: '?page=1' }];
    response.json({ features: [items[query.page ?? 0].feature], links });
  }
  const { scenes } = await computeOver([], { meddle, from: '2021-06-01', to: '2021-06-02' });
  assert.deepEqual(
    scenes.map((scene) => scene.meanNdvi),
    [0.8, 0.8],
  );
  assert.equal(queries[0].collections, 'sentinel-2-l2a');
  assert.equal(queries[0].datetime, '2021-06-01T00:00:00Z/2021-06-02T23:59:59Z');
  assert.equal(queries[0].bbox.split(',').length, 4);
});

test('the offset follows each catalogue’s way of stating it', () => {
  const baseline = (version) => ({ 's2:processing_baseline': version });
  const removed = (flag) => ({ ...baseline('05.00'), 'earthsearch:boa_offset_applied': flag });
  const declared = (offset) => ({ 'raster:bands': [{ scale: 0.0001, offset }] });
  const in2019 = { datetime: '2019-06-01T10:00:00Z' };
  for (const [name, properties, red, value, isDoubtful = false] of [
    ['Earth Search c1', baseline('05.11'), declared(-0.1), 1000],
    ['Earth Search, removed', removed(true), declared(-0.1), 0],
    ['Earth Search, perhaps not removed', removed(false), declared(-0.1), 1000, true],
    ['Planetary Computer', baseline('04.00'), {}, 1000],
    ['an old baseline', { ...in2019, ...baseline('02.12') }, {}, 0],
    ['an old date, reprocessed', { ...in2019, ...baseline('05.00') }, {}, 1000],
    ['Copernicus', { 'processing:version': '05.11' }, { 'raster:offset': -0.1 }, 1000],
    ['a software version', { 'processing:version': '1.2.0' }, declared(-0.1), 1000],
    ['STAC 1.1 bands', {}, { bands: [{ 'raster:offset': -0.1 }] }, 1000],
    ['in pixel values', {}, declared(-1000), 1000],
    ['declared absent', baseline('05.00'), declared(0), 0],
    ['in the product’s name', { ...in2019, 's2:product_uri': 'S2A_MSIL2A_N0500_R065' }, {}, 1000],
    ['not stated, recent', {}, {}, 1000, true],
    ['not stated, old', in2019, {}, 0],
  ])
    assert.deepEqual(read(properties, { red }).offset, { value, isDoubtful }, name);
});

test('bands are found under any usual name, and only as GeoTIFFs on the web', () => {
  const { urls } = read(
    {},
    {
      visual: { href: 'no', 'eo:bands': [{ name: 'B04' }, { name: 'B03' }, { name: 'B02' }] },
      'red-jp2': { href: 'no', type: 'image/jp2', 'eo:bands': [{ name: 'red' }] },
      band4: { href: 'red.tif', 'eo:bands': [{ name: 'B04' }] },
      nir08: { href: 'no', 'eo:bands': [{ name: 'B8A' }] },
      b08: { href: 'https://images.example/nir.tif', type: null },
      SCL: { href: 's3://bucket/scl.tif' },
    },
  );
  assert.deepEqual(urls, {
    red: 'https://stac.example/v1/red.tif',
    nir: 'https://images.example/nir.tif',
    classes: null,
  });
});

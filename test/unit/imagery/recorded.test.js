// Replies recorded from real catalogues. Their assets are remote, so no image is ever opened.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readItem } from '../../../functions/src/imagery/stac/item.js';
import { searchCatalog } from '../../../functions/src/imagery/stac/search.js';
import { needsSamples, samplePath } from '../../support/samples.js';

const catalogUrl = 'https://stac.example/v1';
const recorded = (name) => JSON.parse(readFileSync(samplePath('stac', `${name}.json`)));

/** Searches with a client that sends nothing, and answers with these pages and then an empty one. */
async function replay(...names) {
  const [requests, items] = [[], []];
  async function http(request) {
    const name = names[requests.push(request) - 1];
    return { data: name ? recorded(name) : { features: [] } };
  }
  const search = { collection: 'sentinel-2-l2a', from: '2020-03-01', to: '2020-03-05' };
  await searchCatalog(http, { ...search, catalogUrl, bbox: [9, 47, 10, 48] }, (...found) =>
    items.push(readItem(...found)),
  );
  return { requests, items };
}

test('Earth Search is paged with the requests that were recorded', needsSamples, async () => {
  const pages = [1, 2, 3].map((page) => `earthsearch-l2a-search-page${page}`);
  const { requests, items } = await replay(...pages);
  assert.deepEqual(
    requests.map(({ method, data: { limit, ...body } }) => ({ method, body })),
    pages.map((page) => {
      const { method, body } = recorded('_index')[`${page}.json`].request;
      return { method, body };
    }),
  );
  const distinct = (key) => [...new Set(items.map((item) => item[key]))];
  assert.equal(distinct('id').length, 16);
  assert.deepEqual(distinct('date'), ['2020-03-05', '2020-03-02']);
  assert.deepEqual(distinct('baseline'), [5, 2.14]);
  assert.ok(items.every((item) => item.offset.value === 0));
});

test('Planetary Computer is paged by its token', needsSamples, async () => {
  const { requests, items } = await replay(
    ...[1, 2].map((page) => `planetarycomputer-search-page${page}`),
  );
  assert.deepEqual(
    requests.map((request) => request.data.token),
    [undefined, `next:${items[0].id}`, `next:${items[1].id}`],
  );
});

test('a next link by GET is followed without a body', needsSamples, async () => {
  for (const name of ['earthsearch-l2a-items-get-2025', 'earthsearch-c1-items-get-2025']) {
    const { requests, items } = await replay(name);
    assert.equal(items.filter((item) => Object.values(item.urls).every(Boolean)).length, 10);
    assert.deepEqual([requests[1].method, requests[1].data], ['GET', undefined]);
    assert.match(requests[1].url, /&next=2025-02-04/);
  }
});

test('items without assets are read, and have no bands', needsSamples, async () => {
  const { items } = await replay('earthsearch-c1-search-fields-page1');
  assert.equal(items.filter((item) => item.date === '2025-07-29').length, 2);
  assert.ok(items.every((item) => item.urls.red === null));
});

test('each catalogue’s item gives its projection, offset and bands', needsSamples, () => {
  const BANDS = ['B04', 'B08', 'SCL'];
  for (const [name, epsg, value, isDoubtful, bands] of [
    ['earthsearch-c1-item', 32720, 1000, false, BANDS],
    ['earthsearch-l2a-item', 32720, 0, false, BANDS],
    ['earthsearch-l2a-item-pb0400-flag-true', 32633, 0, false, BANDS],
    ['earthsearch-l2a-item-pb0400-flag-false', 32633, 1000, true, BANDS],
    ['planetarycomputer-item', 32632, 0, false, BANDS],
    ['planetarycomputer-search-page1', 32619, 1000, false, BANDS],
    ['cdse-item', 32632, 1000, false, [null, null, null]],
  ]) {
    const item = readItem(recorded(name).features?.[0] ?? recorded(name), catalogUrl);
    const files = Object.values(item.urls).map((url) => url && url.match(/(B0\d|SCL)\w*\.tif$/)[1]);
    assert.deepEqual([item.epsg, item.offset, files], [epsg, { value, isDoubtful }, bands], name);
  }
});

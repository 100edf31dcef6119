import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isPassing } from '../../../functions/src/imagery/http.js';
import { FIELD, computeOver, makeItem } from '../../support/imagery/catalogue.js';

const datesOf = (scenes) => scenes.map((scene) => scene.date);
const beginReply = (response) => response.status(206).set('Content-Length', 5000).write('II*');

const FAULTS = {
  'a server error': (response) => response.sendStatus(503),
  'a rate limit': (response) => response.sendStatus(429),
  'a dropped connection': (response) => response.destroy(),
  'a reply that never comes': () => {},
  'a reply that stalls': beginReply,
  'a reply that is cut off': (response) => {
    beginReply(response);
    response.socket.end();
  },
};

describe('failures', { concurrency: true }, () => {
  for (const [name, fault] of Object.entries(FAULTS))
    test(`${name} is retried, for the search and for images`, async () => {
      const asked = new Set();
      const meddle = ({ path }, response, next) =>
        asked.has(path) ? next() : asked.add(path) && fault(response);
      const { scenes, problems } = await computeOver([makeItem({})], { meddle, timeoutMs: 1500 });
      assert.deepEqual(problems, []);
      assert.equal(scenes[0].meanNdvi, 0.8);
    });

  test('bad items never stop the rest, and only a passing fault is worth another day', async () => {
    const items = [1, 2, 3, 4, 5, 6, 7, 8].map((day) => makeItem({ date: `2021-06-0${day}` }));
    delete items[1].files.nir;
    delete items[2].feature.assets.scl;
    items[3].files.red = Buffer.from('<html>Not an image</html>');
    items[4].files.red = items[4].files.red.subarray(0, -20);
    items[5].feature.properties.datetime = '2021-06-06 at noon';
    let missingAsked = 0;
    function meddle({ path }, response, next) {
      if (path === '/2021-06-02/nir') missingAsked++;
      return path.includes('06-07') ? response.sendStatus(500) : next();
    }
    const { scenes, problems } = await computeOver(items, { meddle });
    assert.deepEqual(datesOf(scenes), ['2021-06-08', '2021-06-01']);
    assert.equal(problems.length, 6);
    assert.deepEqual(datesOf(problems.filter(({ error }) => isPassing(error))), ['2021-06-07']);
    assert.equal(missingAsked, 1);
  });

  test('a broken item gives way to its twin', async () => {
    const { scenes } = await computeOver([
      makeItem({ id: 'a' }),
      { ...makeItem({ id: 'b' }), files: {} },
    ]);
    assert.equal(scenes[0].meanNdvi, 0.8);
  });

  test('bad fields never stop the rest', async () => {
    const triangle = (id, [x, y], size) => ({
      id,
      // prettier-ignore
      boundary: { type: 'Polygon', coordinates: [[[x, y], [x + size, y], [x, y + 0.001], [x, y]]] },
    });
    const bad = [
      { id: 'none' },
      triangle('metres', [6e5, 5e6], 1),
      triangle('sliver', [16, 50], 2),
    ];
    const { scenes, problems } = await computeOver([makeItem({})], { fields: [...bad, FIELD] });
    assert.deepEqual(
      [...problems, ...scenes].map((each) => each.fieldId),
      ['none', 'metres', 'sliver', FIELD.id],
    );
  });

  test('a search that fails is an error, and not a year without images', async () => {
    const answering = (reply) => computeOver([], { meddle: (_, response) => reply(response) });
    await assert.rejects(answering(FAULTS['a server error']), /503/);
    await assert.rejects(
      answering((response) => response.send('<html>Sign in</html>')),
      /did not answer with items/,
    );
  });
});

// Each file in layouts/ is the band below, written by gdal_translate in the layout that it names.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { computeOver, makeItem } from '../../support/imagery/catalogue.js';

const FOLDER = path.join(import.meta.dirname, 'layouts');

const usual = makeItem({ red: (x, y) => (x < 16 ? 0 : 40 * x + 300 * (y % 4)) });
const [expected] = (await computeOver([usual])).scenes;

for (const file of readdirSync(FOLDER))
  test(`${file} gives the same scene as the usual layout`, async () => {
    const files = { ...usual.files, red: readFileSync(path.join(FOLDER, file)) };
    const { scenes, problems } = await computeOver([{ ...usual, files }]);
    assert.deepEqual(problems, []);
    assert.deepEqual(scenes, [expected]);
  });

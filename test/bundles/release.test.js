import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { PROJECT_ID } from '../../dev/addresses.js';
import { fromRoot } from '../../dev/stack/paths.js';
import { SETTINGS, expo } from './expo.js';

const OUTPUT = fromRoot('.work/release-bundles');
const EXPORT = ['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', OUTPUT];
// Hermes' compiler ships for x86 only on Linux.
if (process.arch !== 'x64') EXPORT.push('--no-bytecode');

const read = (name) => fs.readFileSync(path.join(OUTPUT, name));

before(() => {
  const { status, stdout, stderr } = expo(EXPORT);
  assert.equal(status, 0, stdout + stderr);
});

for (const platform of ['android', 'ios'])
  test(`the ${platform} bundle holds the real services and nothing of dev/ or test/`, () => {
    const { bundle } = JSON.parse(read('metadata.json')).fileMetadata[platform];
    const { sources } = JSON.parse(read(`${bundle}.map`));
    const matching = (pattern) => sources.filter((source) => pattern.test(source));

    assert.equal(matching(/^\/src\/services\/device\/map\/MapSurface\.jsx$/).length, 1);
    assert.deepEqual(matching(/^\/(dev|test|bench|functions\/src)\//), []);
    assert.deepEqual(matching(/node_modules\/(leaflet|idb-keyval|react-native-web)\//), []);
    for (const devText of [PROJECT_ID, 'fieldturn.example'])
      assert.equal(read(bundle).includes(devText), false, devText);
  });

test('a release build with a missing setting stops and names it', () => {
  const { status, stderr } = expo(EXPORT, { ...SETTINGS, GOOGLE_MAPS_IOS_KEY: ' ' });
  assert.notEqual(status, 0);
  assert.match(stderr, /Missing settings: GOOGLE_MAPS_IOS_KEY\./);
});

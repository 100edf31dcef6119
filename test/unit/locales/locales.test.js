import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { LANGUAGES } from '@fieldturn/contract';
import { fromRoot } from '../../../dev/stack/paths.js';
import { CROP_IDS, cropName, cropShortName } from '../../../src/domain/crops/index.js';
import { TRANSLATIONS, deviceLanguage } from '../../../src/locales/index.js';

const PLURAL = /_(one|few|many|other)$/;

const flatten = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, [...path, key]));

// A plural form may spell its number out.
const placeholders = (text) =>
  [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort();

const english = new Map(flatten(TRANSLATIONS.en));

for (const language of LANGUAGES) {
  const strings = new Map(flatten(TRANSLATIONS[language]));

  test(`${language} has every key, with each of its plural forms`, () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : [key],
    );
    assert.deepEqual([...strings.keys()].sort(), [...new Set(wanted)].sort());
  });

  test(`${language} fills in the same values as English`, () => {
    for (const [key, text] of strings)
      assert.deepEqual(
        placeholders(text),
        placeholders(english.get(key.replace(PLURAL, '_other'))),
        key,
      );
  });

  test(`${language} tells every crop apart, by name and by short name`, () => {
    for (const nameOf of [cropName, cropShortName])
      assert.equal(new Set(CROP_IDS.map((crop) => nameOf(crop, language))).size, CROP_IDS.length);
  });
}

test('every key that the source spells out exists', () => {
  const known = new Set([...english.keys()].map((key) => key.replace(PLURAL, '')));
  const used = fs
    .readdirSync(fromRoot('src'), { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap(
      (file) => fs.readFileSync(fromRoot('src', file), 'utf8').match(/(?<=\bt\(\s*')[^']+/g) ?? [],
    );
  assert.ok(used.length > 0);
  assert.deepEqual(
    used.filter((key) => !known.has(key)),
    [],
  );
});

test("the default is the first of the device's languages that the app speaks", () => {
  assert.equal(deviceLanguage([{ languageCode: 'sk' }, { languageCode: 'cs' }]), 'cs');
  assert.equal(deviceLanguage([{ languageCode: 'de' }]), 'en');
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { LANGUAGES } from '@fieldturn/contract';
import Papa from 'papaparse';
import { CROP_IDS, cropName } from '../../../src/domain/crops/index.js';
import { likelyCrops, matchCrop } from '../../../src/domain/crops/matchCrop.js';
import { searchCrops } from '../../../src/domain/crops/searchCrops.js';
import { foldText } from '../../../src/domain/text.js';
import { needsSamples, samplePath } from '../../support/samples.js';

test("the catalogue's names match in any case, with or without accents", () => {
  for (const crop of CROP_IDS)
    for (const name of LANGUAGES.map((language) => cropName(crop, language)))
      for (const typed of [name, ` ${name.toUpperCase()} `, foldText(name)])
        assert.equal(matchCrop(typed), crop, typed);
});

test('names match as farmers declare and shorten them', () => {
  const names = {
    'winter-wheat': ['Pšenice ozimá', 'GRÂU COMUN de toamnă', 'pš. oz.', 'WHEAT_WINTER', 'W Wheat'],
    'winter-rape': ['рапица - зимна', 'OSR', 'W.OSR', 'RAPIŢĂ de toamnă', 'rapiță'],
    'spring-barley': ['ORZOAICĂ de primăvară', 'Barley (spring)'],
    sunflower: ['fl. soarelui', 'слънчоглед'],
  };
  for (const [crop, texts] of Object.entries(names))
    for (const text of texts) assert.equal(matchCrop(text), crop, text);
});

test('a name that could be another crop matches none', () => {
  const texts = `Sweet potato|Sweet corn|Wheat|Maize|Beans|Clover|Pea + oats|Rye/vetch|Spring onion|
    Rye grass|Wild oats|Rye?|WW|Řepa salátová|CARTOF DULCE|захарна царевица||constructor`;
  for (const text of texts.split('|')) assert.equal(matchCrop(text), null, text);
});

test('an unknown name suggests the crops that it may mean', () => {
  assert.equal(likelyCrops('WW2')[0], 'winter-wheat');
  assert.equal(likelyCrops('Winter barley (Bolton)')[0], 'winter-barley');
  assert.deepEqual(likelyCrops('Maize'), ['grain-maize', 'silage-maize']);
});

// What the publisher's class must hold for each of our crops, where that is not our own id.
const CLASS_OF = {
  'winter-wheat': 'winter_common_soft_wheat',
  'spring-wheat': 'spring_common_soft_wheat',
  'durum-wheat': 'durum',
  'winter-barley': '^(winter_)?barley',
  'grain-maize': 'grain_maize',
  'silage-maize': 'silo_maize',
  'grass-ley': 'temporary_grass|poaceae',
  'permanent-grass': 'pasture',
  'faba-bean': 'beans',
  'common-bean': 'beans',
  'red-clover': 'clover',
  linseed: 'flax',
  pea: '^peas|legumes_harvested_green',
};
// Model-labelled: the publisher has these under another crop's class, or under none.
const MISCLASSED = {
  'Peluška zimní': 'pea',
  'ORZOAICĂ de toamnă': 'winter-barley',
  'ORZOAICĂ de primăvară': 'spring-barley',
  BOB: 'faba-bean',
  'MĂZĂRICHE DE TOAMNĂ': 'vetch',
  SPARCETĂ: 'sainfoin',
};
const COMMON_CLASSES =
  /wheat$|_barley$|spelt$|triticale$|(^|_)rye$|_oats$|silo_maize|^sunflower|soybeans|sugar_beet|(^|season_)potatoes|^lentils|^chickpeas|^rice/;

for (const [country, count] of Object.entries({ CZ: 193, RO: 128, BG: 54 }))
  test(`${country}'s common arable crops match, and none a wrong crop`, needsSamples, () => {
    const text = readFileSync(samplePath(`crop-names/${country}.csv`), 'utf8');
    const declared = Papa.parse(text, { header: true, skipEmptyLines: true }).data.map((row) => ({
      name: row.crop_name,
      published: row.EC_hcat_n,
      crop: matchCrop(row.crop_name),
    }));
    const matched = declared.filter(({ crop }) => crop);
    const isRight = ({ name, crop, published }) =>
      MISCLASSED[name] === crop || published.match(CLASS_OF[crop] ?? crop.replace('-', '_'));

    assert.deepEqual(
      matched.filter((each) => !isRight(each)),
      [],
    );
    assert.deepEqual(
      declared.filter(({ crop, published }) => !crop && COMMON_CLASSES.test(published)),
      [],
    );
    assert.equal(matched.length, count);
  });

test('a search that finds no name offers the crops that it may mean, and the text itself', () => {
  const { related, ownText } = searchCrops(['faba-bean', 'rye'], 'corn', String);
  assert.deepEqual([related, ownText], [['grain-maize', 'silage-maize'], 'corn']);
});

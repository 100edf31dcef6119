import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { FILE_LIMITS, readFarmFile } from '../../../src/domain/exchange/index.js';
import { errorText } from '../../../src/utils/errorText.js';
import {
  feature,
  geoJson,
  inARow,
  kml,
  kmlPolygon,
  polygon,
  square,
  withPart,
  workbook,
} from '../../support/farmFiles.js';

const MEGABYTE = 1024 * 1024;
const SHEET = 'xl/worksheets/sheet1.xml';
const book = await workbook({
  Crops: [
    ['Field', 2025],
    ['North', 'Rye'],
  ],
});
const map = kml([`<name>Côte</name>${kmlPolygon(square())}`]);
const farmOf = (count) => geoJson(inARow(...Array.from({ length: count }, (_, id) => ({ id }))));
const cutShort = (bytes) => bytes.subarray(0, bytes.length - 40);
const inMetres = square().map((point) => point.map((degrees) => degrees * 100000));

/** A KMZ whose directory says that its map unpacks to so many bytes. */
function kmzDeclaring(size) {
  const zip = Buffer.from(zipSync({ 'doc.kml': map }));
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

const REFUSALS = {
  'projected-coordinates': { 'utm.geojson': geoJson([feature({}, polygon(inMetres))]) },
  shapefile: {
    'renamed.geojson': Buffer.from('0000270a00000000', 'hex'),
    'fields.dbf': 'table',
    'fields.zip': zipSync({ 'farm/fields.SHP': map }),
  },
  'old-excel': {
    'locked.xlsx': Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    'from-a-portal.xls': '<table></table>',
  },
  'not-unicode': {
    'windows-1250.csv': Buffer.from('Pole;2025\nU lesa;P\x9aenice ozim\xe1', 'latin1'),
    'utf-16-with-no-bom.csv': Buffer.from('Field,2025\nNorth,Rye', 'utf16le'),
    'latin-1.kml': Buffer.from(String(map), 'latin1'),
  },
  damaged: {
    'cut.xlsx': cutShort(book),
    'cut.geojson': cutShort(farmOf(2)),
    'cut.kml': cutShort(map),
    'cut-sheet.xlsx': withPart(book, SHEET, (xml) => xml.slice(0, xml.indexOf('<row r="2"') + 20)),
    'text.xlsx': 'Field,2025',
    'understated.kmz': kmzDeclaring(100),
  },
  'broken-quote': { 'open-quote.csv': 'Field,2025\n"North,Rye\nSouth,Pea' },
  'too-many-fields': { '501.geojson': farmOf(501) },
  'file-too-large': { 'large.csv': new Uint8Array(FILE_LIMITS.fileMb * MEGABYTE + 1) },
  'unpacked-too-large': {
    'bomb.kmz': zipSync(
      { 'doc.kml': new Uint8Array(FILE_LIMITS.unpackedMb * MEGABYTE + 1) },
      { level: 1 },
    ),
  },
  'too-many-cells': {
    'endless.csv': `Field,2025${'\nA,Rye'.repeat(FILE_LIMITS.rows + 1)}`,
    'stray-cell.xlsx': withPart(book, SHEET, (xml) => xml.replace('r="B2"', 'r="XFD9000"')),
  },
  'empty-file': { 'empty.csv': '' },
  'no-boundaries': { 'none.geojson': geoJson([]), 'none.kml': kml([]) },
  'no-table': {
    'no-years.csv': 'Field,Crop\nNorth,Rye',
    'years-of-sowing.csv': 'Field,Year sown,Crop\nNorth,2023,Rye\nSouth,2024,Pea\nEast,2024,Pea',
    'counted-years.csv': 'Field,Year 9,Year 10,Year 11\nNorth,Rye,Pea,Oats',
    'yields.csv': 'Field,2024,2025\nNorth,5.5,6.1',
  },
  'unknown-format': {
    'photo.jpg': Buffer.from('ffd8ffe000104a46', 'hex'),
    'plan.ods': zipSync({ 'content.xml': map }),
    'track.gpx': '<gpx></gpx>',
    'settings.json': '{ "units": "ha" }',
  },
};

for (const [code, files] of Object.entries(REFUSALS))
  for (const [name, content] of Object.entries(files))
    test(`${name} is refused as ${code}, with a message of its own`, () =>
      assert.rejects(readFarmFile(Buffer.from(content), name), (error) => {
        assert.equal(error.code, code);
        assert.notEqual(errorText(error, 'exchange'), errorText(new Error(), 'exchange'));
        assert.doesNotMatch(errorText(error, 'exchange'), /\{\{/);
        return true;
      }));

test('500 fields are not too many', async () => {
  assert.equal((await readFarmFile(farmOf(500), 'farm.geojson')).fields.length, 500);
});

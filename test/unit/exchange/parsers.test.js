import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { CROP_IDS, cropName } from '../../../src/domain/crops/index.js';
import { readFarmFile } from '../../../src/domain/exchange/index.js';
import { boundaryProblem } from '../../../src/domain/fields/boundary.js';
import {
  feature,
  geoJson,
  inARow,
  kml,
  kmlPolygon,
  polygon,
  ring,
  square,
  workbook,
} from '../../support/farmFiles.js';
import { cropsByName } from '../../support/exchangeAccount.js';

const check = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property), { seed: 4, numRuns });

const WORDS = {
  en: { field: 'Field name', year: 'Harvest year', crop: 'Crop', area: 'Area, ha', total: 'Total' },
  bg: { field: 'Парцел', year: 'Година', crop: 'Култура', area: 'Площ, дка', total: 'Общо' },
  cs: { field: 'Pozemek', year: 'Rok', crop: 'Plodina', area: 'Výměra', total: 'Celkem' },
  ro: { field: 'Tarla', year: 'An', crop: 'Cultura', area: 'Suprafaţa', total: 'Total' },
};
const YEAR_FORMS = [
  (year) => year,
  (year) => `${year - 1}/${String(year).slice(2)}`,
  (year) => `${year - 1}-${year}`,
  (year) => `Y${year}`,
  (year) => `crop_${year}`,
];
const LAYOUTS = {
  across: ({ names, years, words, yearCell, cropCell }) => [
    [words.field, words.area, ...years.map(yearCell)],
    ...names.map((name) => [name, '12,5', ...years.map((year) => cropCell(name, year))]),
    [words.total, '1 250,5'],
  ],
  down: ({ names, years, words, yearCell, cropCell }) => [
    [words.year, ...names],
    ...years.map((year) => [yearCell(year), ...names.map((name) => cropCell(name, year))]),
  ],
  long: ({ names, years, words, yearCell, cropCell }) => [
    [words.year, words.area, words.field, words.crop],
    ...names.flatMap((name) =>
      years.map((year) => [yearCell(year), '12,5', name, cropCell(name, year)]),
    ),
    [words.total, '1 250,5'],
  ],
};
const NAMES = `Long Acre|Field 7|Top Field|Paddock|12|0801/3|1901/2|Za řekou|Могилата|Lângă drum|
  Brook, upper|Bob|The "Ten"|10 ha|Rye|Last Field|Cover|A;B`.split(/\|\s*/);
const CROPS = [...CROP_IDS, 'WW', 'Outdoor pigs', 'Sweet potato', 'Cover crop'];

const farms = fc
  .record({
    names: fc.shuffledSubarray(NAMES, { minLength: 1, maxLength: 6 }),
    years: fc.shuffledSubarray([1999, 2000, 2023, 2024, 2025, 2026], { minLength: 1 }),
    cells: fc.array(fc.option(fc.constantFrom(...CROPS)), { minLength: 36, maxLength: 36 }),
  })
  .filter(({ cells }) => cells[0]);
const habits = fc.record({
  layout: fc.constantFrom(...Object.keys(LAYOUTS)),
  language: fc.constantFrom(...Object.keys(WORDS)),
  yearCell: fc.constantFrom(...YEAR_FORMS),
  shouts: fc.boolean(),
  title: fc.constantFrom([], [['Osevní plán 2025']], [['Home Farm', '', 'Printed 2026'], []]),
  margin: fc.nat(2),
  gap: fc.option(fc.nat(8)),
  saved: fc.constantFrom(',', ';', '\t', 'xlsx'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  encoding: fc.constantFrom('utf8', 'utf16le'),
});

function save(table, { title, margin, gap, saved, newline, encoding }) {
  if (gap) table.splice(gap, 0, []);
  const rows = [...title, ...table].map((row) =>
    Array.from(
      { length: margin + Math.max(3, table[0].length) },
      (_, i) => row[i - margin] || null,
    ),
  );
  if (saved === 'xlsx') return workbook({ Notes: [['See the next sheet']], Plan: rows });
  return Buffer.from(`\ufeff${Papa.unparse(rows, { delimiter: saved, newline })}`, encoding);
}

test('a farm reads the same however its sheet is laid out, worded and saved', () =>
  check(400, farms, habits, async ({ names, years, cells }, habit) => {
    const cropAt = (name, year) => cells[names.indexOf(name) * 6 + years.indexOf(year)];
    const typed = (text) => (habit.shouts ? ` ${text.toUpperCase()}  ` : text);
    const words = Object.fromEntries(
      Object.entries(WORDS[habit.language]).map(([key, word]) => [key, typed(word)]),
    );
    function cropCell(name, year) {
      const crop = cropAt(name, year);
      return CROP_IDS.includes(crop) ? typed(cropName(crop, habit.language)) : crop;
    }
    const table = LAYOUTS[habit.layout]({
      names,
      years,
      words,
      cropCell,
      yearCell: habit.yearCell,
    });

    const file = await readFarmFile(await save(table, habit), 'attachment');
    const historyOf = (name) =>
      years.map((year) => [year, cropAt(name, year)]).filter(([, crop]) => crop);
    const fields = names.map((name) => ({ name, crops: Object.fromEntries(historyOf(name)) }));
    // A field with no crop at all need not be listed.
    const empty = Object.fromEntries(names.map((name) => [name, {}]));
    assert.deepEqual({ ...empty, ...cropsByName(file) }, cropsByName({ fields }));
    assert.deepEqual(file.skipped, []);
  }));

/** Reading gives fields that may be stored, or a refusal that has a message; never a crash. */
async function assertSound(bytes, name) {
  const file = await readFarmFile(bytes, name).catch((error) => {
    if (!/^[a-z-]+$/.test(error.code ?? '')) throw error;
  });
  for (const field of file?.fields ?? []) {
    assert.match(field.name, /^.{1,60}$/s);
    assert.equal(field.boundary ? boundaryProblem(field.boundary) : null, null);
    for (const [year, crop] of Object.entries(field.crops))
      assert.match(`${year} ${crop}`, /^\d{4} .{1,60}$/s);
  }
  return file;
}

test('any scrawl of rings becomes valid fields or is skipped with a reason', () => {
  const corner = fc.tuple(fc.nat(6), fc.nat(6)).map((steps) => steps.map((step) => step * 50));
  const scrawl = fc.array(corner, { minLength: 3, maxLength: 9 }).map((each) => ring(...each));
  return check(400, fc.array(scrawl, { minLength: 1, maxLength: 3 }), async (rings) => {
    const { fields, skipped } = await assertSound(geoJson([feature({}, polygon(...rings))]));
    assert.ok(fields.length + skipped.length > 0);
  });
});

test('no jumble of headings, years and crops crashes the reader', () => {
  const cell = fc.constantFrom(
    ...'|||Field|Crop|Year|Yield|2024|2025|Rye|WW|5|North|Total'.split('|'),
  );
  return check(600, fc.array(fc.array(cell, { maxLength: 7 }), { maxLength: 8 }), (rows) =>
    assertSound(Buffer.from(rows.join('\n')), 'farm.csv').then(() => true),
  );
});

test('no JSON in place of a part of a feature crashes the reader', () => {
  const type = fc.constantFrom(
    'Polygon',
    'MultiPolygon',
    'LineString',
    'MultiLineString',
    'GeometryCollection',
  );
  const any = fc.jsonValue({ maxDepth: 4 });
  const geometry = fc.oneof(
    any,
    fc.constant(polygon(square())),
    fc.record({ type, coordinates: any, geometries: any }),
  );
  const properties = fc.oneof(any, fc.record({ name: any, 2025: any }));
  const features = fc.array(fc.oneof(any, fc.record({ id: any, properties, geometry })), {
    maxLength: 4,
  });
  return check(300, features, (each) => assertSound(geoJson(each)).then(() => true));
});

test('no damage to a file crashes the reader', async () => {
  const map = kml([`<name>North</name>${kmlPolygon(square())}`]);
  const files = fc.constantFrom(
    map,
    zipSync({ 'doc.kml': map }),
    geoJson(inARow({ name: 'North', 2025: 'Rye' })),
    await workbook({
      Crops: [
        ['Field', 2025],
        ['North', 'Rye'],
      ],
    }),
  );
  await check(400, files, fc.noBias(fc.nat()), fc.nat(255), async (whole, at, byte) => {
    await assertSound(Uint8Array.from(whole).with(at % whole.length, byte));
  });
});

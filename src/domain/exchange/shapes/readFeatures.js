import { LIMITS } from '@fieldturn/contract';
import { bbox } from '@turf/bbox';
import { codedError } from '../../codedError.js';
import { areaHaOf } from '../../fields/boundary.js';
import { clipName, nameKey, withDistinctNames } from '../names.js';
import { createCropReader } from '../tables/cells.js';
import { unreadColumns } from '../tables/columns.js';
import { nameColumnsOf, nameIn } from '../tables/nameColumns.js';
import { overlapOf } from './clipping.js';
import { featureTable } from './featureTable.js';
import { partsOf } from './parts.js';

const groundKey = (boundary) => `${bbox(boundary)} ${areaHaOf(boundary).toFixed(4)}`;

/** Registers list a field once for each year, and a layer copied twice lists it twice. */
function continues(known, { given, crops }) {
  const years = Object.keys(crops);
  if (nameKey(known.given) === nameKey(given))
    return years.every((year) => (known.crops[year] ?? crops[year]) === crops[year]);
  return known.isOneYear && years.length === 1 && !(years[0] in known.crops);
}

const REDRAWN_OVERLAP = 0.8;
const lastYearOf = ({ crops }) => Math.max(...Object.keys(crops));

/** A register may also redraw a field a little from one year to the next. */
const isRedrawn = (known, field) =>
  !(lastYearOf(field) in known.crops) &&
  overlapOf(known.boundary, field.boundary) >= REDRAWN_OVERLAP;

export async function readFeatures(features, { nameColumn, unnamed, onProgress }) {
  if (!features.length) throw codedError('no-boundaries');
  const table = featureTable(features);
  const nameColumns = nameColumnsOf(table, nameColumn);
  const readCrop = createCropReader();
  const byGround = new Map();
  const byName = new Map();
  const found = [];
  const skipped = [];

  function add(field) {
    const ground = groundKey(field.boundary);
    const known = byGround.get(ground);
    if (known && continues(known, field)) return Object.assign(known.crops, field.crops);

    const name = field.isOneYear && nameKey(field.given);
    const namesakes = (name && byName.get(name)) || [];
    const earlier = namesakes.find((each) => isRedrawn(each, field));
    if (earlier) {
      if (lastYearOf(field) > lastYearOf(earlier)) earlier.boundary = field.boundary;
      return Object.assign(earlier.crops, field.crops);
    }

    byName.set(name, [...namesakes, field]);
    byGround.set(ground, field);
    if (found.push(field) > LIMITS.fields)
      throw codedError('too-many-fields', { limit: LIMITS.fields });
  }

  for (const row of table.rows) {
    await onProgress((row.place - 1) / features.length);
    const given = nameIn(row, nameColumns);
    const name = clipName(given || `${unnamed} ${row.place}`);
    const texts = table.cropsOf(row);
    const dated = texts.filter(([year]) => year).map(([year, text]) => [year, readCrop(text)]);
    if (dated.length < texts.length) skipped.push({ name, reason: 'no-year' });

    const parts = partsOf(row.geometry);
    for (const { problem, ...part } of parts) {
      if (problem)
        skipped.push({ name, reason: problem, ...(parts.length > 1 && { isPart: true }) });
      else add({ ...part, name, given, crops: Object.fromEntries(dated), isOneYear: table.isLong });
    }
  }

  if (!found.length && skipped.some(({ reason }) => reason === 'not-degrees'))
    throw codedError('projected-coordinates');
  const fields = withDistinctNames(found);
  return {
    fields: fields.map(({ name, boundary, crops }) => ({ name, boundary, crops })),
    skipped: [...skipped, ...unreadColumns(table, nameColumns[0]?.column)],
    repaired: fields.filter((field) => field.repaired).map((field) => field.name),
    nameColumns,
  };
}

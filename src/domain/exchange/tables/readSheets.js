import { codedError } from '../../codedError.js';
import { clipName, distinctNames, nameKey } from '../names.js';
import { createCropReader, isQuantity } from './cells.js';
import { findTables } from './findTables.js';
import { isTotalLabel } from './headings.js';
import { fillMerged } from './layouts.js';
import { nameColumnsOf } from './nameColumns.js';
import { knownShare, sampleCrops } from './table.js';

const ROWS_PER_REPORT = 500;

/** Parts the tables of crops from those of yields, varieties and notes, which look the same. */
function chooseTables(tables) {
  const judged = tables.map((table) => {
    const texts = sampleCrops(table);
    return { ...table, texts, known: knownShare(texts) };
  });
  const worded = judged.filter(({ texts }) => !texts.every(isQuantity));
  if (!worded.length) {
    const coded = judged.find(({ texts }) => texts.every((text) => /^\d+$/.test(text)));
    return { used: coded ? [coded] : [], unused: [] };
  }
  const enough = worded.reduce((best, { known }) => Math.max(best, known), 0) / 4;
  return {
    used: worded.filter(({ known }) => known >= enough),
    unused: worded.filter(({ known }) => known < enough),
  };
}

/** Drops the lines of text that follow a table after a gap. */
function withoutFootnotes({ rows, titles }) {
  let end = rows.findLastIndex(({ cells }) => cells.filter(Boolean).length > 1) + 1;
  const goesOn = ({ place, cells }) =>
    (end === 0 || place === rows[end - 1].place + 1) && cells.length >= titles.length;
  while (end < rows.length && goesOn(rows[end])) end++;
  return rows.slice(0, end);
}

function createCollector() {
  const readCrop = createCropReader();
  const latestByName = new Map();
  const fields = [];
  const skipped = [];

  function fieldFor(name, crops, table) {
    const key = nameKey(name);
    const known = latestByName.get(key);
    const differs = ([year, crop]) => (known.crops[year] ?? crop) !== crop;
    // Two rows of one name that tell different histories are two fields.
    if (known && (table.isLong || known.table !== table || !crops.some(differs))) return known;
    const field = { name: clipName(name), crops: {}, table };
    latestByName.set(key, field);
    fields.push(field);
    return field;
  }

  function add(row, name, table) {
    const texts = table.cropsOf(row);
    const hasOnlyFigures = texts.every((pair) => isQuantity(pair[1]));
    if (hasOnlyFigures && (!name || row.cells.some((cell) => cell && isTotalLabel(cell)))) return;
    const place = table.isTurned ? { column: row.place } : { row: row.place };
    const skip = (reason, details) => skipped.push({ name, reason, ...place, ...details });
    if (!name) return skip('no-name');
    // An unquoted comma has pushed the row's crops under the wrong years.
    if (row.cells.slice(table.titles.length).some(Boolean)) return skip('extra-cells');

    const crops = texts.map(([year, text]) => [year, readCrop(text)]);
    if (crops[0]?.[0] === null) return skip('no-year');
    const field = fieldFor(name, crops, table);
    for (const [year, crop] of crops)
      if ((field.crops[year] ??= crop) !== crop) skip('second-crop', { year, crop });
  }

  return { add, fields, skipped };
}

export async function readSheets(sheets, { nameColumn, onProgress }) {
  const tables = sheets
    .flatMap(findTables)
    .map((table) => ({ ...table, nameColumns: nameColumnsOf(table, nameColumn) }))
    .filter((table) => table.nameColumns.length);
  const { used, unused } = chooseTables(tables);
  if (!used.length) throw codedError('no-table');
  const { add, fields, skipped } = createCollector();

  for (const [done, table] of used.entries()) {
    const [{ column }] = table.nameColumns;
    const rows = table.isLong
      ? fillMerged(withoutFootnotes(table), column)
      : withoutFootnotes(table);
    for (let i = 0; i < rows.length; i++) {
      if (i % ROWS_PER_REPORT === 0) await onProgress((done + i / rows.length) / used.length);
      add(rows[i], rows[i].cells[column] ?? '', table);
    }
  }

  const names = distinctNames(fields);
  return {
    fields: fields.map(({ name, crops }, i) => ({
      name: names[i],
      crops,
      ...(names[i] !== name && { sharedName: name }),
    })),
    skipped: [
      ...skipped,
      ...unused.map((table) => ({ name: table.sheetName, reason: 'other-table' })),
    ],
    repaired: [],
    nameColumns: used[0].nameColumns,
  };
}

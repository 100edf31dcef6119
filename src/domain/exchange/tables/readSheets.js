import { codedError } from '../../codedError.js';
import { findTables } from '../layouts/findTables.js';
import { clipName, distinctNames } from '../names.js';
import { createCropReader, isQuantity } from './cells.js';
import { unreadColumns } from './columns.js';
import { isAsideHeading, isCoverHeading } from './headings.js';
import { nameColumnsOf } from './nameColumns.js';
import { byField, readRow, rowsToRead } from './readRows.js';
import { areCodes, knownShare, sampleCrops } from './samples.js';

const ROWS_PER_REPORT = 500;

const isTitledAside = ({ caption, sheetName }) =>
  [caption, sheetName]
    .map((title) => title.replace(/\d/g, ''))
    .some((title) => isAsideHeading(title) || isCoverHeading(title));

/** Parts the tables of crops from those of yields, varieties and cover crops, which look the same. */
function chooseTables(tables) {
  const judged = tables.map((table) => {
    const texts = sampleCrops(table);
    return { ...table, texts, known: knownShare(texts), hasWords: !texts.every(isQuantity) };
  });
  const worded = judged.filter((table) => table.hasWords);
  if (!worded.length) {
    const coded = judged.find(({ texts }) => areCodes(texts));
    return { used: coded ? [coded] : [], unused: [] };
  }
  const main = worded.every(isTitledAside) ? worded : worded.filter((each) => !isTitledAside(each));
  const enough = main.reduce((best, { known }) => Math.max(best, known), 0) / 4;
  const cropWords = new Set(main.flatMap(({ known, texts }) => (known >= enough ? texts : [])));
  const sharesCrops = ({ texts }) =>
    texts.filter((text) => cropWords.has(text)).length >= texts.length / 2;
  const used = new Set(main.filter(sharesCrops));
  return {
    used: [...used],
    unused: worded.filter((table) => !used.has(table) && table.texts.length > 1),
  };
}

export async function readSheets(sheets, { nameColumn, onProgress }) {
  const tables = sheets
    .flatMap(findTables)
    .map((table) => ({ ...table, nameColumns: nameColumnsOf(table, nameColumn) }))
    .filter((table) => table.nameColumns.length);
  const { used, unused } = chooseTables(tables);
  if (!used.length) throw codedError('no-table');
  const readCrop = createCropReader();
  const fieldsByKey = new Map();
  const skipped = [];

  for (const [done, table] of used.entries()) {
    const skip = ({ place }, details) =>
      skipped.push({ ...details, [table.isTurned ? 'column' : 'row']: place });
    const rows = rowsToRead(table);
    const entries = [];
    for (const [i, row] of rows.entries()) {
      if (i % ROWS_PER_REPORT === 0) await onProgress((done + i / rows.length) / used.length);
      const entry = readRow(row, table, readCrop);
      if (entry?.reason) skip(row, entry);
      else if (entry) entries.push({ ...entry, row });
    }

    for (const [key, ofField] of byField(entries, table)) {
      const field = fieldsByKey.get(key) ?? { name: clipName(ofField[0].name), crops: {} };
      fieldsByKey.set(key, field);
      for (const { name, crops, row } of ofField)
        for (const [year, crop] of crops)
          if ((field.crops[year] ??= crop) !== crop)
            skip(row, { name, reason: 'second-crop', year, crop });
    }
  }

  const fields = [...fieldsByKey.values()];
  const names = distinctNames(fields);
  return {
    fields: fields.map(({ name, crops }, i) => ({
      name: names[i],
      crops,
      ...(names[i] !== name && { sharedName: name }),
    })),
    skipped: [
      ...skipped,
      ...used.flatMap((table) => unreadColumns(table, table.nameColumns[0].column)),
      ...unused.map((table) => ({ name: table.caption || table.sheetName, reason: 'other-table' })),
    ],
    repaired: [],
    nameColumns: used[0].nameColumns,
  };
}

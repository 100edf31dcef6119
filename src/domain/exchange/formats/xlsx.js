import { DOMParser } from '@xmldom/xmldom';
import { strFromU8, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { sumBy } from '../../collect.js';
import { checkSheetSize } from '../limits.js';
import { cellText } from '../tables/cells.js';
import { orDamaged } from './damaged.js';

const FILLED_CELL = / r="([A-Z]{1,3})(\d+)"[^<>/]{0,200}>/g;
const MERGED_RANGE = /mergeCell ref="([A-Z]{1,3})(\d+):([A-Z]{1,3})(\d+)"/g;

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** What the library does not tell of a part: the size it will pad it to, and its merged ranges. */
function survey(part) {
  const xml = strFromU8(part);
  let width = 0;
  let height = 0;
  for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
    width = Math.max(width, columnNumber(letters));
    height = Math.max(height, Number(row));
  }
  const ranges = Array.from(xml.matchAll(MERGED_RANGE), ([, left, top, right, bottom]) => ({
    left: columnNumber(left) - 1,
    top: top - 1,
    right: Math.min(columnNumber(right), width),
    bottom: Math.min(bottom, height),
  }));
  const merged = sumBy(ranges, (each) =>
    Math.abs((each.right - each.left) * (each.bottom - each.top)),
  );
  return { ranges, rows: height, cells: Math.max(width * height, merged) };
}

/** The path of each sheet's part, by the sheet's name. */
function sheetPaths(parts) {
  const elements = (path, tag) =>
    Array.from(
      new DOMParser()
        .parseFromString(strFromU8(parts[path]).trim(), 'text/xml')
        .getElementsByTagNameNS('*', tag),
      ({ attributes }) =>
        Object.fromEntries(Array.from(attributes, ({ localName, value }) => [localName, value])),
    );
  const paths = new Map(
    elements('xl/_rels/workbook.xml.rels', 'Relationship').map(({ Id, Target }) => [
      Id,
      Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`,
    ]),
  );
  return new Map(elements('xl/workbook.xml', 'sheet').map(({ name, id }) => [name, paths.get(id)]));
}

/** By row and column, the `text` of the merged cell there and the `offset` from its first column. */
function mergedCells(rows, ranges = []) {
  const merged = [];
  for (const { left, top, right, bottom } of ranges) {
    const text = rows[top]?.[left];
    for (let row = top; text && row < bottom; row++)
      for (let column = left; column < right; column++)
        (merged[row] ??= [])[column] = { text, offset: column - left };
  }
  return merged;
}

export async function readWorkbook(archive, onProgress) {
  const parts = await archive.unpack(/\.(xml|rels)$/);
  await onProgress(0.1);
  const surveys = new Map(Object.entries(parts).map(([path, part]) => [path, survey(part)]));
  const total = (size) => sumBy([...surveys.values()], (each) => each[size]);
  // The library pads every row out to the farthest cell, so one stray cell could fill the memory.
  checkSheetSize({ rows: total('rows'), cells: total('cells') });
  await onProgress(0.4);
  // The library unpacks large parts in a Worker, which Hermes lacks, so it gets them unpacked.
  const sheets = await orDamaged(() => readExcelFile(zipSync(parts, { level: 0 })));
  await onProgress(0.9);
  const paths = await orDamaged(() => sheetPaths(parts));
  // A sheet that is only a chart has no data.
  return sheets.map(({ sheet, data = [] }) => {
    const rows = data.map((row) => row.map(cellText));
    return { name: sheet, rows, merged: mergedCells(rows, surveys.get(paths.get(sheet))?.ranges) };
  });
}

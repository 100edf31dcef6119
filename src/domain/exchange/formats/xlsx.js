import { strFromU8, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { codedError } from '../../codedError.js';
import { sumBy } from '../../collect.js';
import { FILE_LIMITS } from '../limits.js';
import { cellText } from '../tables/cells.js';
import { orDamaged } from './damaged.js';

const FILLED_CELL = / r="([A-Z]{1,3})(\d+)"[^<>/]{0,200}>/g;

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

// The library pads every row out to the farthest cell, so one stray cell could fill the memory.
function paddedCellCount(part) {
  let width = 0;
  let height = 0;
  for (const [, letters, row] of strFromU8(part).matchAll(FILLED_CELL)) {
    width = Math.max(width, columnNumber(letters));
    height = Math.max(height, Number(row));
  }
  return width * height;
}

export async function readWorkbook(archive) {
  const parts = await archive.unpack(/\.(xml|rels)$/);
  if (sumBy(Object.values(parts), paddedCellCount) > FILE_LIMITS.cells)
    throw codedError('too-many-cells');
  // The library unpacks large parts in a Worker, which Hermes lacks, so it gets them unpacked.
  const sheets = await orDamaged(() => readExcelFile(zipSync(parts, { level: 0 })));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(cellText)),
  }));
}

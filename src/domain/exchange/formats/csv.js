import Papa from 'papaparse';
import { codedError } from '../../codedError.js';
import { sumBy } from '../../collect.js';
import { findTables } from '../layouts/findTables.js';
import { checkSheetSize } from '../limits.js';
import { cellText } from '../tables/cells.js';
import { sampleCrops } from '../tables/samples.js';
import { encodeText } from './text.js';

const DELIMITERS = [',', ';', '\t', '|'];
const TRIAL_ROWS = 100;
// A spreadsheet runs a cell that starts with one of these signs, unless an apostrophe comes first.
const FORMULA = /^'*[=+\-@]/;

function readCell(cell) {
  if (cell[0] === "'" && FORMULA.test(cell)) return cellText(cell.slice(1));
  // Papa keeps the quotes of a cell that has a space before them.
  return cellText(cell[0] === ' ' ? cell.replace(/^ +"(.*)" *$/, '$1') : cell);
}

function parse(text, name, options) {
  const { data, errors } = Papa.parse(text, { newline: '\n', ...options });
  // Plain TSV has no quoting, so a cell may start with a quoted word.
  if (options.delimiter === '\t' && errors.some(({ code }) => code === 'InvalidQuotes'))
    return parse(text, name, { ...options, fastMode: true });
  return { name, rows: data.map((row) => row.map(readCell)), errors };
}

/** A spreadsheet saves every formatted row, which may be a million empty ones. */
function withoutEmptyTail(text) {
  let end = text.length;
  while (end > 0 && (text[end - 1] === '\n' || DELIMITERS.includes(text[end - 1]))) end--;
  return text.slice(0, text.indexOf('\n', end) + 1 || undefined);
}

function countOf(sign, text) {
  let count = 0;
  for (let at = text.indexOf(sign); at >= 0; at = text.indexOf(sign, at + 1)) count++;
  return count;
}

export function readCsv(source, name) {
  const text = withoutEmptyTail(source.replace(/\r\n?/g, '\n'));
  // Papa's own guess is misled by decimal commas. The right delimiter is the one that shows crops.
  const [{ delimiter }] = DELIMITERS.map((each) => {
    const tables = findTables(parse(text, name, { delimiter: each, preview: TRIAL_ROWS }));
    return { delimiter: each, found: sumBy(tables, (table) => 1 + sampleCrops(table).length) };
  }).sort((a, b) => b.found - a.found);

  checkSheetSize({ rows: countOf('\n', text), cells: countOf(delimiter, text) });
  const { errors, ...sheet } = parse(text, name, { delimiter });
  // An open quote swallows the rows after it.
  if (errors.length) throw codedError('broken-quote', { row: errors[0].row + 1 });
  return sheet;
}

/** Excel takes a file for UTF-8 only when it starts with a BOM. */
export const writeCsv = (rows, delimiter) =>
  encodeText(`\ufeff${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA })}\r\n`);

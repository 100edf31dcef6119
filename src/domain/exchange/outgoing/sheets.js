import writeExcelFile from 'write-excel-file/universal-single-thread';
import { cropColour } from '../../crops/catalogue.js';
import { writeCsv } from '../formats/csv.js';
import { cropCell } from '../tables/cells.js';
import { roundArea } from './report.js';

const WIDTH = { name: 30, area: 12, season: 20, total: 11 };
const BOLD = { fontWeight: 'bold' };

// The text format keeps a name such as "=1+1" from turning into a formula when it is edited.
const text = (value, style) => ({ value, type: String, format: '@', ...style });
const figure = (area, style) => ({
  value: roundArea(area),
  type: Number,
  format: '0.00',
  ...style,
});
const crop = (cell) =>
  text(cropCell(cell.label), {
    backgroundColor: cropColour(cell.crop),
    ...(cell.planned && { fontStyle: 'italic' }),
  });
const header = (titles) => titles.map((title) => text(String(title), BOLD));

const gridTable = ({ years, rows, area }, words) => [
  header([words.field, words.area, ...years]),
  ...rows.map((row) => [
    text(row.name),
    figure(row.area),
    ...row.cells.map((cell) => (cell ? crop(cell) : null)),
  ]),
  [text(words.total, BOLD), figure(area, BOLD)],
];

const totalsTable = ({ years, totals }, words) => [
  header([words.crop, ...years]),
  ...totals.map((total) => [
    crop(total),
    ...total.areas.map((area) => (area ? figure(area) : null)),
  ]),
];

export async function toXlsx(report, words) {
  const sheet = (name, data, widths) => ({
    sheet: name,
    data,
    columns: widths.map((width) => ({ width })),
    orientation: 'landscape',
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
  });
  const eachYear = (width) => report.years.map(() => width);
  const workbook = writeExcelFile([
    sheet(words.title, gridTable(report, words), [
      WIDTH.name,
      WIDTH.area,
      ...eachYear(WIDTH.season),
    ]),
    sheet(words.totals, totalsTable(report, words), [WIDTH.name, ...eachYear(WIDTH.total)]),
  ]);
  return new Uint8Array(await workbook.toArrayBuffer());
}

export function toCsv(report, words, format) {
  // Where the comma marks decimals, spreadsheets expect semicolons between cells.
  const hasDecimalComma = format.number(0.5, 1).includes(',');
  const plain = (cell) =>
    cell?.type === Number
      ? cell.value.toFixed(2).replace('.', hasDecimalComma ? ',' : '.')
      : (cell?.value ?? '');
  const rows = [
    ...gridTable(report, words),
    [],
    [text(words.totals)],
    ...totalsTable(report, words),
  ];
  return writeCsv(
    rows.map((row) => rows[0].map((_, column) => plain(row[column]))),
    hasDecimalComma ? ';' : ',',
  );
}

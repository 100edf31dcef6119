import { clipName } from '../names.js';
import { isQuantity, saysSomething } from './cells.js';
import { NAME_RANK, nameRank } from './headings.js';
import { SAMPLE_ROWS, sampleColumn, sampleOf } from './samples.js';

const EXAMPLES = 3;
const WEIGHT = { words: 1.1, variety: 0.9, clashes: 6 };
const MOST_CLASHES = 1 / 3;

/** The share of rows that would give a field a second crop in a year, were this column its name. */
function clashShare({ rows, cropsOf }, column) {
  const first = rows.slice(0, SAMPLE_ROWS);
  const crops = new Map();
  const clashing = first.filter((row) => {
    const [year, text] = cropsOf(row)[0] ?? [];
    const key = `${year} ${row.cells[column]}`;
    if (!crops.has(key)) crops.set(key, text);
    return year && row.cells[column] && crops.get(key) !== text;
  });
  return clashing.length / first.length;
}

/**
 * The columns that could name a table's fields, likeliest first, as `{ id, title, column,
 * examples, rank }`. The one whose id is `chosen` leads whatever it holds.
 */
export function nameColumnsOf(table, chosen) {
  const { titles, rows, isLong, namedBy = table.labels } = table;
  const sampled = sampleOf(rows).length;

  function describe(column) {
    const title = titles[column];
    const id = title && titles.indexOf(title) === column ? title : `#${column + 1}`;
    const texts = sampleColumn(rows, column);
    const values = [...new Set(texts)];
    const rank = nameRank(title);
    const isWords = !values.every(isQuantity);
    const isMeasure = !isWords && values.some((value) => /[.,]/.test(value));
    // Programs fill `name` with the layer's name, the farmer's, or "Untitled Polygon".
    const isConstant = values.length === 1 && texts.length > 2;
    const rankIfConstant = isLong ? NAME_RANK.fieldLike : NAME_RANK.code;
    const score =
      (isConstant ? Math.min(rank, rankIfConstant) : rank) +
      WEIGHT.words * isWords +
      WEIGHT.variety * (isMeasure ? 0 : values.length / sampled) -
      WEIGHT.clashes * Math.min(MOST_CLASHES, clashShare(table, column));
    return { id, title, column, rank, score, examples: values.slice(0, EXAMPLES).map(clipName) };
  }

  return namedBy
    .map(describe)
    .filter(({ examples, rank }) => examples.length || rank >= NAME_RANK.field)
    .sort((a, b) => (b.id === chosen) - (a.id === chosen) || b.score - a.score);
}

/** A row's name, from another column of field names or numbers where the first is blank. */
export function nameIn({ cells }, nameColumns) {
  const isSpare = ({ column, rank }) => rank >= NAME_RANK.fieldCode && saysSomething(cells[column]);
  return cells[nameColumns[0]?.column] || cells[nameColumns.find(isSpare)?.column] || '';
}

import { clipName } from '../names.js';
import { isQuantity } from './cells.js';
import { NAME_RANK, nameRank } from './headings.js';
import { sampleColumn, sampleOf } from './table.js';

const EXAMPLES = 3;

/**
 * The columns that could name a table's fields, likeliest first, as `{ id, title, column,
 * examples, rank }`. The one whose id is `chosen` leads whatever it holds.
 */
export function nameColumnsOf({ titles, rows, labels, isLong }, chosen) {
  const sampled = sampleOf(rows).length;

  function describe(column) {
    const title = titles[column];
    const id = title && titles.indexOf(title) === column ? title : `#${column + 1}`;
    const values = [...new Set(sampleColumn(rows, column))];
    const rank = nameRank(title);
    const variety = values.length / sampled;
    const isWords = !values.every(isQuantity);
    const isMeasure = !isWords && values.some((value) => /[.,]/.test(value));
    // Programs fill `name` with the layer's name, or with "Untitled Polygon".
    const isConstant = values.length === 1 && sampled > 2 && !isLong;
    const byHeading = isConstant ? Math.min(rank, NAME_RANK.code) : rank;
    const score = byHeading + (isWords ? 1.1 : 0) + (isMeasure ? 0 : variety * 0.9);
    return { id, title, column, rank, score, examples: values.slice(0, EXAMPLES).map(clipName) };
  }

  return labels
    .map(describe)
    .filter(({ examples, rank }) => examples.length || rank >= NAME_RANK.field)
    .sort((a, b) => (b.id === chosen) - (a.id === chosen) || b.score - a.score);
}

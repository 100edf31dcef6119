export const filledCount = (cells) => cells.filter(Boolean).length;

/** Each blank takes the text before it. */
export function spread(texts) {
  let last = '';
  return Array.from(texts, (text) => (last = text || last));
}

function withCell(row, column, text) {
  const cells = [...row.cells];
  cells[column] = text;
  return { ...row, cells };
}

export const fillDown = (rows, column) =>
  spread(rows.map(({ cells }) => cells[column])).map((text, i) => withCell(rows[i], column, text));

/** Fills a column that gives each value only on its first row. Mere gaps in a column stay. */
export function fillOmitted(rows, column) {
  const given = rows.map(({ cells }) => cells[column]).filter(Boolean);
  const blanks = rows.filter(({ cells }) => !cells[column] && filledCount(cells) > 1).length;
  const isOmitted =
    blanks > 1 &&
    (!rows[1].cells[column] || blanks > rows.length / 2) &&
    (blanks >= rows.length * 0.4 || new Set(given).size === given.length);
  return isOmitted ? fillDown(rows, column) : rows;
}

/** Gives a merged cell's text to each `column` that it covers from `origin`, where `counts` agrees. */
export const unmerge = (rows, counts) =>
  rows.map((row) => {
    if (!row.merged) return row;
    const cells = row.cells.map((cell, column) => {
      const cover = row.merged[column];
      return cover && counts(column - cover.offset, column) ? cover.text : cell;
    });
    return { ...row, cells };
  });

/** Drops the lines of text that follow a table after a gap. */
export function withoutFootnotes({ rows, titles }) {
  let end = rows.findLastIndex(({ cells }) => filledCount(cells) > 1) + 1;
  const goesOn = ({ place, cells }) =>
    (end === 0 || place === rows[end - 1].place + 1) && cells.length >= titles.length;
  while (end < rows.length && goesOn(rows[end])) end++;
  return rows.slice(0, end);
}

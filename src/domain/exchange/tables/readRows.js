import { groupBy } from '../../collect.js';
import { namesACrop } from '../../crops/matchCrop.js';
import { nameKey } from '../names.js';
import { isQuantity, saysSomething } from './cells.js';
import { NAME_RANK, isCoverHeading, isFarmHeading, isTotalLabel } from './headings.js';
import { nameIn } from './nameColumns.js';
import { fillOmitted, withoutFootnotes } from './rows.js';
import { sampleColumn } from './samples.js';

/** A table's rows, with those marked as cover crops last, so that a year's main crop is kept. */
export function rowsToRead(table) {
  const rows = withoutFootnotes(table);
  if (!table.isLong) return rows;
  const [{ column }, ...others] = table.nameColumns;
  const named = fillOmitted(rows, column);
  const kind = others.find((other) => sampleColumn(rows, other.column).some(isCoverHeading));
  if (!kind) return named;
  const byCover = groupBy(named, ({ cells }) => isCoverHeading(cells[kind.column]));
  return [false, true].flatMap((isCover) => byCover.get(isCover) ?? []);
}

/** A row as `{ name, crops }`, as `{ name, reason }` if it is skipped, or null for a total. */
export function readRow(row, table, readCrop) {
  const name = nameIn(row, table.nameColumns);
  const texts = table.cropsOf(row);

  if (isTotalLabel(name) && texts.every(([, text]) => /^\d/.test(text))) return null;
  if (texts.every((pair) => isQuantity(pair[1]))) {
    const isTotal = row.cells.some(isTotalLabel) || (texts.length && namesACrop(name));
    if (isTotal || !saysSomething(name)) return null;
    if (texts.length && table.hasWords) return { name, reason: 'only-figures' };
  }
  if (!name) return { name, reason: 'no-name' };
  // An unquoted comma has pushed the row's crops under the wrong years.
  if (row.cells.slice(table.titles.length).some(Boolean)) return { name, reason: 'extra-cells' };
  if (texts[0]?.[0] === null) return { name, reason: 'no-year' };
  return { name, crops: texts.map(([year, text]) => [year, readCrop(text)]) };
}

/** Gives a function from an entry to what tells it from the others of its name, if anything does. */
function distinction(namesakes, table) {
  const others = table.nameColumns.slice(1);
  const valuesIn = (columns) => (entry) =>
    columns.map(({ column }) => entry.row.cells[column]).join();
  const varies = (entries, valueOf) =>
    entries.length > 1 && new Set(entries.map(valueOf).filter(Boolean)).size > 1;

  if (!table.isLong) {
    const history = (entry) => JSON.stringify(entry.crops);
    return varies(namesakes, history) ? history : () => '';
  }
  const farm = valuesIn(others.filter(({ title }) => isFarmHeading(title)));
  const code = valuesIn(others.filter(({ rank }) => rank >= NAME_RANK.fieldLike));
  // A register may renumber a field from year to year, so only two codes in one year tell.
  const byYear = [...groupBy(namesakes, ({ crops }) => crops[0]?.[0])];
  const hasTwoCodes = byYear.some(([year, entries]) => year && varies(entries, code));
  const telling = [varies(namesakes, farm) && farm, hasTwoCodes && code].filter(Boolean);
  return (entry) => telling.map((valueOf) => valueOf(entry)).join();
}

/** A table's entries, `{ name, crops, row }`, as `[key, entries]` for each field that they are of. */
export const byField = (entries, table) =>
  [...groupBy(entries, ({ name }) => nameKey(name))].flatMap(([name, namesakes]) =>
    [...groupBy(namesakes, distinction(namesakes, table))].map(([mark, ofField]) => [
      `${name}\n${mark}`,
      ofField,
    ]),
  );

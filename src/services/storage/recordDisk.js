import { codedError } from '../../domain/codedError.js';
import { groupBy } from '../../domain/collect.js';
import { COLLECTIONS } from './collections.js';
import { openJournal } from './journal.js';
import { MIGRATIONS } from './migrations.js';

const FORMAT = 'format';
const ROWS = 'rows/';

const nameOf = ({ collection, key }) => `${ROWS}${collection}/${key}`;
const entryOf = (row) => [nameOf(row), row.records.length ? JSON.stringify(row.records) : ''];
const collectionIn = (name) => name.split('/')[1];

function parseRow(name, text, isWhole = () => true) {
  const [, collection, key] = name.split('/');
  try {
    const stored = JSON.parse(text || '[]');
    const records = stored.filter((record) => record?.id && (record.deletedAt || isWhole(record)));
    return { collection, key, records, damagedText: records.length < stored.length && text };
  } catch {
    return { collection, key, records: [], damagedText: text };
  }
}

const asideEntries = (rows) =>
  rows
    .filter((row) => row.damagedText)
    .map((row) => [`aside/${Date.now()}/${row.collection}/${row.key}`, row.damagedText]);

async function migrate(journal, steps, format) {
  const names = (await journal.list()).filter((name) => name.startsWith(ROWS));
  const oldRows = (await journal.read(names)).map(([name, text]) => parseRow(name, text));
  const before = {};
  for (const row of oldRows) (before[row.collection] ??= []).push(...row.records);
  const after = steps.reduce((data, step) => step(data), before);
  const newRows = Object.entries(after).flatMap(([collection, all]) =>
    [...groupBy(all, COLLECTIONS[collection].rowOf)].map(([key, records]) =>
      entryOf({ collection, key, records }),
    ),
  );
  const rows = new Map([...names.map((name) => [name, '']), ...newRows]);
  await journal.write([...rows, ...asideEntries(oldRows), [FORMAT, String(format)]]);
}

/** One user's records in AsyncStorage, as rows of `{ collection, key, records }`. */
export async function openRecordDisk(storage, uid, migrations = MIGRATIONS) {
  const journal = await openJournal(storage, `users/${uid}/`);
  const format = migrations.length + 1;
  const [[, formatText]] = await journal.read([FORMAT]);
  const stored = Number(formatText || format);
  if (!(stored <= format)) throw codedError('newer-format');
  if (stored < format) await migrate(journal, migrations.slice(stored - 1), format);
  if (!formatText) await journal.write([[FORMAT, String(format)]]);

  async function readRows(names) {
    const rows = (await journal.read(names)).map(([name, text]) =>
      parseRow(name, text, COLLECTIONS[collectionIn(name)].isWhole),
    );
    const damaged = rows.filter((row) => row.damagedText);
    if (damaged.length) await journal.write([...asideEntries(damaged), ...damaged.map(entryOf)]);
    return { rows, setAside: damaged.length };
  }

  const isReadAtStart = (name) =>
    name.startsWith(ROWS) && !COLLECTIONS[collectionIn(name)].onDemand;

  return {
    readAtStart: async () => readRows((await journal.list()).filter(isReadAtStart)),
    read: (collection, keys) => readRows(keys.map((key) => nameOf({ collection, key }))),
    write: (rows) => journal.write(rows.map(entryOf)),
    erase: journal.erase,
  };
}

import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { boxAround } from './boxes.js';
import { groupByPlace, prepareField } from './fields.js';
import { createHttp } from './http.js';
import { openDay } from './scene/day.js';
import { sceneFrom } from './scene/reading.js';
import { readItem } from './stac/item.js';
import { searchCatalog } from './stac/search.js';

const SEARCH_DEGREES = 1;
const SEARCHES_AT_ONCE = 4;
// A batch is neighbours within about one image block, and few enough to hold in memory.
const BATCH = { degrees: 0.1, km2: 200 };
const AHEAD = { batches: 4, km2: 600 };

const warn = ({ error, itemId, fieldId }) =>
  process.emitWarning(`Imagery skipped ${itemId ?? fieldId}: ${error.message}`);

async function findItems(http, fields, search, onProblem) {
  const inTurn = pLimit(SEARCHES_AT_ONCE);
  const searches = groupByPlace(fields, SEARCH_DEGREES).map((group) => {
    const bbox = boxAround(group.flatMap(({ bounds }) => [bounds, bounds.slice(2)]));
    return inTurn(() => searchCatalog(http, { ...search, bbox }, keep));
  });
  const items = new Map();

  function keep(feature, pageUrl) {
    try {
      const item = readItem(feature, pageUrl);
      if (item.date >= search.from && item.date <= search.to) items.set(item.id, item);
    } catch (error) {
      onProblem({ error, itemId: feature?.id });
    }
  }

  await Promise.all(searches).finally(inTurn.clearQueue);
  return [...items.values()];
}

function* inBatches(fields) {
  for (const neighbours of groupByPlace(fields, BATCH.degrees))
    while (neighbours.length) {
      let km2 = 0;
      const last = neighbours.findIndex((field) => (km2 += field.boxKm2) > BATCH.km2);
      yield neighbours.splice(0, last + 1 || Infinity);
    }
}

/** Starts to read each batch as it is taken. */
function* startBatches({ http, items, fields, skip, onProblem }) {
  for (const date of [...new Set(items.map((item) => item.date))].sort().reverse()) {
    const readField = openDay({
      http,
      items: items.filter((item) => item.date === date),
      onProblem,
    });
    for (const batch of inBatches(fields.filter((field) => !skip(field.id, date))))
      yield { date, batch, readings: batch.map(readField) };
  }
}

/** Keeps the next batches downloading while one is being computed. */
function* readingAhead(batches) {
  const started = [];
  const km2 = () =>
    started.flatMap(({ batch }) => batch).reduce((sum, { boxKm2 }) => sum + boxKm2, 0);
  for (const each of batches) {
    started.push(each);
    while (started.length > AHEAD.batches || km2() > AHEAD.km2) yield started.shift();
  }
  yield* started;
}

/**
 * The scenes of `[{ id, boundary }]` between two dates (YYYY-MM-DD, both included), newest date
 * first: `{ fieldId, date, cloudPct, meanNdvi, minNdvi, maxNdvi, problemZones, problemAreaHa, png,
 * bounds, isPartial, isSample }`. Only a failed search throws; an item or a field that cannot be
 * read goes to `onProblem`. `skip(fieldId, date)` leaves a scene out, and `stopAt(date)`, asked
 * before each date, ends the run.
 */
export async function* computeScenes(givenFields, options) {
  const { skip = () => false, stopAt, onProblem = warn, timeoutMs = 20000, ...search } = options;
  const http = createHttp(timeoutMs);
  const fields = givenFields.flatMap((field) => {
    try {
      return prepareField(field);
    } catch (error) {
      onProblem({ error, fieldId: field.id });
      return [];
    }
  });
  const items = await findItems(http, fields, search, onProblem);

  let lastDate;
  const batches = startBatches({ http, items, fields, skip, onProblem });
  for (const { date, batch, readings } of readingAhead(batches)) {
    if (date !== lastDate && stopAt?.(date)) return;
    lastDate = date;
    for (const [i, { id, bounds }] of batch.entries()) {
      // Downloads move on only while the event loop turns.
      if (i % 16 === 0) await setImmediate();
      const reading = await readings[i];
      if (reading) yield { fieldId: id, date, bounds, ...sceneFrom(reading) };
    }
  }
}

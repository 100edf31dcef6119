import { centreOf } from '../../domain/fields/geometry.js';
import { isForPlace, isFresh } from '../../domain/weather/index.js';

const VISITS = 'weather-visits';
// At about 10 kB each, a whole 500-field farm would crowd out the user's own records.
const FORECASTS_KEPT = 100;

function placeOf(field) {
  const [lon, lat] = centreOf(field);
  return { lat, lon };
}

/** The field whose weather was looked at last on this phone. */
export const lastVisitedFieldId = (tables) => tables.meta.get(VISITS)?.fieldIds[0];

export function savedForecast(tables, field) {
  const forecast = tables.weather.get(field.id);
  return forecast && isForPlace(forecast, placeOf(field)) ? forecast : undefined;
}

/** Reads a field's saved forecast, and drops those of deleted and long unvisited fields. */
export async function visitField(records, fieldId) {
  await records.load('weather', [fieldId]);
  const { meta, fields } = records.getState();
  const before = meta.get(VISITS)?.fieldIds ?? [];
  const fieldIds = [...new Set([fieldId, ...before])]
    .filter((id) => fields.get(id))
    .slice(0, FORECASTS_KEPT);
  if (fieldIds.join() === before.join()) return;
  const dropped = before.filter((id) => !fieldIds.includes(id));
  await records.load('weather', dropped);
  await records.transact((tx) => {
    for (const id of dropped) tx.purge('weather', id);
    tx.put('meta', { id: VISITS, fieldIds });
  });
}

/** Fetches a visited field's forecast, unless the saved one is fresh. A failure keeps that one. */
export async function updateForecast({ services, records, now = Date.now }, field, { force } = {}) {
  const saved = savedForecast(records.getState(), field);
  if (saved && isFresh(saved, now()) && !force) return;
  const place = placeOf(field);
  // Taken first, since the phone may sleep for hours before it handles the reply.
  const askedAt = now();
  const { daily, hourly, ageMs } = await services.callFunction('getForecast', place);
  const fetchedAt = new Date(askedAt - ageMs).toISOString();
  await records.transact((tx) =>
    tx.put('weather', { id: field.id, fieldId: field.id, ...place, fetchedAt, daily, hourly }),
  );
}

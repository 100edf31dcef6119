import { onCall } from 'firebase-functions/v2/https';
import { number, object } from 'yup';
import { activeUid } from '../shared/caller.js';
import { spend } from '../shared/rateLimit.js';
import { checked } from '../shared/refusal.js';
import { openForecastSource } from './source.js';

const FORECAST_DOWNLOADS = { name: 'forecast-downloads', limit: 120, minutes: 60 };

const placeSchema = object({
  lat: number().required().min(-90).max(90),
  lon: number().required().min(-180).max(180),
})
  .required()
  .strict();

let source;

// Two instances of two downloads each: Open-Meteo refuses a sixth request at once.
export const getForecast = onCall({ maxInstances: 2 }, async (request) => {
  const uid = await activeUid(request);
  const place = checked(placeSchema, request.data);
  source ??= openForecastSource({
    url: process.env.FORECAST_URL,
    apiKey: process.env.FORECAST_API_KEY,
  });
  return source.forecastAt(place, () => spend(FORECAST_DOWNLOADS, uid));
});

import { functionSettings } from '../../dev/stack/functionSettings.js';
import { TEST_PORTS } from '../../dev/stack/paths.js';

/** Tells the dev forecast server what to answer for one place. See `forecastServer`. */
export const scriptPlace = ([lon, lat], script) =>
  fetch(`${functionSettings(TEST_PORTS).FORECAST_URL}/places/${lat.toFixed(2)},${lon.toFixed(2)}`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(script),
  });

/** A route handler that answers as a function does when it refuses. */
export const refusing = (reason) => (route) =>
  route.fulfill({
    status: 400,
    headers: { 'access-control-allow-origin': '*' },
    json: { error: { status: 'FAILED_PRECONDITION', message: reason, details: { reason } } },
  });

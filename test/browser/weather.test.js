import { randomInt } from 'node:crypto';
import { centreOf } from '../../src/domain/fields/geometry.js';
import {
  button,
  expect,
  openSignedIn,
  openTab,
  recordsOf,
  setOffline,
  test,
} from '../support/browserTest.js';
import { refusing, scriptPlace } from '../support/weather.js';

const HOUR = 3600000;
const WINDY = {
  steady: {
    wind_speed_10m: 20,
    temperature_2m: 15,
    relative_humidity_2m: 60,
    precipitation_probability: 0,
    precipitation: 0,
  },
};

// The server caches by place, so each test takes one of its own.
const newPlace = () => [10 + randomInt(1000) / 100, 38 + randomInt(1000) / 100];

async function openWeather(page, script, fieldCount = 1) {
  await openSignedIn(page, { farm: { fieldCount, seasonCount: 1, centre: newPlace() } });
  for (const field of await recordsOf(page, 'fields')) await scriptPlace(centreOf(field), script);
  await openTab(page, 'Weather');
}

test('acceptance check 6: a cached daylight hour with wind of 20 km/h is caution', async ({
  page,
}) => {
  await openWeather(page, WINDY);
  await expect(page.getByTestId('spray-hour')).toHaveCount(48);
  await setOffline(page, true);
  await page.reload();
  await openTab(page, 'Weather');

  await expect(page.getByText(/^Last updated \d/)).toBeVisible();
  await expect(page.getByTestId('day-card')).toHaveCount(5);
  await expect(page.getByTestId('day-card').first()).toHaveText(
    /Today.*15\s°C.*min 15\s°C0%Chance of rain0\.0\smmPrecipitation20\skm\/hTop wind/,
  );
  await button(page, 'Tomorrow 12:00: Caution').click();
  await expect(page.getByRole('dialog')).toContainText('One condition is not met: wind.');
  await expect(page.getByRole('dialog')).toContainText('20.0 km/h');
});

test('acceptance check 7: the same wind after sunset is avoid, in either unit', async ({
  page,
}) => {
  await openWeather(page, WINDY);
  await expect(button(page, 'Tomorrow 22:00: Avoid')).toBeAttached();
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Temperature' }).click();
  await page.getByRole('radio', { name: 'Fahrenheit' }).click();
  await openTab(page, 'Weather');
  await button(page, 'Tomorrow 22:00: Avoid').click();
  await expect(page.getByRole('dialog')).toContainText('not met: daylight, wind.');
  await expect(page.getByRole('dialog')).toContainText('41 °F to 77 °F59.0 °F');
});

test('a failing source is named beside the saved forecast, whose past hours are gone', async ({
  page,
}) => {
  await page.clock.install();
  await openWeather(page, WINDY);
  const hours = page.getByTestId('spray-hour');
  const firstHour = await hours.first().getAttribute('aria-label');

  const [lon, lat] = newPlace();
  await scriptPlace([lon, lat], { status: 429, body: { error: true, reason: 'Limit exceeded' } });
  await page.route(/getForecast$/, (route) => route.continue({ postData: { data: { lat, lon } } }));
  await page.clock.fastForward(2 * HOUR);
  await expect(page.getByRole('alert')).toContainText('The weather service is busy');
  await expect(hours).toHaveCount(48);
  await expect(hours.first()).not.toHaveAttribute('aria-label', firstHour);

  await scriptPlace([lon, lat], { status: 200, body: '<html>' });
  await button(page, 'Try again').click();
  await expect(page.getByRole('alert')).toContainText('could not be read');
  await expect(page.getByTestId('day-card')).toHaveCount(5);

  await page.unroute(/getForecast$/);
  await button(page, 'Try again').click();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a place with no forecast, and a server with no settings, say so', async ({ page }) => {
  const reason = 'No data is available for this location';
  await openWeather(page, { status: 400, body: { error: true, reason } });
  await expect(page.getByText('Forecast not available for this location')).toBeVisible();

  await page.route(/get(Forecast|RadarFrames)$/, refusing('not-set-up'));
  await button(page, 'Try again').click();
  await expect(page.getByText('The forecast is not set up on the server.')).toBeVisible();
  await button(page, 'Rain map').click();
  await expect(page.getByText('The rain map is not set up on the server.')).toBeVisible();
});

test('a field picked offline loads on reconnecting, and is still picked after a restart', async ({
  page,
}) => {
  await openWeather(page, WINDY, 2);
  await expect(page.getByTestId('day-card')).toHaveCount(5);
  await setOffline(page, true);
  await button(page, 'Field: Long Acre').click();
  await page.getByRole('radio', { name: 'Mill Field' }).click();
  await expect(page.getByText('The forecast needs a connection')).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByTestId('day-card')).toHaveCount(5);

  await page.reload();
  await openTab(page, 'Weather');
  await expect(button(page, 'Field: Mill Field')).toBeVisible();
});

test('the rain map plays the last hour, pauses, and needs a connection', async ({ page }) => {
  await page.clock.install();
  await openWeather(page, WINDY);
  await button(page, 'Rain map').click();
  const time = page.getByTestId('radar-time');
  await expect(page.getByTestId('map-overlay').first()).toBeVisible();
  await expect(time).not.toHaveText(await time.textContent());

  await button(page, 'Pause').click();
  await button(page, 'Play').waitFor();
  const paused = await time.textContent();
  await page.clock.runFor(2000);
  await expect(time).toHaveText(paused);

  const seen = new Set();
  for (let step = 0; step < 7; step++) {
    await button(page, 'Earlier').click();
    seen.add(await time.textContent());
  }
  expect(seen.size).toBe(7);
  await expect(time).toHaveText(paused);
  await expect(page.getByRole('link', { name: 'Radar: LibreWXR' })).toBeVisible();

  await setOffline(page, true);
  await expect(page.getByText('Rain map needs a connection')).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByTestId('map-overlay').first()).toBeVisible();
});

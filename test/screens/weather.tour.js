import { openSignedIn, setOffline } from '../support/browser.js';
import { refusing } from '../support/weather.js';
import { LONG_NAME, lengthenAName, tour } from './tour.js';

/** Holds back a function's calls, and gives a way to let them go. */
async function hold(page, name) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(name, (route) => released.then(() => route.fallback()));
  return release;
}

tour('weather', async ({ page, app }) => {
  const picker = page.getByRole('button', { name: `${app.t('weather.field')}: ` });
  async function pickField(name) {
    await picker.click();
    await page.getByRole('radio', { name }).click();
  }
  const hours = page.getByTestId('spray-hour');

  await openSignedIn(page);
  await app.tab('Weather');
  await app.shoot('weather-empty');

  const release = await hold(page, /getForecast$/);
  await page.evaluate(() => window.fieldturn.addFarm({ fieldCount: 4, seasonCount: 1 }));
  await lengthenAName(page);
  await app.shoot('weather-loading');
  release();
  await hours.first().waitFor();
  await app.shoot('weather-full');
  await picker.click();
  await app.shoot('weather-fields');
  await app.tap('common.close');
  await hours.nth(2).click();
  await app.shoot('weather-hour');
  await app.tap('common.close');
  await page.getByRole('link').scrollIntoViewIfNeeded();
  await app.shoot('weather-days');

  await page.route(/getForecast$/, refusing('no-forecast'));
  await pickField('Mill Field');
  await app.shoot('weather-no-forecast');
  await page.route(/getForecast$/, refusing('source-busy'));
  await app.tap('common.retry');
  await app.shoot('weather-failed');
  await page.clock.setSystemTime(Date.now() + 3600000);
  await pickField(LONG_NAME);
  await page.getByRole('alert').waitFor();
  await app.shoot('weather-failed-saved');

  await setOffline(page, true);
  await app.shoot('weather-offline-saved');
  await pickField('Mill Field');
  await app.shoot('weather-offline');
});

tour('rain map', async ({ page, app }) => {
  await openSignedIn(page, { farm: { fieldCount: 4, seasonCount: 1 } });
  await lengthenAName(page);
  await app.tab('Weather');
  await page.route(/getRadarFrames$/, refusing('no-radar'), { times: 1 });
  await app.tap('weather.map.title');
  await app.shoot('rain-failed');

  await page.route(/getRadarTiles$/, refusing('source-busy'), { times: 1 });
  const release = await hold(page, /getRadarTiles$/);
  await app.tap('common.retry');
  await page.getByTestId('radar-time').waitFor();
  await app.shoot('rain-loading');
  release();
  await app.shoot('rain-tiles-failed');
  await app.tap('common.retry');
  await app.tap('weather.map.earlier');
  await page.getByTestId('map-overlay').first().waitFor();
  await app.shoot('rain-full');

  await setOffline(page, true);
  await app.shoot('rain-offline');
});

tour('support', async ({ page, app }) => {
  async function send(text) {
    await app.input('support.message').fill(text);
    await app.tap('support.send');
  }

  await openSignedIn(page);
  await app.tab('Account');
  await app.tap('account.support');
  await app.shoot('support-empty');

  await send(`The grid warns about winter wheat on "${LONG_NAME}". Why?`);
  await page.getByText(app.t('support.states.synced')).waitFor();
  await page.evaluate(() => {
    const { records } = window.fieldturn.session.getState().workspace;
    const text = 'It grew there two seasons ago. Tap the cell to see the reason.';
    const answer = { id: 'answer', from: 'support', text, createdAt: new Date().toISOString() };
    return records.transact((tx) => void tx.put('messages', answer));
  });
  await app.shoot('support-full');

  await page.route(/checkSupport$/, refusing('not-set-up'));
  await setOffline(page, true);
  await send('Thank you!');
  await app.shoot('support-offline');
  await setOffline(page, false);
  await app.input('support.message').fill('A very long message. '.repeat(100));
  await app.shoot('support-failed');
});

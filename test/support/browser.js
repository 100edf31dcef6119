import { HOST } from '../../dev/addresses.js';
import { TEST_PORTS } from '../../dev/stack/paths.js';
import { requireChromium } from '../../dev/stack/prerequisites.js';
import { newCaller, newEmail } from './identities.js';

export const APP_URL = `http://${HOST}:${TEST_PORTS.app}`;
export const launchOptions = {
  executablePath: requireChromium(),
  args: ['--disable-quic', '--disable-gpu'],
};

export async function openApp(page) {
  const caller = newCaller();
  await page.route(/\/(request|verify)Code$/, (route) =>
    route.continue({ headers: { ...route.request().headers(), ...caller } }),
  );
  await page.goto(APP_URL);
  await page.getByTestId('dev-panel').waitFor();
}

/** Opens the app signed in, with a generated farm if `farm` gives its options. Returns the address. */
export async function openSignedIn(page, { email = newEmail(), farm } = {}) {
  await openApp(page);
  await page.evaluate(async (address) => void (await window.fieldturn.signIn(address)), email);
  if (farm) await page.evaluate((options) => window.fieldturn.addFarm(options), farm);
  await page.getByRole('tablist').waitFor();
  return email;
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** The live records of a collection on this device. */
export const recordsOf = (page, collection) =>
  page.evaluate(
    (name) => window.fieldturn.session.getState().workspace.records.getState()[name].all(),
    collection,
  );

/**
 * Airplane mode. The app's own files still load, as they do from a phone's disk. Chromium keeps a
 * page that was loaded that way off the emulators until it is loaded again online.
 */
export async function setOffline(page, offline) {
  const appFiles = `${APP_URL}/**`;
  if (offline)
    await page.route(appFiles, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(offline);
  if (!offline) await page.unroute(appFiles);
}

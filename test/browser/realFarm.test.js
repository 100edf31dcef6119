import {
  button,
  expect,
  openApp,
  openTab,
  recordsOf,
  setOffline,
  test,
} from '../support/browserTest.js';
import { inbox } from '../support/emulator.js';
import { expectCell, gridCell, setCell } from '../support/grid.js';
import { newEmail } from '../support/identities.js';
import { importFile } from '../support/importFile.js';
import { hasSamples, samplePath } from '../support/samples.js';
import { askForCode, enterCode } from '../support/signIn.js';

test.skip(!hasSamples, 'SAMPLES_DIR is not set');

const sorted = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));

test('a new account imports a real farm, plans 2028 offline, and finds it all after a restart', async ({
  page,
}) => {
  const email = newEmail();
  await page.clock.install();
  await openApp(page);
  await askForCode(page, email);
  await page.getByLabel('Six-digit code').waitFor();
  await enterCode(page, await inbox.codeFor(email));
  await page.getByRole('tablist').waitFor();

  await setOffline(page, true);
  await page.clock.setSystemTime('2027-02-10T10:00+01:00');
  await importFile(page, samplePath('farms/spen.geojson'));
  // 251 ha on the ellipsoid; @turf/area measures on a sphere.
  await expect(page.getByTestId('grid')).toContainText(/38 fields\s+250\sha/);
  expect(await recordsOf(page, 'seasons')).toHaveLength(306);

  await page.getByLabel('Find a field').fill('long');
  await expectCell(page, 'Long Field', 2024, 'Potato, sown');
  await expectCell(page, 'Long Field', 2026, 'Pea, sown');
  await setCell(page, 'Long Field', 2028, 'oilseed rape');
  await page.getByLabel('Find a field').fill('rabbit');
  await setCell(page, 'Rabbit Field', 2028, 'Bird seed mix');
  await expectCell(page, 'Rabbit Field', 2028, 'Bird seed mix, plan');
  const before = [await recordsOf(page, 'fields'), await recordsOf(page, 'seasons')];

  await page.reload();
  await openTab(page, 'Rotation');
  const after = [await recordsOf(page, 'fields'), await recordsOf(page, 'seasons')];
  expect(after.map(sorted)).toEqual(before.map(sorted));
  expect(after.map((records) => records.length)).toEqual([38, 308]);

  await page.getByLabel('Find a field').fill('long');
  await expectCell(page, 'Long Field', 2028, 'Oilseed rape, plan');
  await expect(gridCell(page, 'Rabbit Field', 2028)).toBeHidden();
  await page.getByTestId('grid').getByText('Long Field').click();
  await expect(button(page, /^2018.*Winter wheat/)).toBeVisible();
});

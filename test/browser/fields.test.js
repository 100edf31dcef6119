import {
  button,
  expect,
  openSignedIn,
  recordsOf,
  setOffline,
  test,
} from '../support/browserTest.js';
import { fieldCards, openField, pickDate } from '../support/fields.js';
import { typeCrop } from '../support/grid.js';
import { tapMap } from '../support/map.js';

async function openOfflineFarm(page, { day, ...farm }) {
  if (day) await page.clock.install();
  await openSignedIn(page);
  await setOffline(page, true);
  if (day) await page.clock.setSystemTime(`${day}T10:00Z`);
  await page.evaluate((options) => window.fieldturn.addFarm(options), { seasonCount: 0, ...farm });
}

async function pickCrop(page, text) {
  await button(page, /^Crop, season/).click();
  await typeCrop(page, text);
}

async function savedSeasons(page) {
  await button(page, 'Save').click();
  await button(page, 'Edit field').waitFor();
  const seasons = (await recordsOf(page, 'seasons')).filter((season) => season.crop);
  return seasons.map(({ year, crop, sowingDate }) => [year, crop, sowingDate]).sort();
}

test('a full farm is listed in order, searched, and takes no 501st field', async ({ page }) => {
  await openOfflineFarm(page, { fieldCount: 500 });
  await expect(page.getByText(/^500 fields · /)).toBeVisible();
  await expect(fieldCards(page)).toContainText([/^Barn Close\d/, 'Barn Close 2', 'Barn Close 3']);
  expect(await fieldCards(page).count()).toBeLessThan(30);

  await page.getByLabel('Search fields').fill('lime kiln 25');
  await expect(fieldCards(page)).toHaveText([/^Lime Kiln 25/]);
  await page.getByLabel('Search fields').fill('vineyard');
  await expect(page.getByText('No field has that name.')).toBeVisible();

  await button(page, 'Add field').click();
  await expect(page.getByText(/at most 500 fields/)).toBeVisible();
});

test('the offline banner comes and goes with the connection', async ({ page }) => {
  await openSignedIn(page);
  const banner = page.getByText('Offline — showing saved data');
  await setOffline(page, true);
  await expect(banner).toBeVisible();
  await setOffline(page, false);
  await expect(banner).toBeHidden();
});

test('a field is opened from the map, renamed, redrawn and deleted', async ({ page }) => {
  await openOfflineFarm(page, { fieldCount: 1, seasonCount: 3 });
  const [before] = await recordsOf(page, 'fields');
  const seasons = await recordsOf(page, 'seasons');
  await tapMap(page, 0.5, 0.5);
  await button(page, 'Edit field').click();
  await page.getByLabel('Field name').fill('Wheat north');

  await button(page, /^Edit boundary/).click();
  await expect(button(page, 'Save boundary')).toBeDisabled();
  await button(page, /^Point \d+$/)
    .last()
    .click();
  await button(page, 'Delete point').click();
  await button(page, 'Save boundary').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Wheat north' })).toBeVisible();

  const [after] = await recordsOf(page, 'fields');
  expect(after.boundary.coordinates[0]).toEqual(before.boundary.coordinates[0].toSpliced(-2, 1));
  expect(after.areaHa).not.toBe(before.areaHa);
  expect(await recordsOf(page, 'seasons')).toEqual(seasons);

  await button(page, 'Back').click();
  await openField(page, 'Wheat north');
  await button(page, 'Edit field').click();
  await button(page, 'Delete field').click();
  await button(page, 'Cancel').click();
  expect(await recordsOf(page, 'fields')).toHaveLength(1);
  await button(page, 'Delete field').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No fields yet')).toBeVisible();
  await setOffline(page, false);
  await expect.poll(() => recordsOf(page, 'seasons')).toEqual([]);
});

test('an autumn sowing date moves an entry to the next season', async ({ page }) => {
  await openOfflineFarm(page, { fieldCount: 1, day: '2026-10-20' });
  await openField(page, 'Long Acre');
  await button(page, 'Edit field').click();
  await pickCrop(page, 'winter wheat');
  expect(await savedSeasons(page)).toEqual([[2026, 'winter-wheat', null]]);

  await button(page, 'Edit field').click();
  await pickDate(page, 'Sowing date', '2026-10-05');
  await expect(button(page, 'Crop, season 2027: Winter wheat')).toBeVisible();
  expect(await savedSeasons(page)).toEqual([[2027, 'winter-wheat', '2026-10-05']]);
  await expect(page.getByTestId('field-facts')).toContainText(/^Winter wheatSeason 2027/);
});

test('an autumn sowing leaves the crop harvested that year in its season', async ({ page }) => {
  await openOfflineFarm(page, { fieldCount: 1, seasonCount: 2, day: '2026-10-20' });
  await openField(page, 'Long Acre');
  await button(page, 'Edit field').click();
  const history = await savedSeasons(page);

  await button(page, 'Edit field').click();
  await pickCrop(page, 'Cover mix');
  await pickDate(page, 'Sowing date', '2024-09-15');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('2026');
  await pickDate(page, 'Sowing date', '2026-09-15');
  await expect(page.getByText(/Season 2026 keeps its crop/)).toBeVisible();
  expect(await savedSeasons(page)).toEqual([...history, [2027, 'Cover mix', '2026-09-15']]);
});

import {
  button,
  expect,
  openSignedIn,
  openTab,
  recordsOf,
  setOffline,
  test,
} from '../support/browserTest.js';
import { pickDate } from '../support/fields.js';
import { expectCell, fromGridMenu, gridCell, setCell, typeCrop } from '../support/grid.js';
import { fileOf, importFile } from '../support/importFile.js';
import { tapMap } from '../support/map.js';

/** The grid, offline, on a day of 2027 unless told otherwise. Its fields start with no history. */
async function openGrid(page, { day = '2027-02-10T10:00', ...farm } = {}) {
  await page.clock.install();
  await openSignedIn(page);
  await setOffline(page, true);
  await page.clock.setSystemTime(`${day}+01:00`);
  await page.evaluate((options) => window.fieldturn.addFarm(options), {
    fieldCount: 2,
    seasonCount: 0,
    ...farm,
  });
  await openTab(page, 'Rotation');
}

test('an account with no fields is told to add some', async ({ page }) => {
  await openSignedIn(page);
  await openTab(page, 'Rotation');
  await expect(page.getByText('Add fields to plan rotation')).toBeVisible();
});

for (const day of ['2026-06-15T10:00', '2027-06-15T10:00'])
  test(`acceptance check 10: a 2027 crop shows as a plan and outlives a restart (${day.slice(0, 4)})`, async ({
    page,
  }) => {
    await openGrid(page, { day });
    await gridCell(page, 'Long Acre', 2027).click();
    await page.getByLabel('Search, or type your own crop').fill('oilseed');
    await page.getByRole('button', { name: /^Oilseed rape/ }).click();
    await expectCell(page, 'Long Acre', 2027, 'Oilseed rape, plan');

    await page.reload();
    await openTab(page, 'Rotation');
    await expectCell(page, 'Long Acre', 2027, 'Oilseed rape, plan');
    await expect(page.getByTestId('grid').locator('rect[stroke-dasharray]')).toHaveCount(1);
    await expect(page.getByTestId('grid').locator('text')).toHaveText(['Oilseed', 'rape']);
  });

test('the grid opens on three seasons, fits six, and moves on at New Year', async ({ page }) => {
  await openGrid(page, { day: '2027-12-31T23:50' });
  const left = async (year) => (await button(page, `Season ${year}`).boundingBox()).x;
  await expect.poll(() => left(2026)).toBe(108);
  await expect(button(page, 'Season 2028')).toBeInViewport({ ratio: 1 });

  await page.getByRole('checkbox', { name: 'All 6 seasons' }).click();
  for (const year of [2024, 2029])
    await expect(button(page, `Season ${year}`)).toBeInViewport({ ratio: 1 });

  await setCell(page, 'Long Acre', 2027, 'pea');
  await expectCell(page, 'Long Acre', 2027, 'Pea, plan');
  const before = await recordsOf(page, 'seasons');
  await page.clock.fastForward('15:00');
  await expectCell(page, 'Long Acre', 2030, 'empty');
  await expectCell(page, 'Long Acre', 2027, 'Pea, sown');
  expect(await recordsOf(page, 'seasons')).toEqual(before);
});

test('a clash is shown before and after the pick, and can be accepted or ruled away', async ({
  page,
}) => {
  await openGrid(page);
  await setCell(page, 'Long Acre', 2026, 'ŘEPKA OZIMÁ');
  await gridCell(page, 'Long Acre', 2028).click();
  await expect(page.getByRole('button', { name: /^Oilseed rape/ })).toContainText('2030');
  await typeCrop(page, 'oilseed rape');
  await expectCell(page, 'Long Acre', 2028, 'Oilseed rape, plan, warning');

  await page.getByRole('checkbox', { name: '1 warning' }).click();
  await expect(gridCell(page, 'Mill Field', 2028)).toHaveCount(0);
  await page.getByRole('checkbox', { name: '1 warning' }).click();

  await gridCell(page, 'Long Acre', 2028).click();
  await expect(page.getByRole('alert')).toContainText('2030');
  await button(page, 'Accept this warning').click();
  await button(page, 'Close').click();
  await expectCell(page, 'Long Acre', 2028, 'Oilseed rape, plan');
  await button(page, 'Undo').click();
  await expectCell(page, 'Long Acre', 2028, 'Oilseed rape, plan, warning');

  await fromGridMenu(page, 'Crop rules');
  await page.getByRole('button', { name: /^Oilseed rape/ }).click();
  for (const shown of ['2', '1']) {
    await button(page, 'Fewer: Seasons of break').click();
    await expect(page.getByTestId('stepper-value').first()).toHaveText(shown);
  }
  await expectCell(page, 'Long Acre', 2028, 'Oilseed rape, plan');
});

test('a crop ruled out on a field is no longer suggested there', async ({ page }) => {
  await openGrid(page, { fieldCount: 8, seasonCount: 6 });
  await gridCell(page, 'Long Acre', 2028).click();
  const rules = page
    .getByRole('group', { name: 'Suggested' })
    .getByRole('button', { name: /^Rules:/ });
  await expect(rules).toHaveCount(3);
  const first = await rules.first().getAttribute('aria-label');
  await rules.first().click();
  await page.getByRole('checkbox', { name: /Rule out on this field/ }).click();
  await button(page, 'Close').click();
  await expect(rules).toHaveCount(3);
  await expect(rules.and(button(page, first))).toHaveCount(0);
});

test('own text is kept, offered again, and takes the rules of the crop that it behaves like', async ({
  page,
}) => {
  await openGrid(page);
  await setCell(page, 'Long Acre', 2027, '  Seed   spuds ');
  await expectCell(page, 'Long Acre', 2027, 'Seed spuds, plan');
  await setCell(page, 'Long Acre', 2028, 'seed spuds');
  await expectCell(page, 'Long Acre', 2028, 'Seed spuds, plan');

  await fromGridMenu(page, 'Crop rules');
  await page.getByRole('button', { name: /^Seed spuds/ }).click();
  await page.getByRole('radio', { name: /Behaves like/ }).click();
  await page.getByRole('textbox', { name: 'Search', exact: true }).fill('potato');
  await button(page, 'Potato').click();
  await expectCell(page, 'Long Acre', 2028, 'Seed spuds, plan, warning');
});

test('an autumn sowing moves on a season and gives back the crop just harvested', async ({
  page,
}) => {
  await openGrid(page, { day: '2027-10-20T10:00' });
  await setCell(page, 'Long Acre', 2027, 'pea');
  await setCell(page, 'Long Acre', 2027, 'winter wheat');
  await gridCell(page, 'Long Acre', 2027).click();
  await button(page, 'Dates').click();
  await pickDate(page, 'Sowing date', '2027-10-05');
  await expect(page.getByText('harvested in 2028, so this entry moves')).toBeVisible();
  await pickDate(page, 'Harvest date', '2027-08-01');
  await expect(button(page, 'Save')).toBeDisabled();
  await pickDate(page, 'Harvest date', '2028-07-25');
  await button(page, 'Save').click();
  await expect(page.getByText('Plan · sowing 5 Oct 2027 · harvest 25 Jul 2028')).toBeVisible();
  await expectCell(page, 'Long Acre', 2027, 'Pea, plan');
  await expectCell(page, 'Long Acre', 2028, 'Winter wheat, plan');
});

test('each quick edit is one step to undo', async ({ page }) => {
  await openGrid(page);
  async function selectThisYear() {
    await button(page, 'Season 2027').click();
    await button(page, 'Select all of 2027').click();
  }
  await selectThisYear();
  await button(page, 'Set crop').click();
  await typeCrop(page, 'rye');
  await selectThisYear();
  await button(page, 'Mark sown').click();
  await expectCell(page, 'Mill Field', 2027, 'Rye, sown');

  await fromGridMenu(page, 'Copy a season');
  await button(page, 'Change 2 cells').click();
  await fromGridMenu(page, 'Replace a crop');
  for (const [label, crop] of [
    ['Replace', 'rye'],
    ['With', 'pea'],
  ]) {
    await button(page, `${label}: Choose a crop`).click();
    await typeCrop(page, crop);
  }
  await button(page, 'Change 2 cells').click();
  await expectCell(page, 'Mill Field', 2028, 'Pea, plan');

  for (const [year, state] of [
    [2028, 'Rye, plan'],
    [2028, 'empty'],
    [2027, 'Rye, plan'],
    [2027, 'empty'],
  ]) {
    await button(page, 'Undo').click();
    for (const name of ['Long Acre', 'Mill Field']) await expectCell(page, name, year, state);
  }
  await button(page, 'Redo').click();
  await expectCell(page, 'Long Acre', 2027, 'Rye, plan');

  await fromGridMenu(page, 'Select cells');
  await page.getByRole('button', { name: /^Long Acre \d/ }).click();
  await expect(page.getByRole('heading', { name: 'Selected: 3' })).toBeVisible();
  await button(page, 'Clear').click();
  await expectCell(page, 'Long Acre', 2027, 'empty');
  await expectCell(page, 'Mill Field', 2027, 'Rye, plan');
});

test('an import is one step to undo, and each step says what it changed', async ({ page }) => {
  await openGrid(page);
  await setCell(page, 'Long Acre', 2028, 'pea');
  await importFile(page, fileOf('history.csv', 'Field,2025,2026\nMill Field,Oats,Rye\n'));
  await expectCell(page, 'Mill Field', 2026, 'Rye, sown');

  await button(page, 'Undo').click();
  await expectCell(page, 'Mill Field', 2026, 'empty');
  await expectCell(page, 'Long Acre', 2028, 'Pea, plan');
  await button(page, 'Undo').click();
  await expect(page.getByRole('status')).toHaveText('1 cell changed: Long Acre · 2028');
});

test('a saved sequence carries each field on from its own history', async ({ page }) => {
  await openGrid(page);
  await setCell(page, 'Long Acre', 2026, 'oilseed rape');
  await setCell(page, 'Mill Field', 2026, 'grain maize');
  await fromGridMenu(page, 'Crop sequences');
  await button(page, 'New sequence').click();
  for (const crop of ['oilseed rape', 'winter wheat', 'grain maize', 'spring barley']) {
    await button(page, 'Add a crop').click();
    await typeCrop(page, crop);
  }
  await button(page, 'Save').click();
  await button(page, 'Change 6 cells').click();
  await expectCell(page, 'Long Acre', 2027, 'Winter wheat, plan');
  await expectCell(page, 'Mill Field', 2027, 'Spring barley, plan');
  await expectCell(page, 'Mill Field', 2028, 'Oilseed rape, plan');
});

test('older seasons are edited in the history and count in the rules', async ({ page }) => {
  await openGrid(page);
  await setCell(page, 'Long Acre', 2027, 'linseed');
  await page.getByRole('button', { name: /^Long Acre \d/ }).click();
  await button(page, 'Add earlier seasons').click();
  await button(page, '2023 Not set').click();
  await typeCrop(page, 'linseed');
  await button(page, 'Back').click();
  await expectCell(page, 'Long Acre', 2027, 'Linseed, plan, warning');

  await fromGridMenu(page, 'Sort and filter');
  await page.getByRole('checkbox', { name: 'Empty cells' }).click();
  await button(page, 'Show 1 field').click();
  await expect(gridCell(page, 'Long Acre', 2027)).toHaveCount(0);
  await expectCell(page, 'Mill Field', 2027, 'empty');
});

test('a tap on the crop map edits that cell, and the summary follows', async ({ page }) => {
  await openGrid(page, { fieldCount: 1 });
  await button(page, 'Crop map').click();
  await page.getByRole('checkbox', { name: '2028' }).click();
  await tapMap(page, 0.5, 0.5);
  await typeCrop(page, 'sunflower');
  await button(page, 'Back').click();
  await button(page, 'Season 2028').click();
  const [{ areaHa }] = await recordsOf(page, 'fields');
  await expect(page.getByRole('dialog')).toContainText(`Sunflower${areaHa.toFixed(1)} ha · 100%`);
  await expect(page.getByRole('dialog')).toContainText('not a legal ruling');
});

test('a save that fails is shown, and the cell keeps what it had', async ({ page }) => {
  await openGrid(page);
  await page.evaluate(() => {
    window.fieldturn.services.storage.multiSet = () => Promise.reject(new Error('disk full'));
  });
  await setCell(page, 'Long Acre', 2028, 'pea');
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expectCell(page, 'Long Acre', 2028, 'empty');
});

test('a history that is open says so when its field is deleted elsewhere', async ({ page }) => {
  await openGrid(page, { fieldCount: 1 });
  await page.getByTestId('grid').getByText('Long Acre').click();
  await page.evaluate(() =>
    window.fieldturn.session
      .getState()
      .workspace.records.transact((tx) => tx.purge('fields', tx.tables.fields.all()[0].id)),
  );
  await expect(page.getByText('This field has been deleted.')).toBeVisible();
});

test('rows that scroll into view are whole and take taps once the list rests', async ({ page }) => {
  await openGrid(page, { fieldCount: 60, seasonCount: 4 });
  await gridCell(page, 'Barn Close', 2027).hover();
  await page.mouse.wheel(0, 5000);
  await expect(gridCell(page, 'Wood End 3', 2027)).toBeInViewport();
  // Playwright's own scrolling would leave this season under the pinned names.
  await page.getByTestId('grid').evaluate((grid) => (grid.scrollLeft = 0));
  await setCell(page, 'Wood End 3', 2024, 'oats');
  await expectCell(page, 'Wood End 3', 2024, 'Oats, sown');
  await expect(page.getByTestId('grid').locator('text', { hasText: 'Oats' })).toHaveCount(1);

  await openTab(page, 'Account');
  await openTab(page, 'Rotation');
  await expect(gridCell(page, 'Wood End 3', 2024)).toBeInViewport();

  // Most fields still match, so only a return to the top can show the first.
  await page.getByLabel('Find a field').fill('e');
  await expect(gridCell(page, 'Barn Close', 2024)).toBeInViewport();
});

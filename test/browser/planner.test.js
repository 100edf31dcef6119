import { seasonId } from '@fieldturn/contract';
import { groupBy } from '../../src/domain/collect.js';
import { isCatalogueCrop } from '../../src/domain/crops/index.js';
import {
  button,
  expect,
  openSignedIn,
  openTab,
  recordsOf,
  setOffline,
  test,
} from '../support/browserTest.js';
import { gridCell, setCell, typeCrop } from '../support/grid.js';
import { importFile } from '../support/importFile.js';
import { newWarnings } from '../support/plans.js';
import { hasSamples, samplePath } from '../support/samples.js';
import { saveRecord } from '../support/sync/browser.js';

const tick = (page, name) => page.getByRole('checkbox', { name });
const area = (page, name) => page.getByRole('textbox', { name });
const grown = async (page) => (await recordsOf(page, 'seasons')).filter(({ crop }) => crop);
const cropsOf = async (page) =>
  Object.fromEntries((await grown(page)).map(({ id, crop }) => [id, crop]));
const grownFrom = async (page, first) => (await grown(page)).filter(({ year }) => year >= first);

async function openOffline(page) {
  await page.clock.install();
  await openSignedIn(page);
  await setOffline(page, true);
  await page.clock.setSystemTime('2027-02-10T10:00+01:00');
}

async function openPlanner(page, farm) {
  await openOffline(page);
  await page.evaluate((options) => window.fieldturn.addFarm(options), farm);
  await openTab(page, 'Rotation');
  await button(page, 'Plan for me').click();
}

async function applyPlan(page) {
  await button(page, 'Use this plan').click();
  await expect(page.getByTestId('plan')).toBeHidden();
}

test('the Spen farm is planned to 2029, edited, undone and restarted', async ({ page }) => {
  test.skip(!hasSamples, 'SAMPLES_DIR is not set');
  await openOffline(page);
  await importFile(page, samplePath('farms/spen.geojson'));
  const farm = { fields: await recordsOf(page, 'fields'), seasons: await grown(page) };
  const imported = await cropsOf(page);
  expect(await grownFrom(page, 2027)).toEqual([]);

  await button(page, 'Plan for me').click();
  await expect(page.getByText(/^No crop is entered for 2027 on \d+\sha/)).toBeVisible();
  await tick(page, '2027').check();
  await expect(page.getByLabel('new warnings: 0')).toBeVisible();
  await expect(page.getByLabel(/^on target: (99|100)%$/)).toBeVisible();
  await applyPlan(page);

  const plan = await grownFrom(page, 2027);
  expect(newWarnings(farm, plan)).toEqual([]);
  const plans = groupBy(plan, (cell) => cell.fieldId);
  const kindOf = (crop) =>
    crop === 'permanent-grass' ? 'pasture' : isCatalogueCrop(crop) ? 'rotated' : 'own';
  const outcomes = [...groupBy(farm.seasons, (cell) => cell.fieldId)].map(([id, seasons]) => {
    const last = seasons.sort((a, b) => a.year - b.year).at(-1);
    return [last, ...(plans.get(id) ?? [])].map(({ crop }) => kindOf(crop)).join(' ');
  });
  expect(
    Object.fromEntries(
      [...groupBy(outcomes, String)].map(([outcome, fields]) => [outcome, fields.length]),
    ),
  ).toEqual({
    'rotated rotated rotated rotated': 19,
    'pasture pasture pasture pasture': 11,
    own: 8,
  });

  const planned = await cropsOf(page);
  await setCell(page, 'A64 Field', 2027, 'oilseed rape');
  await expect(gridCell(page, 'A64 Field', 2027)).toHaveAccessibleName(/plan, warning$/);
  for (const [step, crops] of [
    ['Undo', planned],
    ['Undo', imported],
    ['Redo', planned],
  ]) {
    await button(page, step).click();
    await expect.poll(() => cropsOf(page)).toEqual(crops);
  }

  await page.reload();
  await openTab(page, 'Rotation');
  await expect(gridCell(page, 'A64 Field', 2027)).toHaveAccessibleName(/, plan$/);
  expect(await cropsOf(page)).toEqual(planned);
});

test('typed and slid areas steer the plan, a miss is explained, and targets are kept', async ({
  page,
}) => {
  await openPlanner(page, { fieldCount: 25 });
  await tick(page, '2029').click();
  await page.getByRole('slider', { name: 'Sugar beet' }).click({ position: { x: 1, y: 22 } });
  await expect(area(page, 'Sugar beet')).toHaveValue('0');
  await expect(page.getByText(/ha left$/)).toBeVisible();

  await area(page, 'Oilseed rape').fill('lots');
  await expect(page.getByRole('alert')).toHaveText('Type an area, such as 12.5');
  await expect(button(page, 'Use this plan')).toBeDisabled();
  await area(page, 'Oilseed rape').fill('150,5');
  await button(page, 'Fit to land').click();
  await expect(page.getByText('All shared out')).toBeVisible();
  await expect(page.getByText(/^Oilseed rape: only [\d.]+\sha can take it in 2028/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  expect(await grownFrom(page, 2028)).toEqual([]);
  await applyPlan(page);
  const plan = await grownFrom(page, 2028);
  expect(plan.map(({ year }) => year)).toEqual(Array(25).fill(2028));
  expect(plan.map(({ crop }) => crop)).not.toContain('sugar-beet');
  const [{ key, value }] = await recordsOf(page, 'preferences');
  expect([key, value['winter-rape']]).toEqual(['2028', 150.5]);

  await button(page, 'Undo').click();
  await expect.poll(() => recordsOf(page, 'preferences')).toEqual([]);
  expect(await grownFrom(page, 2028)).toEqual([]);
});

test('a farm with no history is planned, then one field is redone, in acres', async ({ page }) => {
  await openPlanner(page, { fieldCount: 2, seasonCount: 0 });
  await applyPlan(page);
  const first = await grown(page);
  expect(first).toHaveLength(4);
  expect(await recordsOf(page, 'preferences')).toEqual([]);

  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Hectares' }).click();
  await page.getByRole('radio', { name: 'Acres' }).click();
  await openTab(page, 'Rotation');
  await button(page, 'Plan for me').click();
  await expect(page.getByText('These seasons are already planned.')).toBeVisible();
  await expect(button(page, 'Use this plan')).toBeDisabled();

  await tick(page, 'Redo existing plans').click();
  await button(page, '2 fields').click();
  await tick(page, /^Mill Field/).click();
  await button(page, 'Done').click();
  await button(page, 'Add a crop').click();
  await typeCrop(page, 'Quinoa');
  for (const input of await area(page, /, ac$/).all()) await input.fill('0');
  await area(page, 'Quinoa, ac').fill('100');
  await applyPlan(page);

  const { id } = (await recordsOf(page, 'fields')).find(({ name }) => name === 'Long Acre');
  const redone = (cell) => (cell.fieldId === id ? 'Quinoa' : cell.crop);
  expect(await cropsOf(page)).toEqual(
    Object.fromEntries(first.map((cell) => [cell.id, redone(cell)])),
  );
  const { value } = (await recordsOf(page, 'preferences')).find(({ key }) => key === '2028');
  expect(value.Quinoa).toBeCloseTo(40.47);
});

test('redoing plans keeps a crop that was sown this autumn for next season', async ({ page }) => {
  await openOffline(page);
  await page.clock.setSystemTime('2027-11-20T10:00+01:00');
  await page.evaluate(() => window.fieldturn.addFarm({ fieldCount: 2, seasonCount: 0 }));
  const [sown, planned] = (await recordsOf(page, 'fields')).map(({ id: fieldId }, i) => ({
    id: seasonId(fieldId, 2028),
    fieldId,
    year: 2028,
    crop: 'spelt',
    sowingDate: i ? null : '2027-10-05',
    harvestDate: null,
    isPlan: true,
  }));
  for (const cell of [sown, planned]) await saveRecord(page, 'seasons', cell);
  await page.reload();

  await openTab(page, 'Rotation');
  await button(page, 'Plan for me').click();
  await tick(page, '2028').check();
  await tick(page, 'Redo existing plans').check();
  await area(page, 'Spelt').fill('0');
  await applyPlan(page);
  expect(await grown(page)).toContainEqual(expect.objectContaining(sown));
  expect((await cropsOf(page))[planned.id]).not.toBe('spelt');
});

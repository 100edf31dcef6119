import {
  button,
  expect,
  openSignedIn,
  recordsOf,
  setOffline,
  test,
} from '../support/browserTest.js';
import { CORNERS, ON_THE_FARM, fieldCards, tapCorners } from '../support/fields.js';
import { typeCrop } from '../support/grid.js';
import { dragOnMap, mapPoint, tapMap } from '../support/map.js';

test.use(ON_THE_FARM);

const status = (page) => page.getByTestId('sketch-status');
const shownArea = async (page) => parseFloat(await status(page).innerText());

async function startDrawing(page, { offline } = {}) {
  await openSignedIn(page);
  if (offline) await setOffline(page, true);
  await button(page, 'Add your first field').click();
  await page.getByText('Tap each corner of the field in turn').waitFor();
}

async function tapTimes(page, name, times) {
  for (let i = 0; i < times; i++) await button(page, name).click();
}

async function expectRefusal(page, message) {
  await expect(status(page).getByText(message, { exact: true })).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
}

test('acceptance check 1: a new account shows the empty state and its button', async ({ page }) => {
  await openSignedIn(page);
  await expect(page.getByText('No fields yet')).toBeVisible();
  await expect(button(page, 'Add your first field')).toBeVisible();
});

test('acceptance check 2: with 2 points, Save is disabled with "At least 3 points"', async ({
  page,
}) => {
  await startDrawing(page);
  await page.getByLabel('Field name').fill('North');
  await tapCorners(page, CORNERS.slice(0, 2));
  await expect(status(page)).toContainText('2 points');
  await button(page, 'Save').click({ force: true });
  await expectRefusal(page, 'At least 3 points');
  expect(await recordsOf(page, 'fields')).toEqual([]);

  await tapMap(page, ...CORNERS[2]);
  await expect(button(page, 'Save')).toBeEnabled();
});

for (const offline of [false, true])
  test(`points are moved, inserted, deleted and undone ${offline ? 'with no basemap' : 'on the map'}`, async ({
    page,
  }) => {
    await startDrawing(page, { offline });
    await tapCorners(page, CORNERS.slice(0, 3));
    await page.mouse.dblclick(...(await mapPoint(page, ...CORNERS[3])));
    await expect(status(page)).toContainText('4 points');
    const whole = await shownArea(page);
    async function expectShape(points, share) {
      await expect(status(page)).toContainText(`${points} points`);
      await expect.poll(async () => (await shownArea(page)) / whole).toBeCloseTo(share, 1);
    }

    await dragOnMap(page, button(page, 'Point 2'), 0.425, 0.25);
    await expectShape(4, 0.75);
    await button(page, 'Point 2').click();
    await button(page, 'Move point').click();
    await tapMap(page, ...CORNERS[1]);
    await expectShape(4, 1);

    await button(page, 'Insert a point after point 4').click();
    await expectShape(5, 1);
    await dragOnMap(page, button(page, 'Insert a point after point 1'), 0.425, 0.475);
    await expectShape(6, 0.75);

    await button(page, 'Point 3').click();
    await button(page, 'Delete point').click();
    await expectShape(5, 0.5);

    await button(page, 'Undo').click();
    await expectShape(6, 0.75);
    await tapTimes(page, 'Undo', 5);
    await expectShape(3, 0.5);
  });

test('a boundary that crosses itself, or is too small or too large, is refused', async ({
  page,
}) => {
  await startDrawing(page);
  await tapCorners(page, [CORNERS[0], CORNERS[1], CORNERS[3], CORNERS[2]]);
  await expectRefusal(page, 'Boundary crosses itself');

  await tapTimes(page, 'Undo', 4);
  await tapTimes(page, 'Zoom in', 4);
  await tapCorners(page, CORNERS.slice(0, 3));
  await expectRefusal(page, 'Area must be 0.1–10,000 ha');

  await tapTimes(page, 'Undo', 3);
  await tapTimes(page, 'Zoom out', 8);
  await tapCorners(page, [
    [0.05, 0.15],
    [0.8, 0.15],
    [0.95, 0.95],
    [0.05, 0.95],
  ]);
  await expect(status(page)).toContainText(/^\d\d,\d{3}/);
  await expectRefusal(page, 'Area must be 0.1–10,000 ha');
});

test('a drawn field needs a name of 1–60 characters, and outlives a restart', async ({ page }) => {
  await startDrawing(page, { offline: true });
  await tapCorners(page, CORNERS);
  const area = await shownArea(page);
  await page.getByLabel('Field name').fill('   ');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByLabel('Field name').fill('ж'.repeat(61));
  await button(page, 'Save').click();
  await expect(page.getByText('At most 60 characters.')).toBeVisible();

  const name = `<b>${'ж'.repeat(57)}`;
  await page.getByLabel('Field name').fill(` ${name} `);
  await button(page, /^Crop/).click();
  await typeCrop(page, 'sunflower');
  await button(page, 'Save').dblclick();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByTestId('field-facts')).toContainText(/^SunflowerSeason/);

  await page.reload();
  await expect(fieldCards(page)).toHaveText([new RegExp(`^${name}.*ha · Sunflower`)]);
  const [field] = await recordsOf(page, 'fields');
  expect(field.areaHa).toBeCloseTo(area, 1);
  expect(field.boundary.coordinates[0]).toHaveLength(5);
});

test('leaving asks before a drawing is dropped', async ({ page }) => {
  await startDrawing(page);
  await tapMap(page, ...CORNERS[0]);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(status(page)).toContainText('1 point');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await button(page, 'Add your first field').click();
  await expect(status(page)).toContainText('0 points');
  await button(page, 'Back').click();
  await expect(page.getByText('No fields yet')).toBeVisible();
});

test('with no position, taps zoom in from the whole region before they draw', async ({ page }) => {
  await page.context().clearPermissions();
  await openSignedIn(page);
  await button(page, 'Add your first field').click();
  await tapMap(page, ...CORNERS[0]);
  await expect(page.getByText('Tap where your field is to zoom in')).toBeVisible();
  await tapMap(page, ...CORNERS[1]);
  await expect(page.getByText('Tap each corner of the field in turn')).toBeVisible();
  await expect(status(page)).toContainText('0 points');
});

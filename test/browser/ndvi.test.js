import { isUsableScene } from '@fieldturn/contract';
import { createFormat } from '../../src/utils/format.js';
import {
  button,
  expect,
  openSignedIn,
  recordsOf,
  setOffline,
  test,
} from '../support/browserTest.js';
import {
  CORNERS,
  ON_THE_FARM,
  fieldCards,
  findDateChip,
  openField,
  overlays,
  pickScene,
  preparedScenes,
  sceneAged,
  tapCorners,
} from '../support/fields.js';

test.use(ON_THE_FARM);

const format = createFormat({ language: 'en', areaUnit: 'ha', t: () => 'ha' });
const sceneCard = (page) => page.getByTestId('scene-card');
const groundOf = (chip) => chip.evaluate((node) => getComputedStyle(node).backgroundColor);

/** Draws and saves a field online, and gives its scenes once Field detail has them. */
async function drawField(page) {
  await openSignedIn(page);
  await button(page, 'Add your first field').click();
  await page.getByText('Tap each corner of the field in turn').waitFor();
  await tapCorners(page, CORNERS);
  await page.getByLabel('Field name').fill('North');
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'North' }).waitFor();
  const [{ id }] = await recordsOf(page, 'fields');
  return preparedScenes(page, id);
}

async function expectShown(page, { date, meanNdvi, minNdvi, maxNdvi, problemAreaHa }) {
  await expect(sceneCard(page)).toContainText(`NDVI · ${format.date(date)}`);
  for (const figure of [meanNdvi, minNdvi, maxNdvi])
    await expect(sceneCard(page)).toContainText(format.number(figure, 2));
  await expect(sceneCard(page)).toContainText(
    problemAreaHa ? `Problem zones: ${format.area(problemAreaHa, 2)}` : 'No problem zones',
  );
  const pictureWidth = (node) => (node.querySelector('img') ?? node).naturalWidth ?? 0;
  await expect.poll(() => overlays(page).evaluate(pictureWidth)).toBeGreaterThan(0);
}

test('acceptance check 3: a saved field gets a date strip, greyed above 60% cloud', async ({
  page,
}) => {
  const scenes = await drawField(page);
  const latest = scenes.find(isUsableScene);
  expect(scenes[0].cloudPct).toBeGreaterThan(60);
  await expect(page.getByRole('radio').first()).toContainText(format.dayMonth(scenes[0].date));
  await expect(await findDateChip(page, latest)).toBeChecked();
  await expectShown(page, latest);

  for (const scene of scenes.filter((each) => each !== latest)) {
    const chip = await findDateChip(page, scene);
    const label = await chip.getAttribute('aria-label');
    expect(Math.abs(label.match(/(\d+)% cloud/)[1] - scene.cloudPct)).toBeLessThan(1);
    expect(label.includes('too cloudy')).toBe(scene.cloudPct > 60);
    expect((await groundOf(chip)) !== 'rgb(255, 255, 255)').toBe(scene.cloudPct > 60);
  }
  await expect(page.getByTestId('ndvi-legend')).toContainText(
    '<0.2 bare/stressed0.2–0.5 moderate>0.5 healthy',
  );
  await expect(page.getByText(/Copernicus Sentinel data/)).toBeVisible();

  await pickScene(page, scenes[0]);
  await expect(sceneCard(page)).toContainText('Cloud, shadow or snow hides');
  await button(page, 'Back').click();
  await expect(fieldCards(page)).toContainText(
    `NDVI${format.number(latest.meanNdvi, 2)}${format.dayMonth(latest.date)}`,
  );
});

test('acceptance check 4: offline, a 30-day scene shows and a 200-day one is "Available online"', async ({
  page,
}) => {
  const scenes = await drawField(page);
  const [recent, old] = [30, 200].map((days) => sceneAged(scenes, days));
  await setOffline(page, true);
  await pickScene(page, old);
  await expect(sceneCard(page)).toContainText('Connect to open it');
  await setOffline(page, false);
  await expectShown(page, old);

  await setOffline(page, true);
  await page.reload();
  await openField(page, 'North');

  await pickScene(page, recent);
  await expectShown(page, recent);
  await pickScene(page, old);
  const map = page.getByRole('group', { name: 'Map of the field' });
  await expect(map.getByText('Available online')).toBeVisible();
  await expect(overlays(page)).toHaveCount(0);
});

test('two dates are compared, the earlier first, with their changes', async ({ page }) => {
  const scenes = await drawField(page);
  async function expectCompared(before, after) {
    await expect(button(page, /^Before/)).toContainText(format.dayMonth(before.date));
    await expect(button(page, /^After/)).toContainText(format.dayMonth(after.date));
    await expect(overlays(page)).toHaveCount(2);
    for (const figure of ['meanNdvi', 'problemAreaHa']) {
      const text = await page.getByTestId(`change-${figure}`).innerText();
      const [from, to, change] = text.replace('−', '-').match(/-?\d+\.\d\d/g);
      expect([from, to]).toEqual([before, after].map((scene) => format.number(scene[figure], 2)));
      expect(Number(change)).toBeCloseTo(to - from, 5);
    }
  }

  const [newest, recent, earlier] = [8, 70, 95].map((days) => sceneAged(scenes, days));
  await pickScene(page, recent);
  await button(page, 'Compare').click();
  await expectCompared(scenes.slice(scenes.indexOf(earlier)).find(isUsableScene), recent);

  await button(page, /^Before/).click();
  await page.getByRole('dialog').getByText(format.date(newest.date), { exact: true }).click();
  await expectCompared(recent, newest);
});

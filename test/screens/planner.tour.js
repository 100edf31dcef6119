import { preferenceId } from '@fieldturn/contract';
import { button, expect, openSignedIn, setOffline } from '../support/browserTest.js';
import { LONG_NAME, lengthenAName, tour } from './tour.js';

const nextYear = String(new Date().getFullYear() + 1);

tour('planner', async ({ page, app }) => {
  const plan = page.getByTestId('plan');
  const areas = plan.getByRole('textbox');
  const heading = (key) => plan.getByRole('heading', { name: app.t(key) });
  const fieldsChip = (count) => button(plan, app.t('rotation.fieldCount', { count }));
  async function shootFrom(top, name) {
    await expect(button(page, app.t('planner.use'))).toBeVisible();
    if (top) await top.evaluate((node) => node.scrollIntoView());
    await plan.evaluate((list, by) => list.scrollBy(0, by), top ? -40 : -1e6);
    await app.shoot(`planner-${name}`);
  }

  await openSignedIn(page);
  await setOffline(page, true);
  await page.evaluate(() => window.fieldturn.addFarm());
  await lengthenAName(page);
  await app.tab('Rotation');
  await app.tap('rotation.planForMe');
  await shootFrom(null, 'first');
  await shootFrom(heading('planner.sound.title'), 'preview');
  await plan.getByText(LONG_NAME).click();
  await app.shoot('planner-field');
  await app.tap('common.close');

  await fieldsChip(25).click();
  await page.getByRole('checkbox', { name: /^Barn Close/ }).click();
  await app.shoot('planner-fields');
  await app.tap('common.done');

  await app.tap('rotation.addCrop');
  await app
    .input('crops.search')
    .fill('Wildflower margins, beetle banks and winter bird food strips');
  await app.input('crops.search').press('Enter');
  await areas.last().fill('ten');
  await areas.first().fill('5');
  await shootFrom(areas.nth(-3), 'wrong-area');
  await areas.nth(1).fill('300');
  await shootFrom(null, 'over-land');
  await app.tap('planner.fit');
  await shootFrom(heading('planner.missed.title'), 'missed');

  await app.tap('planner.usualAreas');
  await fieldsChip(24).click();
  await app.tap('planner.all');
  await app.tap('common.done');
  await app.tap('planner.use');
  await app.tap('rotation.planForMe');
  await shootFrom(null, 'empty');
  await app.tap('common.back');

  await page.evaluate(
    (record) =>
      window.fieldturn.session
        .getState()
        .workspace.records.transact((tx) => void tx.save('preferences', record)),
    { id: preferenceId('targets', nextYear), kind: 'targets', key: nextYear, value: { pea: -1 } },
  );
  await app.tap('rotation.planForMe');
  await app.tick('planner.redo');
  await shootFrom(null, 'failed');

  // Holds back the planner's start, and leaves the short timers that the access check needs.
  await page.evaluate(() => {
    const start = window.setTimeout;
    window.setTimeout = (run, ms) => start(run, ms > 200 ? 1e6 : ms);
  });
  await app.tap('planner.usualAreas');
  await plan.evaluate((list) => (list.scrollTop = 0));
  await app.shoot('planner-working');
});

tour('planner with no history', async ({ page, app }) => {
  await openSignedIn(page);
  await setOffline(page, true);
  await page.evaluate(() => window.fieldturn.addFarm({ fieldCount: 3, seasonCount: 0 }));
  await app.tab('Rotation');
  await app.tap('rotation.planForMe');
  await expect(button(page, app.t('planner.use'))).toBeEnabled();
  await app.shoot('planner-no-history');
});

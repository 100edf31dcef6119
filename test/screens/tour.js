import { AxeBuilder } from '@axe-core/playwright';
import { fromRoot } from '../../dev/stack/paths.js';
import { i18n } from '../../src/locales/index.js';
import { button, expect, openTab, test } from '../support/browserTest.js';
import { enlargeText } from './largeText.js';

const SETTLE_MS = 400;

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** A walk through screens in the project's language. `shoot` saves a picture and checks access. */
export const tour = test.extend({
  async app({ page, locale }, run, { project }) {
    const t = i18n.getFixedT(locale);
    const { fontScale } = project.metadata;
    if (fontScale) await page.addInitScript((scale) => (window.fontScale = scale), fontScale);
    await run({
      t,
      tab: (name) => openTab(page, t(`common.tabs.${name}`)),
      tap: (key, values) => button(page, t(key, values)).click(),
      tick: (key, values) => page.getByRole('checkbox', { name: t(key, values) }).click(),
      input: (key) => page.getByRole('textbox', { name: t(key) }),
      async shoot(name) {
        await page.waitForTimeout(SETTLE_MS);
        if (fontScale) await page.evaluate(enlargeText, fontScale);
        await page.screenshot({ path: fromRoot('.work/screenshots', project.name, `${name}.png`) });
        expect.soft(await seriousFaults(page), name).toEqual([]);
      },
    });
  },
});

export const LONG_NAME = 'Brook Side, behind the old railway embankment and the quarry';

/** Gives one of the first fields a name of the greatest length. */
export const lengthenAName = (page) =>
  page.evaluate((name) => {
    const { records } = window.fieldturn.session.getState().workspace;
    const { id } = records
      .getState()
      .fields.all()
      .find((field) => field.name === 'Brook Side');
    return records.transact((tx) => void tx.save('fields', { id, name }));
  }, LONG_NAME);

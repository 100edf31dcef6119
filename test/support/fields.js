import dayjs from 'dayjs';
import { DEMO_CENTRE } from '../../dev/demo/generateFarm.js';
import { tapMap } from './map.js';

/** Corners of a field, as shares of the map, clear of its buttons. */
export const CORNERS = [
  [0.15, 0.25],
  [0.7, 0.25],
  [0.7, 0.7],
  [0.15, 0.7],
];

export const fieldCards = (page) => page.getByTestId('field-card');
export const openField = (page, name) => fieldCards(page).getByText(name, { exact: true }).click();
export const overlays = (page) => page.getByTestId('map-overlay').filter({ visible: true });

export async function pickDate(page, label, date) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await page.getByLabel(label, { exact: true }).fill(date);
}

/** Playwright's options for a phone that knows that it is on the demo farm. */
export const ON_THE_FARM = {
  permissions: ['geolocation'],
  geolocation: { longitude: DEMO_CENTRE[0], latitude: DEMO_CENTRE[1], accuracy: 5 },
};

export async function tapCorners(page, corners) {
  for (const corner of corners) await tapMap(page, ...corner);
}

/** A field's scenes, once the server has prepared them all and the device has the recent ones. */
export async function preparedScenes(page, fieldId) {
  await page.waitForFunction(
    (id) => {
      const { imagery, scenes } = window.fieldturn.session.getState().workspace.records.getState();
      const { status, revision } = imagery.get(id) ?? {};
      return status === 'ready' && revision === scenes.get(id)?.revision;
    },
    fieldId,
    { timeout: 90000 },
  );
  return page.evaluate(async (id) => {
    const { records, sceneCache } = window.fieldturn.session.getState().workspace;
    await sceneCache.afterSync();
    return records.getState().scenes.get(id).scenes;
  }, fieldId);
}

// Ages count from the imagery server's own day, which may not be this process's at midnight.
const NEWEST_SCENE_DAYS = 3;
export const sceneAged = (scenes, days) =>
  scenes.find(({ date }) => dayjs(scenes[0].date).diff(date, 'day') === days - NEWEST_SCENE_DAYS);

/** Scrolls the date strip, which draws only the dates near its view, to a scene's chip. */
export async function findDateChip(page, { date }) {
  const chip = page.getByTestId(`date-${date}`);
  while (!(await chip.count())) await page.getByRole('radio').last().scrollIntoViewIfNeeded();
  return chip;
}

export const pickScene = async (page, scene) => (await findDateChip(page, scene)).click();

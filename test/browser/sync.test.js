import {
  button,
  expect,
  openSignedIn,
  openTab,
  recordsOf,
  setOffline,
  test,
} from '../support/browserTest.js';
import { gridCell, setCell } from '../support/grid.js';
import { saveRecord, syncNow, syncStatus } from '../support/sync/browser.js';

test('two offline browsers edit one grid and end with both sets of edits', async ({
  page: first,
  browser,
}) => {
  const year = new Date().getFullYear();
  const email = await openSignedIn(first, { farm: { fieldCount: 2, seasonCount: 0 } });
  await syncNow(first);
  const second = await browser.newPage();
  await openSignedIn(second, { email });
  for (const page of [first, second]) {
    await openTab(page, 'Rotation');
    await expect(gridCell(page, 'Mill Field', year)).toBeVisible();
    await setOffline(page, true);
  }

  await setCell(first, 'Long Acre', year, 'pea');
  await setCell(second, 'Mill Field', year, 'sunflower');
  // Each browser is the later one in one of the cells that both fill.
  await setCell(first, 'Long Acre', year + 1, 'sunflower');
  await setCell(second, 'Long Acre', year + 1, 'winter wheat');
  await setCell(second, 'Mill Field', year + 1, 'pea');
  await setCell(first, 'Mill Field', year + 1, 'spring barley');

  for (const page of [first, second]) {
    await openTab(page, 'Account');
    await expect(syncStatus(page)).toContainText('3 changes waiting');
    await expect(syncStatus(page)).toContainText('Offline — showing saved data');
    await setOffline(page, false);
    await expect(syncStatus(page)).toContainText(/Everything is synced\s*Last sync: /);
  }
  await button(first, 'Sync now').click();

  for (const page of [first, second]) {
    await openTab(page, 'Rotation');
    for (const [name, season, crop] of [
      ['Long Acre', year, /, Pea/],
      ['Mill Field', year, /, Sunflower/],
      ['Long Acre', year + 1, /, Winter wheat/],
      ['Mill Field', year + 1, /, Spring barley/],
    ])
      await expect(gridCell(page, name, season)).toHaveAccessibleName(crop);
    expect(await recordsOf(page, 'seasons')).toHaveLength(4);
  }
  await second.close();
});

test("a refused change can be retried, or given up for the server's copy", async ({ page }) => {
  await openSignedIn(page);
  await saveRecord(page, 'notes', { id: 'note', fieldId: null });
  await syncNow(page);
  await saveRecord(page, 'notes', { id: 'note', fieldId: null, title: 'Off the map', lat: 91 });
  await openTab(page, 'Account');
  await button(page, '1 change was refused').click();
  await expect(page.getByText('Off the map')).toBeVisible();

  await button(page, 'Try again').click();
  await expect(page.getByText('The server refused again.')).toBeVisible();

  await button(page, "Use the server's copy").click();
  await button(page.getByRole('alertdialog'), "Use the server's copy").click();
  await expect(page.getByText('No refused changes')).toBeVisible();
  expect(await recordsOf(page, 'notes')).toMatchObject([{ title: 'Weeds', syncState: 'synced' }]);
});

import { expect } from '@playwright/test';
import { button } from './browser.js';

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** A cell of the grid, whatever it holds. */
export const gridCell = (page, fieldName, year) =>
  page.getByTestId('grid').getByLabel(new RegExp(`^${escaped(fieldName)}, ${year},`));

export const expectCell = (page, name, year, state) =>
  expect(gridCell(page, name, year)).toHaveAttribute('aria-label', `${name}, ${year}, ${state}`);

/** Types a crop into the open crop sheet and takes it. */
export async function typeCrop(page, text) {
  const search = page.getByRole('textbox', { name: 'Search, or type your own crop' });
  await search.fill(text);
  await search.press('Enter');
}

export async function setCell(page, fieldName, year, text) {
  await gridCell(page, fieldName, year).click();
  await typeCrop(page, text);
}

export async function fromGridMenu(page, item) {
  await button(page, 'More').click();
  await button(page, item).click();
}

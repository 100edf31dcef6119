import { button } from './browser.js';

export async function askForCode(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
}

export async function enterCode(page, code) {
  await page.getByLabel('Six-digit code').fill(code);
  await button(page, 'Sign in').click();
}

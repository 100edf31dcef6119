import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { functionSettings } from '../../dev/stack/functionSettings.js';
import { TEST_PORTS, fromRoot } from '../../dev/stack/paths.js';
import { button, expect, openSignedIn, openTab, setOffline, test } from '../support/browserTest.js';
import { inbox } from '../support/emulator.js';

async function openChat(page) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Support chat' }).click();
}

async function mailAbout(email) {
  const mails = await inbox.mailFor(functionSettings(TEST_PORTS).SUPPORT_EMAIL);
  return mails.find(({ subject }) => subject.includes(email))?.text ?? '';
}

test("a message written offline reaches support, and the mail's command answers it", async ({
  page,
}) => {
  await page.clock.install();
  const email = await openSignedIn(page);
  const messages = page.getByTestId('chat-message');
  await setOffline(page, true);
  await openChat(page);
  await page.getByLabel('Your message').fill('How do I plan <b>2028</b>?');
  await button(page, 'Send').click();
  await expect(page.getByLabel('Your message')).toHaveValue('');
  await expect(messages).toHaveText(/^How do I plan <b>2028<\/b>\?.*Waiting to send$/);

  await setOffline(page, false);
  await expect(messages).toHaveText(/Sent$/);
  await expect.poll(() => mailAbout(email), { timeout: 60000 }).toContain('plan <b>2028</b>?');

  const [command] = (await mailAbout(email)).match(/^node .*/m);
  await promisify(exec)(command, { cwd: fromRoot() });
  await page.clock.fastForward(20000);
  await expect(messages.first()).toContainText('Fieldturn supportYour answer');
});

test('an empty or overlong message is not sent, and leaving asks first', async ({ page }) => {
  await openSignedIn(page);
  await openChat(page);
  await expect(button(page, 'Send')).toBeDisabled();
  await page.getByLabel('Your message').fill('a'.repeat(2001));
  await expect(page.getByRole('alert')).toContainText('at most 2000 characters');
  await expect(button(page, 'Send')).toBeDisabled();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Your message')).toHaveValue('a'.repeat(2001));
});

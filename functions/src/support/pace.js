const PROMPT_MAILS_A_DAY = 10;
const HOUR = 3600000;

const dayOf = (time) => Math.floor(time / (24 * HOUR));

/**
 * Which of the day's mails an account's next one is, or null if it must wait. After the first
 * few, one goes each hour, so nothing is dropped and nobody floods the inbox.
 */
export function nextMailNumber(last, now) {
  if (!last || dayOf(last.mailedAt) < dayOf(now)) return 1;
  const mayGo = last.mailNumber < PROMPT_MAILS_A_DAY || now - last.mailedAt >= HOUR;
  return mayGo ? last.mailNumber + 1 : null;
}

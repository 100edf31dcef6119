// Every line is marked, so that nothing a user types can pass for the mail's own instructions.
const quoted = (text) =>
  text
    .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
    .map((line) => `> ${line}`)
    .join('\n');

/** The command names the account by its id: an address may hold characters that a shell acts on. */
export const supportMail = ({ uid, email, messages }, projectId) => ({
  subject: `Fieldturn support: ${email}`,
  text: [
    `${email} wrote in the app's support chat. To answer there, run:`,
    `node functions/scripts/reply.js --project ${projectId} ${uid} 'Your answer'`,
    ...messages.map(({ writtenAt, text }) => quoted(`${writtenAt}\n${text}`)),
  ].join('\n\n'),
});

import { defineSecret } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

export const smtpPassword = defineSecret('SMTP_PASSWORD');

export const isMailSetUp = () => Boolean(process.env.SMTP_HOST && process.env.MAIL_FROM);

/** The mail interface: plain text to one address, over the SMTP server named in settings. */
export async function sendMail({ to, subject, text }) {
  const user = process.env.SMTP_USER;
  const port = Number(process.env.SMTP_PORT ?? 587);
  const transport = createTransport({
    host: process.env.SMTP_HOST,
    port,
    secure: port === 465,
    // A password never travels in the clear.
    ...(user && { requireTLS: true, auth: { user, pass: smtpPassword.value() } }),
    connectionTimeout: 10000,
    greetingTimeout: 10000,
    socketTimeout: 15000,
  });
  await transport.sendMail({
    from: process.env.MAIL_FROM,
    to: { name: '', address: to },
    subject,
    text,
  });
}

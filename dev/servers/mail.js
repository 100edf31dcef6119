import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { Router } from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../addresses.js';

/** A real SMTP server that keeps what it gets. Its router lists the mail, newest first. */
export async function startMailServer(port) {
  const inbox = [];

  async function receive(stream, session) {
    const { subject, text, headers } = await PostalMime.parse(await buffer(stream));
    const to = session.envelope.rcptTo.map(({ address }) => address);
    inbox.unshift({ to, subject, text, headers, receivedAt: Date.now() });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, done) => receive(stream, session).then(() => done(), done),
  });
  smtp.on('error', (error) => console.error(`Mail server: ${error.message}`));
  await once(smtp.listen(port, HOST), 'listening');

  return Router().get('/', ({ query }, reply) =>
    reply.json(inbox.filter((mail) => !query.to || mail.to.includes(query.to))),
  );
}

import { once } from 'node:events';
import express from 'express';
import { HOST } from '../../../dev/addresses.js';

/** Serves a router for one test. It lists the `requests`, and a `fault` handler takes over if set. */
export async function serveFor(t, router) {
  const server = { requests: [], fault: null };
  const listener = express()
    .use((request, reply, next) => {
      server.requests.push(request.url);
      return (server.fault ?? router)(request, reply, next);
    })
    .listen(0, HOST);
  await once(listener, 'listening');
  t.after(() => listener.close().closeAllConnections());
  return Object.assign(server, { url: `http://${HOST}:${listener.address().port}` });
}

export const refusedFor = (reason) => ({ details: { reason } });

/** Ways for an outside server to fail, each with the reason that the app is then given. */
export const FAULTS = [
  ['fails', 'source-failed', (_, reply) => reply.sendStatus(500)],
  ['hangs up', 'source-failed', (request) => request.socket.destroy()],
  ['redirects', 'source-failed', (_, reply) => reply.redirect('/elsewhere')],
  ['sends too much', 'source-failed', (_, reply) => reply.send(Buffer.alloc(3e6))],
  ['limits its rate', 'source-busy', (_, reply) => reply.status(429).json({ error: true })],
  ['is overloaded', 'source-busy', (_, reply) => reply.status(503).json({ error: true })],
  ['sends a web page', 'source-unreadable', (_, reply) => reply.send('<html>Sign in</html>')],
  ['sends half a reply', 'source-unreadable', (_, reply) => reply.type('json').send('{"hourly":')],
  ['sends other JSON', 'source-unreadable', (_, reply) => reply.json({ hourly: 7 })],
  ['never answers', 'source-slow', () => {}, { timeoutMs: 50 }],
  ['never finishes', 'source-slow', (_, reply) => reply.write('{'), { timeoutMs: 50 }],
];

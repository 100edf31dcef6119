// Runs a command beside the test servers, starting them unless they are up.
// With no command it keeps them up, which saves their start on each test run.
import express from 'express';
import { HOST } from '../addresses.js';
import { startBackend } from './backend.js';
import { end, run } from './lifetime.js';
import { TEST_PORTS, WEB_BUILD } from './paths.js';

const [command, ...args] = process.argv.slice(2);
const appUrl = `http://${HOST}:${TEST_PORTS.app}`;

const servedFolder = await fetch(`${appUrl}/served-folder`, { signal: AbortSignal.timeout(10000) })
  .then((reply) => reply.text())
  .catch(() => null);

if (servedFolder !== WEB_BUILD) {
  const logFile = await startBackend({ ports: TEST_PORTS, host: HOST });
  express()
    .get('/served-folder', (_, reply) => reply.send(WEB_BUILD))
    .use(express.static(WEB_BUILD))
    .listen(TEST_PORTS.app, HOST);
  console.log(`The test servers are up at ${appUrl} (process ${process.pid}). Logs: ${logFile}`);
}

if (command) await end(await run(command, args));

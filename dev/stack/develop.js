import { HOST } from '../addresses.js';
import { startBackend } from './backend.js';
import { runExpo } from './expo.js';
import { end } from './lifetime.js';
import { DEV_DATA, DEV_PORTS } from './paths.js';

const logFile = await startBackend({ ports: DEV_PORTS, host: HOST, dataDir: DEV_DATA });

console.log(`Function logs: ${logFile}`);
console.log(`Fieldturn: http://localhost:${DEV_PORTS.app} (Ctrl-C saves the data and stops)`);

await end(await runExpo('dev', ['start', '--web', '--localhost', `--port=${DEV_PORTS.app}`]));

import { DEV_PORT, HOST, portsFrom } from '../addresses.js';
import { startBackend } from './backend.js';
import { runExpo } from './expo.js';
import { end } from './lifetime.js';
import { fromRoot } from './paths.js';

const forPhone = process.argv[2] === 'phone';
const ports = portsFrom(process.env.FIELDTURN_PORT ?? DEV_PORT);

// A phone reaches this computer over the local network.
const host = forPhone ? '0.0.0.0' : HOST;
const logFile = await startBackend({ ports, host, dataDir: fromRoot('.work/dev-data') });

console.log(`Function logs: ${logFile}`);
console.log(`Fieldturn: http://localhost:${ports.app} (Ctrl-C saves the data and stops)`);

const [root, ...flags] = forPhone ? ['dev/phone', '--dev-client'] : ['dev', '--web', '--localhost'];
await end(await runExpo(root, ['start', ...flags, '--port', String(ports.app)]));

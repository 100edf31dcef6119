// Builds dev/phone for an attached phone, which reaches this computer over the local network.
import { isIPv4 } from 'node:net';
import { startBackend } from './backend.js';
import { runExpo } from './expo.js';
import { end } from './lifetime.js';
import { DEV_DATA, DEV_PORTS } from './paths.js';
import { stopWith } from './prerequisites.js';

const [platform, address] = process.argv.slice(2);
if (!['android', 'ios'].includes(platform) || !isIPv4(address))
  stopWith("Usage: npm run dev:phone -- android|ios <this computer's IPv4 address>");

const logFile = await startBackend({ ports: DEV_PORTS, host: '0.0.0.0', dataDir: DEV_DATA });
console.log(`Function logs: ${logFile}`);

process.env.EXPO_PUBLIC_DEV_ADDRESS = `${address}:${DEV_PORTS.app}`;
await end(await runExpo('dev/phone', [`run:${platform}`, `--port=${DEV_PORTS.app}`]));

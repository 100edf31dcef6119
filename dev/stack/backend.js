import { startStandinServers } from '../servers/index.js';
import { startEmulators } from './emulators.js';
import { beforeEnd } from './lifetime.js';
import { requireEmulatorTools, requireFreePorts } from './prerequisites.js';

/** Starts all that the app talks to, until this process ends. Gives the emulators' log file. */
export async function startBackend(options) {
  requireEmulatorTools();
  await requireFreePorts(options.ports);
  await startStandinServers(options);
  console.log('Starting the Firebase emulators…');
  const emulators = startEmulators(options);
  beforeEnd(emulators.stop);
  await emulators.ready;
  return emulators.logFile;
}

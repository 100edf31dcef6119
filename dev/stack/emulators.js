import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';
import { HOST, PROJECT_ID } from '../addresses.js';
import { DEV_SECRETS, functionSettings } from './functionSettings.js';
import { fromRoot } from './paths.js';

const EMULATORS = ['auth', 'firestore', 'functions', 'hub', 'logging', 'tasks', 'eventarc'];

// The CLI takes ports only from a file, and paths only from beside that file.
function writeConfig({ ports, host }) {
  const emulators = Object.fromEntries(
    EMULATORS.map((name) => [name, { host, port: ports[name] }]),
  );
  emulators.firestore.websocketPort = ports.websocket;
  const file = fromRoot(`firebase.${ports.app}.local.json`);
  const config = JSON.parse(fs.readFileSync(fromRoot('firebase.json')));
  fs.writeFileSync(
    file,
    JSON.stringify({ ...config, emulators: { ...emulators, ui: { enabled: false } } }),
  );
  return file;
}

// Without this file the emulator would ask Secret Manager.
function writeSecrets() {
  const lines = Object.entries(DEV_SECRETS).map(([name, value]) => `${name}=${value}\n`);
  fs.writeFileSync(fromRoot('functions/.secret.local'), lines.join(''));
}

/** Starts Auth, Firestore and Functions. With `dataDir`, their data outlives the run. */
export function startEmulators({ ports, host, dataDir }) {
  const workDir = fromRoot('.work', `emulators-${ports.app}`);
  for (const dir of [workDir, dataDir]) if (dir) fs.mkdirSync(dir, { recursive: true });
  writeSecrets();
  const config = writeConfig({ ports, host });
  const logFile = path.join(workDir, 'emulators.log');
  const log = fs.createWriteStream(logFile);

  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${config}`,
      ...(dataDir ? [`--import=${dataDir}`, '--export-on-exit'] : []),
    ],
    {
      cwd: workDir,
      // In a group of its own it gets one interrupt, from us. A second would skip the export.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        ...functionSettings(ports),
        // The CLI finds its running emulators through a file here, so two runs must not share it.
        TMPDIR: workDir,
        METADATA_SERVER_DETECTION: 'none',
        // Queueing a task asks Google's metadata server despite that. Our own server says 404.
        GCE_METADATA_HOST: `${HOST}:${ports.standins}`,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  for (const output of [child.stdout, child.stderr]) output.pipe(log, { end: false });
  const exited = once(child, 'exit').finally(() => fs.rmSync(config, { force: true }));

  const ready = new Promise((resolve, reject) => {
    const fail = () => reject(new Error(`The Firebase emulators did not start: see ${logFile}`));
    readline.createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('Failed to load function definition')) fail();
      if (line.includes('All emulators ready')) resolve();
    });
    exited.then(fail);
  });

  async function stop() {
    child.kill('SIGINT');
    await exited;
  }

  return { ready, stop, logFile };
}

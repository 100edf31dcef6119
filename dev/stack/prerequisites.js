import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import which from 'which';
import { HOST } from '../addresses.js';

export function stopWith(line) {
  console.error(line);
  process.exit(1);
}

const onPath = (name) => which.sync(name, { nothrow: true });

export function requireEmulatorTools() {
  // macOS has a `java` on PATH even when none is installed.
  if (spawnSync('java', ['-version']).status !== 0)
    stopWith('Java is missing: install version 17 or later for the Firestore emulator.');
  if (!onPath('firebase'))
    stopWith('The Firebase CLI is missing: install it so that `firebase` is on PATH.');
}

export function requireChromium() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  return (
    names.map(onPath).find(Boolean) ??
    stopWith('Chromium is missing: install it, or set CHROMIUM_PATH.')
  );
}

export async function requireFreePorts(ports) {
  for (const [name, port] of Object.entries(ports)) {
    const probe = net.createServer().listen(port, HOST);
    await once(probe, 'listening').catch(() =>
      stopWith(
        `Port ${port} (${name}) is busy: free it, or set FIELDTURN_PORT to another first port.`,
      ),
    );
    await once(probe.close(), 'close');
  }
}

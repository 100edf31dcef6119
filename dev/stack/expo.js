import { run } from './lifetime.js';
import { fromRoot } from './paths.js';

/** Runs Expo's CLI in one of the project's roots, with no account and no network. */
export const runExpo = (root, args) =>
  run(process.execPath, [fromRoot('node_modules/expo/bin/cli'), ...args], {
    cwd: fromRoot(root),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

import { EXPO_CLI, OFFLINE } from './expoCli.js';
import { run } from './lifetime.js';
import { fromRoot } from './paths.js';

/** Runs Expo's CLI in one of the project's roots, with no account and no network. */
export const runExpo = (root, args) =>
  run(process.execPath, [EXPO_CLI, ...args], {
    cwd: fromRoot(root),
    env: { ...process.env, ...OFFLINE },
  });

import { spawnSync } from 'node:child_process';
import { EXPO_CLI, OFFLINE } from '../../dev/stack/expoCli.js';
import { fromRoot } from '../../dev/stack/paths.js';

export const SETTINGS = {
  FIREBASE_API_KEY: 'firebase-key',
  FIREBASE_PROJECT_ID: 'demo-release',
  GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-map-key',
};

/** Runs Expo's CLI on the release's root with these settings, and with no others from `.env`. */
export const expo = (args, settings = SETTINGS) =>
  spawnSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: fromRoot(),
    env: { ...process.env, ...OFFLINE, EXPO_NO_DOTENV: '1', ...settings },
    encoding: 'utf8',
  });

import { fromRoot } from './paths.js';

export const EXPO_CLI = fromRoot('node_modules/expo/bin/cli');
export const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

import { runExpo } from './expo.js';
import { WEB_BUILD } from './paths.js';

process.exitCode = await runExpo('dev', ['export', '--platform', 'web', '--output-dir', WEB_BUILD]);

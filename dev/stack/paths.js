import path from 'node:path';
import { DEV_PORT, TEST_PORT, portsFrom } from '../addresses.js';

export const fromRoot = (...parts) => path.resolve(import.meta.dirname, '../..', ...parts);

export const DEV_DATA = fromRoot('.work/dev-data');
export const WEB_BUILD = fromRoot('dev/.work/web');
export const DEV_PORTS = portsFrom(process.env.FIELDTURN_PORT ?? DEV_PORT);
export const TEST_PORTS = portsFrom(process.env.FIELDTURN_PORT ?? TEST_PORT);

import path from 'node:path';
import { TEST_PORT, portsFrom } from '../addresses.js';

export const fromRoot = (...parts) => path.resolve(import.meta.dirname, '../..', ...parts);

export const WEB_BUILD = fromRoot('dev/.work/web');
export const TEST_PORTS = portsFrom(process.env.FIELDTURN_PORT ?? TEST_PORT);

import { syncInBackground } from '../../src/services/device/backgroundTask.js';
import { deviceServices, tokenPersistence } from '../../src/services/device/index.js';
import { portsFrom } from '../addresses.js';
import { startDevApp } from '../startDevApp.jsx';

const [host, appPort] = process.env.EXPO_PUBLIC_DEV_ADDRESS.split(':');

const { session } = startDevApp({
  host,
  ports: portsFrom(appPort),
  persistence: tokenPersistence,
  platformServices: deviceServices,
});
syncInBackground(session);

import Constants from 'expo-constants';
import { deviceServices, tokenPersistence } from '../../src/services/device/index.js';
import { portsFrom } from '../addresses.js';
import { startDevApp } from '../startDevApp.jsx';

const [host, appPort] = Constants.expoConfig.hostUri.split(':');

startDevApp({
  host,
  ports: portsFrom(appPort),
  persistence: tokenPersistence,
  platformServices: deviceServices,
});

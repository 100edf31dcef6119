import '@expo/metro-runtime';
import { browserLocalPersistence } from 'firebase/auth';
import { HOST, portsFrom } from './addresses.js';
import { browserServices } from './standins/index.js';
import { startDevApp } from './startDevApp.jsx';

// Browser tests and benchmarks set up their farms through this handle.
window.fieldturn = startDevApp({
  host: HOST,
  ports: portsFrom(window.location.port),
  persistence: browserLocalPersistence,
  platformServices: browserServices,
});

import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { Dimensions } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { HOST, portsFrom } from './addresses.js';
import { BareList } from './BareList.jsx';
import './page.css';
import { browserServices } from './standins/index.js';
import { startDevApp } from './startDevApp.jsx';

// A browser has no system text size, so the screenshots of large text name one.
Dimensions.get('window').fontScale = window.fontScale ?? 1;

// As on a phone. Without it, a browser goes on drawing the hidden tabs under the open one.
enableScreens();

const bareRows = Number(new URLSearchParams(window.location.search).get('bare-list'));

if (bareRows) {
  registerRootComponent(() => <BareList length={bareRows} />);
} else {
  // Browser tests and benchmarks set up their farms through this handle.
  window.fieldturn = startDevApp({
    host: HOST,
    ports: portsFrom(window.location.port),
    persistence: browserLocalPersistence,
    platformServices: browserServices,
  });
}

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './App.js';
import { syncInBackground } from './src/services/device/backgroundTask.js';
import { onForeground } from './src/services/device/foreground.js';
import { deviceServices, tokenPersistence } from './src/services/device/index.js';
import { firebaseServices, openFirebase } from './src/services/firebase/index.js';
import { createSession } from './src/store/session.js';

const { firebase, webUrl } = Constants.expoConfig.extra;

const services = {
  ...deviceServices,
  ...firebaseServices(openFirebase(firebase, tokenPersistence)),
  onForeground,
  webUrl,
};
const session = createSession(services);
syncInBackground(session);

registerRootComponent(() => <App services={services} session={session} />);

import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { firebaseServices, openFirebase } from '../src/services/firebase/index.js';
import { PROJECT_ID } from './addresses.js';

/** The app's real Firebase services, pointed at the emulators. */
export function emulatedFirebase({ host, ports, persistence, name }) {
  const firebase = openFirebase({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence, name);
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebaseServices(firebase);
}

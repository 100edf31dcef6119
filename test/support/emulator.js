import { randomUUID } from 'node:crypto';
import { REGION } from '@fieldturn/contract';
import { initializeApp } from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getApp } from 'firebase/app';
import { getAuth, inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { HOST, PROJECT_ID } from '../../dev/addresses.js';
import { emulatedFirebase } from '../../dev/emulatedFirebase.js';
import { openInbox } from '../../dev/inbox.js';
import { TEST_PORTS } from '../../dev/stack/paths.js';
import { newCaller, newEmail } from './identities.js';

Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${TEST_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${TEST_PORTS.auth}`,
  CLOUD_TASKS_EMULATOR_HOST: `${HOST}:${TEST_PORTS.tasks}`,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${HOST}:${TEST_PORTS.standins}`,
});

const addresses = { host: HOST, ports: TEST_PORTS };
const admin = initializeApp({ projectId: PROJECT_ID }, 'tests');

export const adminDb = getFirestore(admin);
export const adminAuth = getAdminAuth(admin);
export const inbox = openInbox(addresses);

/** Calls a function over bare HTTP, and gives its `{ result }` or `{ error }`. */
export async function post(name, data, headers = newCaller()) {
  const reply = await fetch(
    `http://${HOST}:${TEST_PORTS.functions}/${PROJECT_ID}/${REGION}/${name}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ data }),
    },
  );
  return reply.json();
}

/** The app's own Firebase services, signed in through the real functions. */
export async function signedInClient(email = newEmail()) {
  const name = randomUUID();
  const services = emulatedFirebase({ ...addresses, persistence: inMemoryPersistence, name });
  await post('requestCode', { email });
  const { result } = await post('verifyCode', { email, code: await inbox.codeFor(email) });
  const { user } = await signInWithCustomToken(getAuth(getApp(name)), result.token);
  return { services, user: { uid: user.uid, email } };
}

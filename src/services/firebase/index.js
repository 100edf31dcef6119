import { initializeApp } from 'firebase/app';
import { initializeAuth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { REGION } from '@fieldturn/contract';
import { codedError } from '../../domain/codedError.js';
import { functionCaller } from './callFunction.js';
import { serverRecords } from './serverRecords.js';

const DELETION_TIMEOUT_MS = 180000;

// Firestore would log each failed request with the user's records in it, and offline is no fault.
setLogLevel('silent');

/** The SDK's handles. Firestore Lite suits an outbox: offline, it rejects and queues nothing. */
export function openFirebase(config, persistence, name) {
  const app = initializeApp(config, name);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, REGION),
  };
}

/** The services that rest on Firebase. */
export function firebaseServices({ auth, firestore, functions }) {
  const callFunction = functionCaller(functions);

  async function verifyCode(email, code) {
    const { token } = await callFunction('verifyCode', { email, code });
    await signInWithCustomToken(auth, token).catch((cause) => {
      throw codedError(
        cause.code === 'auth/network-request-failed' ? 'unreachable' : 'unknown',
        {},
        cause,
      );
    });
  }

  return {
    callFunction,
    firestore,
    serverRecords: (uid) => ({
      ...serverRecords(firestore, uid),
      recountFields: () => callFunction('recountFields'),
    }),
    auth: {
      requestCode: (email, language) => callFunction('requestCode', { email, language }),
      verifyCode,
      signOut: () => signOut(auth),
      deleteAccount: () => callFunction('deleteAccount', null, { timeout: DELETION_TIMEOUT_MS }),
      watch: (onUser) =>
        onAuthStateChanged(auth, (user) => onUser(user && { uid: user.uid, email: user.email })),
    },
  };
}

import { REGION } from '@fieldturn/contract';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/v2/options';

initializeApp();
setGlobalOptions({ region: REGION, maxInstances: 20 });

export const auth = getAuth();
export const db = getFirestore();
export const accountRef = (uid) => db.collection('users').doc(uid);

import { accountRef } from '../../shared/firebase.js';

const under = (name) => (uid) => accountRef(uid).collection(name);

export const fieldsOf = under('fields');
/** A field's status and latest reading: all that devices pull. */
export const imageryOf = under('imagery');
/** A field's scenes in brief, and which dates are still to be looked at. */
export const listsOf = under('sceneLists');
export const scenesOf = under('scenes');
export const tilesOf = under('sceneTiles');
export const jobOf = (uid) => under('jobs')(uid).doc('imagery');

export const isActive = (account) => account.get('status') === 'active';

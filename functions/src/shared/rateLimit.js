import { createHash } from 'node:crypto';
import { db } from './firebase.js';
import { refusal } from './refusal.js';

export const counterRef = (name, key) =>
  db.collection('rateCounters').doc(createHash('sha256').update(`${name}/${key}`).digest('hex'));

/** Counts `cost` uses of an allowance for one key, and refuses once its window is used up. */
export function spend({ name, limit, minutes }, key, cost = 1) {
  const ref = counterRef(name, key);
  return db.runTransaction(async (tx) => {
    const now = Date.now();
    const counter = (await tx.get(ref)).data();
    const running = counter?.expiresAt.toMillis() > now;
    const endsAt = running ? counter.expiresAt.toMillis() : now + minutes * 60000;
    const used = (running ? counter.used : 0) + cost;
    if (used > limit)
      throw refusal('resource-exhausted', 'rate-limited', {
        minutes: Math.ceil((endsAt - now) / 60000),
      });
    tx.set(ref, { used, expiresAt: new Date(endsAt) });
  });
}

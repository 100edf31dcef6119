import { codedError } from '../../../src/domain/codedError.js';

export const CALLS = ['write', 'read', 'changesAfter', 'recountFields'];
const LONGEST_COMMIT_MS = 270000;

/** Holds each request and each reply in flight until it is told to deliver or to lose it. */
export function unreliableNetwork(server, now) {
  const inFlight = new Set();
  let healed = false;

  const travel = () =>
    healed ||
    new Promise((resolve, reject) => {
      const message = {
        sentAt: now(),
        deliver: () => inFlight.delete(message) && resolve(),
        lose: () => inFlight.delete(message) && reject(codedError('unreachable')),
      };
      inFlight.add(message);
    });

  let answering;

  async function call(name, args) {
    const stamp = name === 'write' ? server.stamp?.() : undefined;
    await travel();
    const answer = server[name](...args, stamp);
    await (answering = Promise.allSettled([answering, answer]));
    await travel();
    return answer;
  }

  return {
    server: Object.fromEntries(CALLS.map((name) => [name, (...args) => call(name, args)])),
    inFlight: () => [...inFlight],

    /** Waits until every device has got as far as it can. */
    async rest() {
      for (const message of inFlight)
        if (now() - message.sentAt > LONGEST_COMMIT_MS) message.lose();
      await new Promise(setImmediate);
      await answering;
      await new Promise(setImmediate);
    },

    heal() {
      healed = true;
      for (const message of inFlight) message.deliver();
    },
  };
}

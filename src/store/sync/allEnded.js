/** As `Promise.all`, but it fails only once all have ended, so that none runs into the next sync. */
export async function allEnded(promises) {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

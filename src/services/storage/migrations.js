/**
 * `MIGRATIONS[n]` turns format n + 1 into format n + 2. It takes and returns
 * `{ [collection]: records[] }`. Add to the end; never change a released one.
 */
export const MIGRATIONS = [];

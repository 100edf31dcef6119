/**
 * Gives a function that lends a zeroed array until its next call. Thousands of scenes then share
 * one allocation, where each would otherwise leave its own to the garbage collector.
 */
export function scratch(ArrayType) {
  const kept = new ArrayType(2 ** 16);
  return (length) =>
    length > kept.length ? new ArrayType(length) : kept.subarray(0, length).fill(0);
}

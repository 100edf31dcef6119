/** Makes `compute` run once for each key. */
export function remember(compute, keyOf = (value) => value) {
  const results = new Map();
  return (value) => {
    const key = keyOf(value);
    if (!results.has(key)) results.set(key, compute(value));
    return results.get(key);
  };
}

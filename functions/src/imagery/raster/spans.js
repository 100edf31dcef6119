/**
 * The pixels whose centres lie inside rings of [column, row] points, as runs along rows:
 * `[start, end, start, end, …]`, indexes into a grid of this size, each end excluded.
 */
export function spansInside(rings, width, height) {
  const firstCentreFrom = (at, limit) => Math.min(Math.max(Math.ceil(at - 0.5), 0), limit);
  const crossings = Array.from({ length: height }, () => []);
  for (const ring of rings)
    ring.forEach(([x0, y0], i) => {
      const [x1, y1] = ring.at(i - 1);
      const end = firstCentreFrom(Math.max(y0, y1), height);
      for (let row = firstCentreFrom(Math.min(y0, y1), height); row < end; row++)
        crossings[row].push(x0 + ((row + 0.5 - y0) * (x1 - x0)) / (y1 - y0));
    });

  const spans = [];
  crossings.forEach((xs, row) => {
    xs.sort((a, b) => a - b);
    for (let i = 0; i < xs.length; i += 2) {
      const start = firstCentreFrom(xs[i], width);
      const end = firstCentreFrom(xs[i + 1], width);
      if (start < end) spans.push(row * width + start, row * width + end);
    }
  });
  return Int32Array.from(spans);
}

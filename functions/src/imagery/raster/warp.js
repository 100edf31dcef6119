// Over so few pixels, a row of one projection is straight in another.
const STRAIGHT_RUN = 256;

/**
 * A quick copy of a projection `([x, y]) => [x, y]` over a small rectangle, from nine exact points.
 * Across 40 km it is off by about a decimetre.
 */
export function approximate(project, width, height) {
  const exact = [0, 0.5, 1].flatMap((v) =>
    [0, 0.5, 1].map((u) => project([u * width, v * height])),
  );
  const [xs, ys] = [0, 1].map((axis) => Float64Array.from(exact, (point) => point[axis]));
  return (x, y) => [surface(xs, x / width, y / height), surface(ys, x / width, y / height)];
}

const parabola = (start, middle, end, t) =>
  start + t * (4 * middle - 3 * start - end + 2 * t * (start + end - 2 * middle));

const surface = (at, u, v) =>
  parabola(
    parabola(at[0], at[1], at[2], u),
    parabola(at[3], at[4], at[5], u),
    parabola(at[6], at[7], at[8], u),
    v,
  );

// Positions are 16.16 fixed-point numbers, which keeps the inner loop in integers.
const ONE = 2 ** 16;

/**
 * Plans a nearest-neighbour copy into the `spans` of a grid that is `width` wide. `toSource(x, y)`
 * gives the place of a point of that grid in the source. The plan serves every date.
 */
export function planWarp({ spans, width }, toSource) {
  const plan = [];
  for (let s = 0; s < spans.length; s += 2)
    for (let start = spans[s]; start < spans[s + 1]; start += STRAIGHT_RUN) {
      const length = Math.min(spans[s + 1] - start, STRAIGHT_RUN);
      const x = (start % width) + 0.5;
      const y = Math.floor(start / width) + 0.5;
      const from = toSource(x, y);
      const to = toSource(x + length, y);
      const stepX = Math.round(((to[0] - from[0]) * ONE) / length);
      const stepY = Math.round(((to[1] - from[1]) * ONE) / length);
      plan.push(start, start + length, from[0] * ONE, from[1] * ONE, stepX, stepY);
    }
  return new Int32Array(plan);
}

export function warp(plan, source, sourceWidth, target) {
  for (let p = 0; p < plan.length; p += 6) {
    const end = plan[p + 1];
    const stepX = plan[p + 4];
    const stepY = plan[p + 5];
    for (let i = plan[p], x = plan[p + 2], y = plan[p + 3]; i < end; i++) {
      target[i] = source[(Math.imul(y >> 16, sourceWidth) + (x >> 16)) | 0];
      x = (x + stepX) | 0;
      y = (y + stepY) | 0;
    }
  }
  return target;
}

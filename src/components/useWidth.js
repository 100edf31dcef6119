import { useState } from 'react';

/** `[width, onLayout]` for a view. `guess` serves until it is measured. */
export function useWidth(guess = 0) {
  const [width, setWidth] = useState(guess);
  // A hidden screen measures zero.
  return [width, ({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)];
}

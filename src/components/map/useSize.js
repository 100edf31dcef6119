import { useState } from 'react';

/** `[size, onLayout]`. The size is null until the view has one, and stays while it is hidden. */
export function useSize() {
  const [size, setSize] = useState(null);

  function onLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width && height && (width !== size?.width || height !== size?.height))
      setSize({ width, height });
  }

  return [size, onLayout];
}

import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useServices } from '../../../store/context.js';

const LAST_SEASON_COLUMN = 2;

/** Sideways scrolling that starts on last season. `pin` is the style that holds a view still. */
export function useSeasonScroll({ years, columns, cellWidth, scrolls }) {
  const { nativeAnimation } = useServices();
  const start = scrolls ? LAST_SEASON_COLUMN * cellWidth : 0;
  const [scrollX] = useState(() => new Animated.Value(start));
  const scroller = useRef(null);
  const offset = useRef(start);

  const toStart = useCallback(() => {
    offset.current = start;
    scrollX.setValue(start);
    scroller.current?.scrollTo({ x: start, animated: false });
  }, [start, scrollX]);

  useLayoutEffect(toStart, [toStart]);

  // Android scrolls before it widens the content, and so stays at the left edge.
  const contentWidth = useRef(0);
  function onContentSizeChange(width) {
    if (width !== contentWidth.current) requestAnimationFrame(toStart);
    contentWidth.current = width;
  }

  useLayoutEffect(() => {
    const id = scrollX.addListener(({ value }) => (offset.current = value));
    return () => scrollX.removeListener(id);
  }, [scrollX]);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: nativeAnimation,
      }),
    [scrollX, nativeAnimation],
  );

  const yearsOnScreen = useCallback(() => {
    const first = Math.round(offset.current / cellWidth);
    return years.slice(first, first + columns);
  }, [years, columns, cellWidth]);

  return {
    pin: useMemo(() => ({ transform: [{ translateX: scrollX }] }), [scrollX]),
    yearsOnScreen,
    scrollerProps: {
      ref: scroller,
      contentOffset: { x: start, y: 0 },
      onScroll,
      onContentSizeChange,
    },
  };
}

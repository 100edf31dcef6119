import { useEffect, useState } from 'react';
import { useOnline } from '../../store/context.js';

const PATIENCE_MS = 8000;

/**
 * Google's map can stay wholly blank, our own layers included, when it starts with no signal or
 * a weak one. It is `missing` then, until it calls `onLoad`. Once loaded it stays, offline too.
 */
export function useBasemap() {
  const online = useOnline();
  const [loaded, setLoaded] = useState(false);
  const [overdue, setOverdue] = useState(false);

  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [loaded]);

  return {
    wanted: loaded || online,
    missing: !loaded && (overdue || !online),
    onLoad: () => setLoaded(true),
  };
}

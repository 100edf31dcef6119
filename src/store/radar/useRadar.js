import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context.js';
import { usePolling } from '../usePolling.js';
import { createRadarStore } from './radarStore.js';

/** A radar store's state with `show` and `refresh`. New frames arrive by themselves. */
export function useRadar(firstView) {
  const services = useServices();
  const [radar] = useState(() => createRadarStore(services, firstView));
  usePolling(radar.refresh, 2 * 60000);
  return { ...useStore(radar), show: radar.show, refresh: radar.refresh };
}

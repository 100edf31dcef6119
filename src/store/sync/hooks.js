import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useRecords, useWorkspace } from '../context.js';
import { lastSyncAt } from './index.js';
import { unsentWork } from './unsent.js';

/** Pull to refresh for a list. It spins only for a sync that the user asked for. */
export function useSyncRefresh() {
  const { sync } = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    await sync.run();
    setRefreshing(false);
  }, [sync]);
  return { refreshing, onRefresh };
}

/** `{ running, failure, lastAt }` */
export function useSyncStatus() {
  return { ...useStore(useWorkspace().sync), lastAt: useRecords(lastSyncAt) };
}

/** See `unsentWork`. */
export function useUnsentWork() {
  const tables = useRecords((state) => state);
  return useMemo(() => unsentWork(tables), [tables]);
}

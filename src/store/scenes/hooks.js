import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useOnline, useRecords, useWorkspace } from '../context.js';
import { usePolling } from '../usePolling.js';
import { ifCurrent, imageryOf, imageryStatusOf, sceneListOf } from './selectors.js';

// Nothing tells a device that scenes are ready, so a screen that waits asks, less and less often.
const FIELD_POLL_MS = 1000;
const FARM_POLL_MS = 5000;
const SLOWEST_POLL_MS = 30000;

function useSceneList(fieldId) {
  const { records } = useWorkspace();
  useEffect(() => {
    // A row that cannot be read now is read again with the next listing.
    records.load('scenes', [fieldId]).catch(() => {});
  }, [records, fieldId]);
  return useRecords((state) => sceneListOf(state, fieldId));
}

/**
 * A field's scenes, newest first. `status` is waiting (the field is not yet on the server),
 * preparing, ready, failed or not-set-up. `retry` rejects if the server cannot be asked.
 */
export function useImagery(fieldId) {
  const { sceneCache } = useWorkspace();
  const online = useOnline();
  const list = useSceneList(fieldId);
  const imagery = useRecords((state) => imageryOf(state, fieldId));
  const status = useRecords((state) => imageryStatusOf(state, fieldId));
  const isLoaded = useRecords((state) => state.scenes.isLoaded(fieldId));
  const isBehind = isLoaded && (imagery?.revision ?? '') > (list?.revision ?? '');
  const refresh = useCallback(() => sceneCache.refresh(fieldId), [sceneCache, fieldId]);
  usePolling(refresh, FIELD_POLL_MS, {
    slowestMs: SLOWEST_POLL_MS,
    enabled: online && (status === 'preparing' || isBehind),
  });

  const scenes = useMemo(
    () =>
      (list?.scenes ?? []).map(({ localTilePath, tileKey, ...scene }) => ({
        ...scene,
        onDevice: Boolean(localTilePath),
      })),
    [list],
  );

  return {
    // Scenes that exist but have not reached this device must not read as "none were found".
    status: isBehind && !scenes.length ? 'preparing' : status,
    sample: Boolean(imagery?.sample),
    scenes,
    loading: !isLoaded,
    retry: useCallback(() => sceneCache.retry(fieldId), [sceneCache, fieldId]),
  };
}

/** One scene's stats, picture and zones. `state` is loading, ready, online-only or failed. */
export function useSceneView(fieldId, date) {
  const { sceneCache } = useWorkspace();
  const online = useOnline();
  const list = useSceneList(fieldId);
  const scene = list?.scenes.find((each) => each.date === date);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState(null);
  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  const isInReach = scene && (online || scene.localTilePath);
  const request = isInReach ? `${fieldId}/${date}/${scene.tileKey}/${attempt}` : null;
  const open = useEffectEvent(() => sceneCache.open(fieldId, scene));

  useEffect(() => {
    if (!request) return;
    let active = true;
    open()
      .then((picture) => ({ state: 'ready', ...picture }))
      .catch(() => ({ state: 'failed' }))
      .then((view) => active && setResult({ request, view }));
    return () => {
      active = false;
    };
  }, [request]);

  const waiting = { state: scene && !isInReach ? 'online-only' : 'loading' };
  const view = request && result?.request === request ? result.view : waiting;
  return { ...scene, bounds: list?.bounds, ...view, retry };
}

/** A function from a field to its latest usable `{ date, meanNdvi }`, or null. */
export function useLatestScenes() {
  const imagery = useRecords((state) => state.imagery);
  const online = useOnline();
  const fields = useRecords((state) => state.fields);
  const isPreparing = useMemo(
    () => fields.all().some(({ id }) => imageryStatusOf({ fields, imagery }, id) === 'preparing'),
    [fields, imagery],
  );
  usePolling(useWorkspace().sync.run, FARM_POLL_MS, {
    slowestMs: SLOWEST_POLL_MS,
    enabled: online && isPreparing,
  });
  return useCallback((field) => ifCurrent(field, imagery.get(field.id))?.latest ?? null, [imagery]);
}

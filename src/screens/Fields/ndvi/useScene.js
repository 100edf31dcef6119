import { useMemo } from 'react';
import { colours } from '../../../constants/theme.js';
import { zonesOf } from '../../../domain/fields/scenes.js';
import { useSceneView } from '../../../store/scenes/hooks.js';

const outline = (id, geometry, stroke) => ({
  id,
  geometry,
  stroke,
  strokeWidth: 2,
  fill: 'transparent',
});

/** `useSceneView`, with the scene's `zones` and the `overlays` and `polygons` that draw it. */
export function useScene({ id, boundary }, date) {
  const scene = useSceneView(id, date);
  const { uri, bounds, problemZones, problemAreaHa } = scene;

  const layers = useMemo(() => {
    const zones = zonesOf(problemZones, problemAreaHa);
    const zoneOutlines = zones.map(({ geometry }, i) => ({
      ...outline(`${date}/${i}`, geometry, colours.forest),
      raised: true,
    }));
    return {
      zones,
      overlays: uri ? [{ id: date, uri, bounds }] : [],
      polygons: [outline(id, boundary, colours.white), ...zoneOutlines],
    };
  }, [id, boundary, date, uri, bounds, problemZones, problemAreaHa]);

  return { ...scene, ...layers };
}

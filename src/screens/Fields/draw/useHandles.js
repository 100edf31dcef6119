import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { handlesInView } from '../../../domain/fields/handles.js';
import { insertPoint, movePoint } from '../../../domain/fields/sketch.js';

const sameSpot = (a, b) => a.ring === b?.ring && a.index === b.index;

/** The `markers` by which a sketch is edited, with the map's `events` for them. */
export function useHandles(
  { sketch, chosen, isNew, change, tryOut, choose },
  view,
  metresPerPoint,
) {
  const { t } = useTranslation();

  const { markers, hidden } = useMemo(() => {
    const handles = handlesInView(sketch, view, metresPerPoint);
    const last = isNew ? { ring: 0, index: sketch.rings[0].length - 1 } : null;
    const corners = handles.corners.map((spot) => ({
      ...spot,
      id: `corner/${spot.ring}/${spot.index}`,
      kind: sameSpot(spot, chosen) ? 'chosen' : sameSpot(spot, last) ? 'last' : 'corner',
      label: t('fields.draw.point', { number: spot.index + 1 }),
    }));
    const midpoints = handles.midpoints.map((spot) => ({
      ...spot,
      // A dragged midpoint becomes a corner, so its marker must not be used again.
      id: `midpoint/${spot.ring}/${spot.index}/${spot.position}`,
      kind: 'midpoint',
      label: t('fields.draw.insertAfter', { number: spot.index }),
    }));
    const all = [...corners, ...midpoints].map((marker) => ({ ...marker, draggable: true }));
    return { markers: all, hidden: handles.hidden };
  }, [sketch, chosen, isNew, view, metresPerPoint, t]);

  const handleOf = (id) => markers.find((marker) => marker.id === id);

  function placing(id, position) {
    const handle = handleOf(id);
    const place = handle?.kind === 'midpoint' ? insertPoint : movePoint;
    return (now) => (handle ? place(now, handle, position) : now);
  }

  function onMarkerPress(id) {
    const handle = handleOf(id);
    if (handle?.kind === 'midpoint') change(placing(id, handle.position));
    else choose(handle?.kind === 'chosen' ? null : handle);
  }

  return {
    markers,
    hidden,
    events: {
      onMarkerPress,
      onMarkerMove: (id, position) => tryOut(placing(id, position)),
      onMarkerDrag: (id, position) => change(placing(id, position)),
    },
  };
}

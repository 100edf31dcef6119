import { useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../constants/theme.js';
import { shapesInView } from '../../domain/fields/detail.js';
import { DEFAULT_BOUNDS, scaleBounds } from '../../domain/fields/geometry.js';
import { useServices } from '../../store/context.js';
import { MapButton } from './MapButton.jsx';
import { withLook } from './markers.jsx';
import { PlainSurface } from './PlainSurface.jsx';
import { useBasemap } from './useBasemap.js';

const NONE = [];
const PLAIN_SHAPE = { fill: 'transparent', stroke: colours.white, strokeWidth: 2 };

const withMargin = (bounds) => scaleBounds(bounds, 1.2);
const styled = (shapes) => shapes.map((shape) => ({ ...PLAIN_SHAPE, ...shape }));

/**
 * The satellite map or, where that cannot load, the same things on a plain ground.
 *
 * - `bounds` are fitted at first and whenever their value changes; `ref.show(bounds)` fits others.
 * - `polygons` and `lines`: `{ id, geometry, fill, stroke, strokeWidth, raised }`.
 * - `overlays`: `{ id, uri, bounds }`, Web Mercator pictures that lie under the shapes.
 * - `markers`: `{ id, position, kind, label, draggable }`. A drag calls `onMarkerMove` on its way
 *   and `onMarkerDrag` at its end.
 * - `buttons` are MapButtons for the top right corner, and children lie over the map.
 */
export function FarmMap({
  ref,
  label,
  bounds = DEFAULT_BOUNDS,
  polygons = NONE,
  lines = NONE,
  overlays = NONE,
  markers = NONE,
  buttons,
  zoomButtons,
  onPress,
  onMarkerPress,
  onMarkerMove,
  onMarkerDrag,
  onViewChange,
  style,
  children,
}) {
  const { t } = useTranslation();
  const { MapSurface } = useServices();
  const { wanted, missing, onLoad } = useBasemap();
  // A surface moves whenever `target` is a new array, and reports what it then shows as `view`.
  const [target, setTarget] = useState(() => withMargin(bounds));
  const [view, setView] = useState(target);
  useImperativeHandle(ref, () => ({ show: (shown) => setTarget(withMargin(shown)) }), []);

  const place = bounds.join();
  const [before, setBefore] = useState({ place, missing });
  if (before.place !== place || before.missing !== missing) {
    setBefore({ place, missing });
    setTarget(before.place === place ? [...view] : withMargin(bounds));
  }

  const surface = {
    target,
    overlays,
    polygons: useMemo(() => styled(shapesInView(polygons, view)), [polygons, view]),
    lines: useMemo(() => styled(lines), [lines]),
    markers: useMemo(() => markers.map(withLook), [markers]),
    onPress: (position) => onPress?.(position),
    // A phone's marker always takes the tap, so one that is only a caption hands it on.
    onMarkerPress: ({ id, passive, position }) =>
      passive ? onPress?.(position) : onMarkerPress?.(id),
    onMarkerMove: (id, position) => onMarkerMove?.(id, position),
    onMarkerDrag: (id, position) => onMarkerDrag?.(id, position),
    onViewChange(shown) {
      setView(shown);
      onViewChange?.(shown);
    },
  };
  const zoom = (factor) => () => setTarget(scaleBounds(view, factor));

  return (
    <View role="group" aria-label={label} style={[styles.map, style]}>
      {wanted && (
        <View aria-hidden={missing} style={StyleSheet.absoluteFill}>
          <MapSurface {...surface} onLoad={onLoad} />
        </View>
      )}
      {missing && <PlainSurface {...surface} />}
      <View style={styles.buttons}>
        {buttons}
        {(zoomButtons || missing) && (
          <>
            <MapButton icon="add" label={t('fields.map.zoomIn')} onPress={zoom(0.5)} />
            <MapButton icon="remove" label={t('fields.map.zoomOut')} onPress={zoom(2)} />
          </>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colours.muted },
  buttons: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});

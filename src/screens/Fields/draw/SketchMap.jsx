import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { FarmMap } from '../../../components/map/FarmMap.jsx';
import { MapButton } from '../../../components/map/MapButton.jsx';
import { quietOutline, seeThrough } from '../../../components/map/shapes.js';
import { colours } from '../../../constants/theme.js';
import {
  boundsAround,
  boundsForNextField,
  boundsOf,
  widthInMetres,
} from '../../../domain/fields/geometry.js';
import {
  TANGLED,
  insertPoint,
  movePoint,
  repeatsNewest,
  spotAtEnd,
  spotOnNearestEdge,
} from '../../../domain/fields/sketch.js';
import { useRecords } from '../../../store/context.js';
import { useGpsFix } from '../../../components/map/useGpsFix.js';
import { PointActions } from './PointActions.jsx';
import { SketchHint } from './SketchHint.jsx';
import { useHandles } from './useHandles.js';

// From further out no field can be made out, so a tap zooms in and places no point.
const FAR_METRES_PER_POINT = 80;
const NEARBY_METRES = 400;
const DOUBLE_TAP_POINTS = 12;

function shapesOf({ shown, problem, sketch }) {
  const colour = TANGLED.includes(problem) ? colours.alert : colours.lime;
  const pen = { id: 'sketch', stroke: colour, strokeWidth: 3, raised: true };
  if (problem !== 'too-few-points')
    return { polygons: [{ ...pen, geometry: shown, fill: seeThrough(colour, 0.3) }] };
  const geometry = { type: 'LineString', coordinates: sketch.rings[0] };
  return { polygons: [], lines: geometry.coordinates.length > 1 ? [{ ...pen, geometry }] : [] };
}

/** The map on which a boundary is drawn, among the other fields. `field` is the one edited. */
export function SketchMap({ drawing, field }) {
  const { t } = useTranslation();
  const fields = useRecords((state) => state.fields.all());
  const map = useRef(null);
  const [start] = useState(() => (field ? boundsOf([field]) : boundsForNextField(fields)));
  const [view, setView] = useState(start);
  const [here, setHere] = useState([]);
  const metresPerPoint = widthInMetres(view) / useWindowDimensions().width;
  const isFar = metresPerPoint > FAR_METRES_PER_POINT;

  const handles = useHandles(drawing, view, metresPerPoint);
  const { polygons, lines } = shapesOf(drawing);
  const others = useMemo(
    () => fields.filter(({ id }) => id !== field?.id).map(quietOutline),
    [fields, field],
  );

  const gps = useGpsFix({
    atOnce: !fields.length,
    onFix(position) {
      setHere([{ id: 'here', kind: 'here', position }]);
      map.current?.show(boundsAround(position, NEARBY_METRES));
    },
  });

  // A first field has no neighbour to start from, so the user's position is worth a prompt.
  const shouldAsk = !fields.length && gps.permission === 'undetermined';
  const ask = useEffectEvent(() => gps.locate());
  useEffect(() => {
    if (shouldAsk) ask();
  }, [shouldAsk]);

  function tap(position) {
    // A late fix must not pull the map away from under the finger.
    gps.cancel();
    if (Keyboard.isVisible()) return Keyboard.dismiss();
    if (isFar) return map.current.show(boundsAround(position, widthInMetres(view) / 20));
    drawing.change((sketch) => {
      if (drawing.chosen?.moving) return movePoint(sketch, drawing.chosen, position);
      if (repeatsNewest(sketch, position, DOUBLE_TAP_POINTS * metresPerPoint)) return sketch;
      const spot = drawing.isNew ? spotAtEnd(sketch) : spotOnNearestEdge(sketch, position);
      return insertPoint(sketch, spot, position);
    });
  }

  return (
    <FarmMap
      ref={map}
      label={t('fields.draw.map')}
      bounds={start}
      polygons={[...others, ...polygons]}
      lines={lines}
      markers={[...here, ...handles.markers]}
      onPress={tap}
      onViewChange={setView}
      {...handles.events}
      zoomButtons
      buttons={
        gps.permission !== 'denied' && (
          <MapButton icon="locate" label={t('fields.draw.myLocation')} onPress={gps.locate} />
        )
      }
      style={styles.map}
    >
      <SketchHint drawing={drawing} gps={gps} isFar={isFar} isCrowded={handles.hidden > 0} />
      {drawing.chosen && !drawing.chosen.moving && <PointActions drawing={drawing} />}
    </FarmMap>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, minHeight: 24 } });

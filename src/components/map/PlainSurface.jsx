import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colours } from '../../constants/theme.js';
import {
  fitViewport,
  panViewport,
  toPosition,
  viewportBounds,
  zoomViewport,
} from '../../domain/fields/viewport.js';
import { Drawing } from './Drawing.jsx';
import { PlainMarker } from './PlainMarker.jsx';
import { useSize } from './useSize.js';

const TAP_SLOP = 8;

// A gesture changes only `live`, and slides the picture that was `drawn` until it ends.
const atRest = (viewport) => ({ live: viewport, drawn: viewport });

const slide = ({ live, drawn }) => [
  { translateX: (drawn.left - live.left) * live.scale },
  { translateY: (drawn.top - live.top) * live.scale },
  { scale: live.scale / drawn.scale },
];

const resized = (viewport, { width, height }) => ({
  ...panViewport(viewport, [(width - viewport.width) / 2, (height - viewport.height) / 2]),
  width,
  height,
});

function Ground({ size, target, polygons, lines, overlays, markers, ...events }) {
  const [camera, setCamera] = useState(() => atRest(fitViewport(target, size)));
  const { live, drawn } = camera;

  const [before, setBefore] = useState({ target, size });
  if (before.target !== target || before.size !== size) {
    setBefore({ target, size });
    setCamera(atRest(before.target === target ? resized(live, size) : fitViewport(target, size)));
  }

  const report = useEffectEvent((viewport) => events.onViewChange(viewportBounds(viewport)));
  useEffect(() => report(drawn), [drawn]);

  const move = (change) => setCamera((now) => ({ ...now, live: change(now.live) }));
  const settle = () => setCamera((now) => atRest(now.live));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => move((from) => panViewport(from, [changeX, changeY])))
    .onEnd(settle);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      move((from) => zoomViewport(from, scaleChange, [focalX, focalY])),
    )
    .onEnd(settle);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => events.onPress(toPosition(live, [x, y])));

  const shapes = useMemo(() => [...polygons, ...lines], [polygons, lines]);

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View testID="map-ground" collapsable={false} style={StyleSheet.absoluteFill}>
          <View style={[styles.picture, { transform: slide(camera) }]}>
            <Drawing viewport={drawn} shapes={shapes} overlays={overlays} />
          </View>
        </View>
      </GestureDetector>
      {markers.map((marker) => (
        <PlainMarker key={marker.id} marker={marker} viewport={live} events={events} />
      ))}
    </>
  );
}

/** A map surface that needs no basemap, and so no connection. */
export function PlainSurface(props) {
  const [size, onLayout] = useSize();
  return (
    <View testID="plain-map" onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.ground]}>
      {size && <Ground size={size} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colours.muted },
  picture: { transformOrigin: 'left top', pointerEvents: 'none' },
});

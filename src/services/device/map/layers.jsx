import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Marker, Overlay, Polygon, Polyline } from 'react-native-maps';
import { positionOf, toLatLng, toOverlayBounds } from './coordinates.js';

const FIRST_DRAWING_MS = 1000;

export const Picture = ({ uri, bounds }) => (
  <Overlay image={{ uri }} bounds={toOverlayBounds(bounds)} style={styles.underShapes} />
);

// No shape is tappable: iOS reports a tap on one without its position.
export const Shape = memo(function Shape({ geometry, fill, stroke, strokeWidth, raised }) {
  const pen = { strokeColor: stroke, strokeWidth, zIndex: raised ? 2 : 1, tappable: false };
  if (geometry.type === 'LineString')
    return <Polyline coordinates={geometry.coordinates.map(toLatLng)} {...pen} />;

  const [outline, ...holes] = geometry.coordinates.map((ring) => ring.map(toLatLng));
  // iOS redraws holes only when their counts change.
  const key = geometry.coordinates.slice(1).join();
  return <Polygon key={key} coordinates={outline} holes={holes} fillColor={fill} {...pen} />;
});

/** A marker whose look never changes once it is drawn. */
export function StillMarker({ marker, events }) {
  // iOS copies a tracked marker's view on every frame.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), FIRST_DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.position)}
      anchor={{ x: marker.anchor[0], y: marker.anchor[1] }}
      zIndex={marker.layer}
      draggable={!!marker.draggable}
      tappable={!marker.passive}
      tracksViewChanges={!drawn}
      stopPropagation
      onPress={() => events.onMarkerPress(marker)}
      onDrag={(event) => events.onMarkerMove(marker.id, positionOf(event))}
      onDragEnd={(event) => events.onMarkerDrag(marker.id, positionOf(event))}
    >
      {marker.glyph}
    </Marker>
  );
}

// Android leaves every polygon at level 0 and draws equal levels in any order. An overlay's
// level reaches it only through the style.
const styles = StyleSheet.create({ underShapes: { zIndex: -1 } });

import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Overlay, PROVIDER_GOOGLE, Polygon, Polyline } from 'react-native-maps';
import { fromRegion, positionOf, toLatLng, toOverlayBounds, toRegion } from './coordinates.js';

const MOVE_MS = 250;

// No shape is tappable: iOS reports a tap on one without its position.
const Shape = memo(function Shape({ geometry, fill, stroke, strokeWidth, raised }) {
  const pen = { strokeColor: stroke, strokeWidth, zIndex: raised ? 2 : 1, tappable: false };
  if (geometry.type === 'LineString')
    return <Polyline coordinates={geometry.coordinates.map(toLatLng)} {...pen} />;

  const [outline, ...holes] = geometry.coordinates.map((ring) => ring.map(toLatLng));
  // iOS redraws holes only when their counts change.
  const key = geometry.coordinates.slice(1).join();
  return <Polygon key={key} coordinates={outline} holes={holes} fillColor={fill} {...pen} />;
});

/** Google's satellite map. FarmMap describes the props. */
export function MapSurface({ target, polygons, lines, overlays, markers, ...events }) {
  const map = useRef(null);
  const [initialRegion] = useState(() => toRegion(target));
  const [ready, setReady] = useState(false);
  const [laidOut, setLaidOut] = useState(false);

  // Android throws when a map with no size is asked to fit a region.
  useEffect(() => {
    if (ready && laidOut) map.current.animateToRegion(toRegion(target), MOVE_MS);
  }, [ready, laidOut, target]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      mapType="hybrid"
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent: { layout } }) => layout.width && layout.height && setLaidOut(true)}
      onMapReady={() => setReady(true)}
      onMapLoaded={events.onLoad}
      onPress={(event) => events.onPress(positionOf(event))}
      onRegionChangeComplete={(region) => events.onViewChange(fromRegion(region))}
      style={StyleSheet.absoluteFill}
    >
      {overlays.map(({ id, uri, bounds }) => (
        <Overlay key={id} image={{ uri }} bounds={toOverlayBounds(bounds)} />
      ))}
      {[...polygons, ...lines].map(({ id, ...shape }) => (
        <Shape key={id} {...shape} />
      ))}
      {markers.map((marker) => (
        <Marker
          // Android draws a marker's view to a bitmap, so another look needs another marker.
          key={[marker.id, marker.kind, marker.label].join()}
          accessibilityLabel={marker.label}
          coordinate={toLatLng(marker.position)}
          anchor={{ x: marker.anchor[0], y: marker.anchor[1] }}
          zIndex={marker.layer}
          draggable={!!marker.draggable}
          onPress={(event) => {
            // The press would otherwise bubble to the map's own handler.
            event.stopPropagation();
            events.onMarkerPress(marker);
          }}
          onDrag={(event) => events.onMarkerMove(marker.id, positionOf(event))}
          onDragEnd={(event) => events.onMarkerDrag(marker.id, positionOf(event))}
        >
          {marker.glyph}
        </Marker>
      ))}
    </MapView>
  );
}

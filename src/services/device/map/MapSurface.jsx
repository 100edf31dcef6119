import { Fragment, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { fromRegion, positionOf, toRegion } from './coordinates.js';
import { Picture, Shape, StillMarker } from './layers.jsx';

const MOVE_MS = 250;

/** Google's satellite map. FarmMap describes the props. */
export function MapSurface({ target, polygons, lines, overlays, markers, ...events }) {
  const map = useRef(null);
  const [initialRegion] = useState(() => toRegion(target));
  const [laidOut, setLaidOut] = useState(false);
  // Android starts the map again when its screen comes back, and restores each layer as it was
  // first made, an overlay without its picture. So every start gets new layers.
  const [starts, setStarts] = useState(0);
  const ready = starts > 0;

  // Android throws when a map with no size is asked to fit a region.
  useEffect(() => {
    if (ready && laidOut) map.current.animateToRegion(toRegion(target), MOVE_MS);
  }, [ready, laidOut, target]);

  const press = (event) => events.onPress(positionOf(event));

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
      // A place's label would swallow the tap. Only Android can turn that off.
      poiClickEnabled={false}
      onPoiClick={press}
      onPress={press}
      onLayout={({ nativeEvent: { layout } }) => layout.width && layout.height && setLaidOut(true)}
      onMapReady={() => setStarts((count) => count + 1)}
      onMapLoaded={events.onLoad}
      onRegionChangeComplete={(region) => events.onViewChange(fromRegion(region))}
      style={StyleSheet.absoluteFill}
    >
      {ready && (
        <Fragment key={starts}>
          {overlays.map(({ id, ...overlay }) => (
            <Picture key={id} {...overlay} />
          ))}
          {[...polygons, ...lines].map(({ id, ...shape }) => (
            <Shape key={id} {...shape} />
          ))}
          {markers.map((marker) => (
            <StillMarker
              key={[marker.id, marker.kind, marker.label].join()}
              marker={marker}
              events={events}
            />
          ))}
        </Fragment>
      )}
    </MapView>
  );
}

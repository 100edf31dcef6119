import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { GROUND_COLOUR, Ground } from './ground.js';
import { Marker, Picture, Shape, toLatLngBounds, toPosition } from './layers.jsx';

const OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  // A browser reports both clicks of a double click, so a zoom would move the map under them.
  doubleClickZoom: false,
  zoomSnap: 0,
  minZoom: 2,
  maxZoom: 20,
  wheelPxPerZoomLevel: 30,
  zoomAnimation: false,
  fadeAnimation: false,
  inertia: false,
  trackResize: false,
};

/** Leaflet in place of Google's map. FarmMap describes the props. */
export function MapSurface({ target, polygons, lines, overlays, markers, ...events }) {
  const frame = useRef(null);
  const fitted = useRef(null);
  const [map, setMap] = useState(null);

  // A screen under another has no size, so its map waits to be fitted until it shows again.
  const layOut = useEffectEvent((leaflet) => {
    if (!leaflet.getContainer().clientHeight) return;
    leaflet.invalidateSize({ animate: false });
    if (fitted.current === target) return;
    fitted.current = target;
    leaflet.fitBounds(toLatLngBounds(target), { animate: false });
  });

  const report = useEffectEvent(({ type, latlng, target: leaflet }) => {
    if (type === 'click') return events.onPress(toPosition(latlng));
    if (type === 'load') return events.onLoad();
    return events.onViewChange(leaflet.getBounds().toBBoxString().split(',').map(Number));
  });

  useEffect(() => {
    const leaflet = L.map(frame.current, OPTIONS).addLayer(new Ground());
    leaflet.on('load click moveend', (event) => report(event));
    leaflet.whenReady(() => setMap(leaflet));
    const observer = new ResizeObserver(() => layOut(leaflet));
    observer.observe(frame.current);
    return () => {
      observer.disconnect();
      leaflet.remove();
    };
  }, []);

  useEffect(() => {
    if (map) layOut(map);
  }, [map, target]);

  return (
    <>
      <div ref={frame} data-testid={map && 'map-ground'} style={style} />
      {map && (
        <>
          {overlays.map(({ id, ...overlay }) => (
            <Picture key={id} map={map} {...overlay} />
          ))}
          {[...polygons, ...lines].map(({ id, ...shape }) => (
            <Shape key={id} map={map} {...shape} />
          ))}
          {markers.map((marker) => (
            <Marker
              key={[marker.id, marker.kind, marker.draggable].join()}
              map={map}
              marker={marker}
              events={events}
            />
          ))}
        </>
      )}
    </>
  );
}

const style = { position: 'absolute', inset: 0, zIndex: 0, background: GROUND_COLOUR };

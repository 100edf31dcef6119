import L from 'leaflet';
import { memo, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';

const toLatLng = ([lon, lat]) => [lat, lon];
export const toPosition = (latLng) => [latLng.wrap().lng, latLng.lat];
export const toLatLngBounds = ([west, south, east, north]) => [
  [south, west],
  [north, east],
];

function useLayer(map, layer) {
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

export const Shape = memo(function Shape({ map, geometry, fill, stroke, strokeWidth, raised }) {
  const layer = useMemo(
    () =>
      L.GeoJSON.geometryToLayer(geometry, {
        pane: raised ? 'shadowPane' : 'overlayPane',
        interactive: false,
        color: stroke,
        weight: strokeWidth,
        fillColor: fill,
        fillOpacity: 1,
      }),
    [geometry, fill, stroke, strokeWidth, raised],
  );
  useLayer(map, layer);
  return null;
});

export function Picture({ map, uri, bounds: [west, south, east, north] }) {
  const layer = useMemo(
    () =>
      L.imageOverlay(uri, toLatLngBounds([west, south, east, north]), {
        pane: 'tilePane',
        zIndex: 2,
      }).on('add', ({ target }) => target.getElement().setAttribute('data-testid', 'map-overlay')),
    [uri, west, south, east, north],
  );
  useLayer(map, layer);
  return null;
}

function createMarker({ position, width, height, anchor, layer, passive, draggable }, html) {
  return L.marker(toLatLng(position), {
    icon: L.divIcon({
      html,
      className: '',
      iconSize: [width, height],
      iconAnchor: [width * anchor[0], height * anchor[1]],
    }),
    zIndexOffset: layer * 1000,
    interactive: !passive,
    keyboard: !passive,
    autoPanOnFocus: false,
    draggable,
  });
}

export function Marker({ map, marker, events }) {
  const [holder] = useState(() => document.createElement('div'));
  const [layer] = useState(() => createMarker(marker, holder));
  const [lon, lat] = marker.position;
  const name = marker.passive ? null : marker.label;

  useLayer(map, layer);
  useEffect(() => void layer.setLatLng([lat, lon]), [layer, lon, lat]);
  useEffect(() => {
    if (name) layer.getElement().setAttribute('aria-label', name);
  }, [layer, name]);

  const report = useEffectEvent(({ type }) => {
    const position = toPosition(layer.getLatLng());
    if (type === 'drag') return events.onMarkerMove(marker.id, position);
    if (type === 'dragend') return events.onMarkerDrag(marker.id, position);
    return events.onMarkerPress(marker);
  });
  useEffect(() => void layer.on('click keypress drag dragend', (event) => report(event)), [layer]);

  return createPortal(marker.glyph, holder);
}

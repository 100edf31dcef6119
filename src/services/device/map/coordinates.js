export const toLatLng = ([longitude, latitude]) => ({ latitude, longitude });

export const positionOf = ({ nativeEvent: { coordinate } }) => [
  coordinate.longitude,
  coordinate.latitude,
];

export const toRegion = ([west, south, east, north]) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

export function fromRegion({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Android reports a negative width for a view across the date line.
  const across = (longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta) / 2;
  const up = latitudeDelta / 2;
  return [longitude - across, latitude - up, longitude + across, latitude + up];
}

export const toOverlayBounds = ([west, south, east, north]) => [
  [north, east],
  [south, west],
];

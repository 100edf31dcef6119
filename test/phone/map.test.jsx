import { act, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Overlay } from 'react-native-maps';
import { withLook } from '../../src/components/map/markers.jsx';
import { MapSurface } from '../../src/services/device/map/MapSurface.jsx';

const BOUNDS = [15, 50, 16, 52];
const moves = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation(() => {});
const nativeMap = () => screen.root.props;
const start = () => act(() => nativeMap().onMapReady());

beforeEach(() => {
  jest.useFakeTimers();
  moves.mockClear();
  render(
    <MapSurface
      target={BOUNDS}
      polygons={[]}
      lines={[]}
      overlays={[{ id: 'scene', uri: 'file:///scene.png', bounds: BOUNDS }]}
      markers={[withLook({ id: 'note', position: [15.5, 51] })]}
    />,
  );
  start();
});

test('a map that starts again gets new layers and stays where the user left it', () => {
  expect(moves).not.toHaveBeenCalled();
  act(() => nativeMap().onLayout({ nativeEvent: { layout: { width: 360, height: 300 } } }));
  const first = screen.UNSAFE_getByType(Overlay).instance;
  start();
  expect(screen.UNSAFE_getByType(Overlay).instance === first).toBe(false);
  expect(moves.mock.calls.map(([region]) => region)).toEqual([
    { latitude: 51, longitude: 15.5, latitudeDelta: 2, longitudeDelta: 1 },
  ]);
});

test('a marker is tracked only until it is drawn', () => {
  const isTracked = () => screen.UNSAFE_getByType(Marker).props.tracksViewChanges;
  expect(isTracked()).toBe(true);
  act(() => jest.runOnlyPendingTimers());
  expect(isTracked()).toBe(false);
});

import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createMapServices } from './map';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  ShapeSource: 'ShapeSource',
  StyleURL: { Dark: 'dark', Street: 'street' },
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
}));

const CONFIG = { apiUrl: 'http://server.test', mapboxAccessToken: 'pk.test' };
const AMARILLO = { lat: 35.2, lon: -101.8 };

function buildMap(overrides = {}) {
  const { StopsMap } = createMapServices(CONFIG);
  const props = {
    bounds: { north: 36, south: 35, east: -101, west: -102 },
    padding: 40,
    markers: [{ key: '1', position: AMARILLO, element: <></> }],
    path: [AMARILLO],
    pathColor: 'blue',
    isDark: false,
    onLoadError: jest.fn(),
    ...overrides,
  };
  return <StopsMap {...props} />;
}

beforeEach(() => jest.clearAllMocks());

test('without a token there is no map and Mapbox is not called', () => {
  expect(createMapServices({ apiUrl: CONFIG.apiUrl })).toEqual({});
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('telemetry is turned off once the token is set', async () => {
  createMapServices(CONFIG);
  await jest.advanceTimersByTimeAsync(0);

  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('a marker has its longitude first', () => {
  render(buildMap());

  expect(screen.UNSAFE_getByType(MarkerView).props.coordinate).toEqual([-101.8, 35.2]);
});

test('a tap is reported as a position', () => {
  const onPress = jest.fn();
  render(buildMap({ onPress }));

  fireEvent(screen.UNSAFE_getByType(MapView), 'press', {
    geometry: { coordinates: [-101.8, 35.2] },
  });

  expect(onPress).toHaveBeenCalledWith(AMARILLO);
});

test('a loading error is reported', () => {
  const onLoadError = jest.fn();
  render(buildMap({ onLoadError }));

  fireEvent(screen.UNSAFE_getByType(MapView), 'mapLoadingError');

  expect(onLoadError).toHaveBeenCalled();
});

test('equal bounds do not move the camera', () => {
  render(buildMap());
  const { bounds } = screen.UNSAFE_getByType(Camera).props;

  screen.rerender(buildMap());

  expect(screen.UNSAFE_getByType(Camera).props.bounds).toBe(bounds);
});

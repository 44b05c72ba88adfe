import Geolocation from 'react-native-geolocation-service';
import { createLocationServices } from './location';

jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('./foregroundService', () => ({ createForegroundService: jest.fn() }));

const { location } = createLocationServices();
const LIMITS = { maximumAgeMs: 120_000, timeoutMs: 1000 };

function buildPosition(overrides = {}) {
  return {
    timestamp: 5000,
    coords: { latitude: 35.4, longitude: -99.4, accuracy: 8, speed: 25, ...overrides },
  };
}

function translatePosition(position) {
  const listener = jest.fn();
  location.watch(listener);
  Geolocation.watchPosition.mock.lastCall[0](position);
  return listener.mock.lastCall[0];
}

test('translates a position, with the speed in km/h', () => {
  expect(translatePosition(buildPosition())).toEqual({
    lat: 35.4,
    lon: -99.4,
    accuracyMeters: 8,
    speedKmh: 90,
    deviceTimeMs: 5000,
  });
});

test.each([null, -1])('a speed of %s is unknown', speed => {
  expect(translatePosition(buildPosition({ speed })).speedKmh).toBeUndefined();
});

test('a negative accuracy is an unbounded error', () => {
  expect(translatePosition(buildPosition({ accuracy: -1 })).accuracyMeters).toBe(Infinity);
});

test('watches without a distance filter, so that a stopped truck gives fixes', () => {
  location.watch(jest.fn());

  expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject({ distanceFilter: 0 });
});

test('unsubscribing clears the watch', () => {
  location.watch(jest.fn())();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test('a single reading passes its limits and shows no dialog', () => {
  location.getReading(LIMITS);

  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    maximumAge: 120_000,
    timeout: 1000,
    showLocationDialog: false,
  });
});

test('a single reading that fails resolves to undefined', async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ code: 3 }),
  );

  await expect(location.getReading(LIMITS)).resolves.toBeUndefined();
});

import Config from 'react-native-config';
import { readConfig } from './config';

jest.mock('react-native-config', () => ({}));

beforeEach(() =>
  Object.assign(Config, { API_URL: 'https://api.example.com/', MAPBOX_ACCESS_TOKEN: '' }),
);

test('removes the trailing slash of API_URL', () => {
  expect(readConfig().apiUrl).toBe('https://api.example.com');
});

test('an empty MAPBOX_ACCESS_TOKEN is no token', () => {
  expect(readConfig().mapboxAccessToken).toBeUndefined();
});

test('refuses a build without API_URL', () => {
  Config.API_URL = undefined;

  expect(readConfig).toThrow('API_URL is not set');
});

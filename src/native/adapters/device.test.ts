import { device } from './device';

jest.mock('react-native-device-info', () => ({
  getUniqueId: async () => 'device-1',
  getVersion: () => '1.2.0',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'es' }, { languageCode: 'en' }],
  getTimeZone: () => 'America/Denver',
}));

test('the device ID is the unique ID of the phone', async () => {
  await expect(device.getDeviceId()).resolves.toBe('device-1');
});

test('the app version is that of the native build', () => {
  expect(device.getAppVersion()).toBe('1.2.0');
});

test('the language is the most preferred one', () => {
  expect(device.getLanguageCode()).toBe('es');
});

test('the time zone is that of the phone', () => {
  expect(device.getTimezone()).toBe('America/Denver');
});

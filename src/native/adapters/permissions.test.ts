import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  check,
  openSettings,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    getNotificationSettings: jest.fn(),
    isBatteryOptimizationEnabled: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
    openBatteryOptimizationSettings: jest.fn(),
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('the library status %s is %s', async (libraryStatus, expected) => {
  check.mockResolvedValueOnce(libraryStatus);

  await expect(permissions.getStatus('camera')).resolves.toBe(expected);
});

test('Android asks for the fine and the coarse location together', async () => {
  await permissions.request('location');

  expect(requestMultiple).toHaveBeenCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

test('iOS asks for location while in use', async () => {
  Platform.OS = 'ios';

  await permissions.request('location');

  expect(request).toHaveBeenCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
});

test('notifications are requested with sound', async () => {
  await permissions.request('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

test.each([
  [0, 'blocked'],
  [1, 'granted'],
  [-1, 'granted'],
])('the exact alarm setting %d is %s', async (alarm, expected) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm } });

  await expect(permissions.getStatus('exactAlarms')).resolves.toBe(expected);
});

test('battery optimization blocks the exemption', async () => {
  notifee.isBatteryOptimizationEnabled.mockResolvedValueOnce(true);

  await expect(permissions.getStatus('batteryExemption')).resolves.toBe('blocked');
});

test.each([
  ['exactAlarms', notifee.openAlarmPermissionSettings],
  ['batteryExemption', notifee.openBatteryOptimizationSettings],
  ['location', openSettings],
])('%s opens its own settings page', async (name, openPage) => {
  await permissions.openSettings(name);

  expect(openPage).toHaveBeenCalledTimes(1);
});

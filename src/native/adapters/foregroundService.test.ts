import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { createForegroundService } from './foregroundService';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    registerForegroundService: jest.fn(),
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

const NOTIFICATION = {
  channelName: 'Driving detection',
  title: 'Driving',
  body: 'Stop by 2:12 PM',
};

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

test('registers the task before any notification', () => {
  createForegroundService();

  expect(notifee.registerForegroundService).toHaveBeenCalledWith(expect.any(Function));
});

test('starts a service of the location type', async () => {
  await createForegroundService().show(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    channelId: 'tracking',
    asForegroundService: true,
    foregroundServiceTypes: [8],
  });
});

test('lets the system count down', async () => {
  await createForegroundService().show({ ...NOTIFICATION, countdownDeviceTimeMs: 9000 });

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: 9000,
  });
});

test('shows nothing on iOS', async () => {
  Platform.OS = 'ios';

  await createForegroundService().show(NOTIFICATION);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('stops the service', async () => {
  await createForegroundService().stop();

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

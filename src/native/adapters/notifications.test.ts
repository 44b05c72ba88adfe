import notifee from '@notifee/react-native';
import { createNotifications } from './notifications';
import { permissions } from './permissions';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(),
    createTriggerNotification: jest.fn(),
    cancelNotification: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
  AlarmType: { SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
  AndroidImportance: { LOW: 2, HIGH: 4 },
  EventType: { PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
}));
jest.mock('./permissions', () => ({ permissions: { getStatus: jest.fn() } }));

const NOTIFICATION = {
  id: 'n1',
  channel: { id: 'push', name: 'Messages' },
  title: 'Dana',
  body: 'Door 14',
};

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, { importance: 2, sound: undefined }, 'passive'],
  [false, { importance: 4, sound: 'default' }, 'timeSensitive'],
])(
  'isSilent %s sets the Android channel and the iOS level',
  async (isSilent, channel, interruptionLevel) => {
    await createNotifications().display({
      ...NOTIFICATION,
      channel: { ...NOTIFICATION.channel, isSilent },
    });

    expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining(channel));
    expect(notifee.displayNotification.mock.calls[0][0].ios).toMatchObject({ interruptionLevel });
  },
);

test.each([
  ['granted', { type: 3 }],
  ['blocked', false],
])('a trigger follows the %s exact-alarm permission', async (status, alarmManager) => {
  permissions.getStatus.mockResolvedValue(status);

  await createNotifications().schedule(NOTIFICATION, 5000);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(expect.anything(), {
    type: 0,
    timestamp: 5000,
    alarmManager,
  });
});

test('a press that launches the app reaches the first subscriber', async () => {
  const notifications = createNotifications();
  const handleEvent = notifee.onBackgroundEvent.mock.calls[0][0];
  await handleEvent({ type: 1, detail: { notification: { data: { screen: 'Messages' } } } });
  const listener = jest.fn();

  notifications.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledWith({ screen: 'Messages' });
});

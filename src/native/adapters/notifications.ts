import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { LocalNotification, Notifications } from '../types/notifications';
import { permissions } from './permissions';

async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, title, body, data, channel } = notification;
  const sound = channel.isSilent ? undefined : 'default';
  const channelId = await notifee.createChannel({
    id: channel.id,
    name: channel.name,
    importance: channel.isSilent ? AndroidImportance.LOW : AndroidImportance.HIGH,
    sound,
  });
  return {
    id,
    title,
    body,
    data: data ?? {},
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: sound ? { sound, interruptionLevel: 'timeSensitive' } : { interruptionLevel: 'passive' },
  };
}

export function createNotifications(): Notifications {
  const pressListeners = new Set<(data: Record<string, string>) => void>();
  // A press that launches the app arrives before anything subscribes.
  let undeliveredPress: Record<string, string> | undefined;
  const handleEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      const data = (detail.notification?.data ?? {}) as Record<string, string>;
      undeliveredPress = pressListeners.size === 0 ? data : undefined;
      pressListeners.forEach(listener => listener(data));
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async display(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async schedule(notification, deviceTimeMs) {
      // Without the permission an exact trigger silently does nothing.
      const isExact = (await permissions.getStatus('exactAlarms')) === 'granted';
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: deviceTimeMs,
        alarmManager: isExact ? { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } : false,
      });
    },
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    async cancel(ids) {
      await Promise.all(ids.map(id => notifee.cancelNotification(id)));
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      if (undeliveredPress) {
        listener(undeliveredPress);
        undeliveredPress = undefined;
      }
      return () => pressListeners.delete(listener);
    },
  };
}

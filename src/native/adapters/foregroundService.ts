import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ForegroundService } from '../types/location';

const SERVICE_ID = 'tracking';

export function createForegroundService(): ForegroundService {
  // The task has no work of its own. It lasts until `stopForegroundService`.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  return {
    async show({ channelName, title, body, countdownDeviceTimeMs }) {
      if (Platform.OS !== 'android') {
        return;
      }
      const channelId = await notifee.createChannel({
        id: SERVICE_ID,
        name: channelName,
        importance: AndroidImportance.LOW,
      });
      await notifee.displayNotification({
        id: SERVICE_ID,
        title,
        body,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
          ongoing: true,
          onlyAlertOnce: true,
          ...(countdownDeviceTimeMs !== undefined && {
            showChronometer: true,
            chronometerDirection: 'down',
            timestamp: countdownDeviceTimeMs,
          }),
        },
      });
    },
    stop: () => notifee.stopForegroundService(),
  };
}

import type { LocalNotification, Notifications } from '../../src/native/types/notifications';
import type { Simulator } from '../Simulator';

export function createFakeNotifications(simulator: Simulator): Notifications {
  const timersById = new Map<string, ReturnType<typeof setTimeout>>();
  const cancelNotifications = (ids: string[]): void => {
    const isKept = ({ id }: LocalNotification): boolean => !ids.includes(id);
    ids.forEach(id => clearTimeout(timersById.get(id)));
    simulator.update({
      scheduledNotifications: simulator.state.scheduledNotifications.filter(isKept),
      displayedNotifications: simulator.state.displayedNotifications.filter(isKept),
    });
  };
  const displayNotification = (notification: LocalNotification): void => {
    cancelNotifications([notification.id]);
    if (simulator.state.permissions.notifications === 'granted') {
      simulator.update({
        displayedNotifications: [...simulator.state.displayedNotifications, notification],
      });
    }
  };
  return {
    display: async notification => displayNotification(notification),
    async schedule(notification, deviceTimeMs) {
      if (deviceTimeMs <= Date.now()) {
        throw new Error(`deviceTimeMs ${deviceTimeMs} is not in the future`);
      }
      cancelNotifications([notification.id]);
      timersById.set(
        notification.id,
        setTimeout(() => displayNotification(notification), deviceTimeMs - Date.now()),
      );
      simulator.update({
        scheduledNotifications: [
          ...simulator.state.scheduledNotifications,
          { ...notification, deviceTimeMs },
        ],
      });
    },
    listScheduledIds: async () => simulator.state.scheduledNotifications.map(({ id }) => id),
    cancel: async ids => cancelNotifications(ids),
    subscribeToPresses(listener) {
      simulator.notificationPressListeners.add(listener);
      return () => simulator.notificationPressListeners.delete(listener);
    },
  };
}

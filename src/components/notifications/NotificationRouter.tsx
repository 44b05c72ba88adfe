import { useEffect, type ReactNode } from 'react';
import { useRuntime } from '../../hooks/useServices';
import { selectIsOfficerLocked } from '../../store/officerLockSelectors';
import { useOpenNotification } from './useOpenNotification';

/** Opens the item of a pressed notification. One that names no screen only opens the app. */
export function NotificationRouter(): ReactNode {
  const { native, store } = useRuntime();
  const openNotification = useOpenNotification();
  useEffect(
    () =>
      native.notifications.subscribeToPresses(({ notificationId, screen, params }) => {
        if (screen && !selectIsOfficerLocked(store.getState())) {
          openNotification({ id: notificationId, screen, params: JSON.parse(params) });
        }
      }),
    [native, store, openNotification],
  );
  return null;
}

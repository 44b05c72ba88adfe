import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route, RouteStop } from '../../api/generated/endpoints';
import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { formatCoordinates } from '../../domain/geo/parseCoordinates';
import { buildNavigationUrl } from '../../domain/routes/navigationUrl';
import { useAction } from '../../hooks/useAction';
import { useUserServices } from '../../hooks/useServices';
import type { LocalValueKey } from '../../services/LocalValues';

const HAS_SEEN_TRUCK_WARNING: LocalValueKey<boolean> = { name: 'hasSeenTruckWarning' };

/** After an arrival the same button applies to the next stop, which a double tap would also mark. */
const ARRIVAL_COOLDOWN_MS = 1000;

export type StopActions = {
  isArrivalDisabled: boolean;
  /** Starts the route if it is only assigned, and opens the phone's maps app. */
  navigateToStop(stop: RouteStop): void;
  markArrival(stop: RouteStop): void;
  undoArrival(stop: RouteStop): void;
};

export function useStopActions(route: Route): StopActions {
  const { t } = useTranslation();
  const { outbox, localValues, native } = useUserServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const action = useAction();
  const [isArrivalDisabled, setIsArrivalDisabled] = useState(false);
  useEffect(() => {
    if (!isArrivalDisabled) {
      return undefined;
    }
    const timer = setTimeout(() => setIsArrivalDisabled(false), ARRIVAL_COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isArrivalDisabled]);

  const confirmTruckWarningOnce = async (): Promise<boolean> => {
    if (localValues.get(HAS_SEEN_TRUCK_WARNING)) {
      return true;
    }
    const isConfirmed = await confirm({
      title: t('routes.truckWarning.title'),
      message: t('routes.truckWarning.message'),
      confirmLabel: t('routes.truckWarning.confirm'),
    });
    await localValues.set(HAS_SEEN_TRUCK_WARNING, isConfirmed);
    return isConfirmed;
  };

  const openMapsApp = async (stop: RouteStop): Promise<void> => {
    if (!(await confirmTruckWarningOnce())) {
      return;
    }
    // An active route starts GPS, which Android allows only while this app is still visible.
    if (route.status === 'assigned') {
      await outbox.enqueue('routeStart', { routeId: route.id });
    }
    await native.links.openUrl(buildNavigationUrl(native.links.platform, stop)).catch(() =>
      showToast({
        tone: 'danger',
        message: t('routes.noMapsApp', { coordinates: formatCoordinates(stop) }),
      }),
    );
  };

  const saveArrival = ({ sequence }: RouteStop, arrived: boolean): Promise<unknown> =>
    outbox.enqueue('stopArrival', { routeId: route.id, sequence, arrived });

  return {
    isArrivalDisabled,
    navigateToStop: stop => action.run(() => openMapsApp(stop)),
    markArrival(stop) {
      setIsArrivalDisabled(true);
      action.run(() => saveArrival(stop, true), t('routes.arrivalSaved'));
    },
    undoArrival: stop => action.run(() => saveArrival(stop, false), t('routes.arrivalUndone')),
  };
}

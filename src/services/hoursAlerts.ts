import type { TFunction } from 'i18next';
import { CLOCK_NAMES } from '../domain/hos/limits';
import {
  findActiveAlert,
  planAlerts,
  THRESHOLD_MINUTES,
  type HoursAlert,
} from '../domain/logbook/alerts';
import { getCurrentStatus, summarizeHours, type Logbook } from '../domain/logbook/hoursSummary';
import { MINUTE_SECONDS } from '../domain/time';
import type { LocalNotification } from '../native/types/notifications';
import { selectLogbook } from '../store/logbookSelectors';
import { observeStore } from '../store/observeStore';
import { selectIsOfficerLocked } from '../store/officerLockSelectors';
import { createSerialQueue } from './createSerialQueue';
import { runInBackground } from './runInBackground';
import type { BackgroundService, UserServices } from './types';

const ID_PREFIX = 'hours-alert-';
const IMMEDIATE_ID_SUFFIX = 'now';
const ALL_IDS = [
  IMMEDIATE_ID_SUFFIX,
  ...CLOCK_NAMES.flatMap(clock => THRESHOLD_MINUTES.map(minutes => `${clock}-${minutes}`)),
].map(suffix => ID_PREFIX + suffix);

/** notifee refuses a trigger that has passed by the time it is created. */
const SCHEDULING_MARGIN_SECONDS = 2;

/** Minutes round up here, so that an alert at the 30-minute threshold says 30. */
export function describeAlert(t: TFunction, alert: HoursAlert): { title: string; body: string } {
  const count = Math.ceil(alert.remainingSeconds / MINUTE_SECONDS);
  return {
    title:
      count > 0
        ? t(`hours.alerts.${alert.clock}.upcoming`, { count })
        : t(`hours.alerts.${alert.clock}.reached`),
    body: t(`hours.alerts.${alert.clock}.advice`),
  };
}

function buildNotification(t: TFunction, alert: HoursAlert, idSuffix: string): LocalNotification {
  const channel = { id: 'hours', name: t('hours.alerts.channel') };
  return { id: ID_PREFIX + idSuffix, channel, ...describeAlert(t, alert) };
}

async function replaceScheduledAlerts(services: UserServices, alerts: HoursAlert[]): Promise<void> {
  const { native, clock, i18n } = services;
  const scheduledIds = await native.notifications.listScheduledIds();
  await native.notifications.cancel(scheduledIds.filter(id => id.startsWith(ID_PREFIX)));
  for (const alert of alerts) {
    const dueAt = Math.max(alert.dueAt, clock.getNow() + SCHEDULING_MARGIN_SECONDS);
    await native.notifications.schedule(
      buildNotification(i18n.t, alert, `${alert.clock}-${alert.thresholdMinutes}`),
      clock.toDeviceTimeMs(dueAt),
    );
  }
}

/** Schedules the hours alerts ahead with the operating system, because timers stop in the background. */
export const startHoursAlerts: BackgroundService = services => {
  const { store, clock, native, i18n } = services;
  // Updates run in order, or an older one could cancel the alerts of a newer one.
  const enqueueUpdate = createSerialQueue('schedule the hours alerts');
  const scheduleAlerts = (alerts: HoursAlert[]): void =>
    enqueueUpdate(() => replaceScheduledAlerts(services, alerts));
  const replanAlerts = (): void => {
    const state = store.getState();
    scheduleAlerts(
      selectIsOfficerLocked(state)
        ? []
        : planAlerts(summarizeHours(selectLogbook(state), clock.getNow())),
    );
  };
  const handleLockChange = (isLocked: boolean): void => {
    replanAlerts();
    if (isLocked) {
      runInBackground('remove the displayed hours alerts', native.notifications.cancel(ALL_IDS));
    }
  };

  const handleLogbookChange = (logbook: Logbook, previousLogbook?: Logbook): void => {
    replanAlerts();
    const hasStartedDriving =
      getCurrentStatus(logbook) === 'D' &&
      previousLogbook &&
      getCurrentStatus(previousLogbook) !== 'D';
    const alert = hasStartedDriving && findActiveAlert(summarizeHours(logbook, clock.getNow()));
    if (alert && !selectIsOfficerLocked(store.getState())) {
      const notification = buildNotification(i18n.t, alert, IMMEDIATE_ID_SUFFIX);
      runInBackground('show the hours alert', native.notifications.display(notification));
    }
  };
  const subscriptions = [
    observeStore(store, selectLogbook, handleLogbookChange),
    observeStore(store, selectIsOfficerLocked, handleLockChange),
    observeStore(
      store,
      ({ preferences, device }) =>
        [
          preferences.locale,
          preferences.serverOffsetMs,
          device.permissions.exactAlarms,
          device.permissions.notifications,
        ].join(),
      replanAlerts,
    ),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    scheduleAlerts([]);
  };
};

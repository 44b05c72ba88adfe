import { summarizeHours } from '../../domain/logbook/hoursSummary';
import { createFormatters } from '../../i18n/formatters';
import type { OngoingNotification } from '../../native/types/location';
import { selectLogbook } from '../../store/logbookSelectors';
import { observeStore } from '../../store/observeStore';
import { selectIsOfficerLocked } from '../../store/officerLockSelectors';
import { createSerialQueue } from '../createSerialQueue';
import type { BackgroundService, UserServices } from '../types';

function buildNotification({ store, clock, i18n, native }: UserServices): OngoingNotification {
  const { t, language } = i18n;
  const state = store.getState();
  const { status, now, deadlines, limitingClock } = summarizeHours(
    selectLogbook(state),
    clock.getNow(),
  );
  const heading = {
    channelName: t('tracking.ongoing.channel'),
    title: t(`common.statuses.${status}`),
  };
  if (status !== 'D' || selectIsOfficerLocked(state)) {
    return { ...heading, body: t('tracking.ongoing.watching') };
  }
  const deadline = deadlines[limitingClock];
  if (deadline <= now) {
    return { ...heading, body: t('tracking.driving.stopNow') };
  }
  const { distanceUnit } = state.preferences;
  const format = createFormatters({
    t,
    language,
    distanceUnit,
    timezone: native.device.getTimezone(),
  });
  return {
    ...heading,
    body: t('tracking.driving.stopBy', { time: format.time(deadline) }),
    countdownDeviceTimeMs: clock.toDeviceTimeMs(deadline),
  };
}

/** Runs Android's foreground service, whose notification counts down to the nearest limit. */
export const startOngoingNotification: BackgroundService = services => {
  const { store, native } = services;
  // Updates run in order, or a late one would start the service again after it has stopped.
  const runInOrder = createSerialQueue('update the foreground service');
  const showNotification = (): void => {
    const notification = buildNotification(services);
    runInOrder(() => native.foregroundService.show(notification));
  };
  const subscriptions = [
    observeStore(store, selectLogbook, showNotification),
    observeStore(
      store,
      state =>
        [
          state.preferences.locale,
          state.preferences.serverOffsetMs,
          state.device.permissions.notifications,
          selectIsOfficerLocked(state),
        ].join(),
      (_settings, previousSettings) => previousSettings && showNotification(),
    ),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    runInOrder(() => native.foregroundService.stop());
  };
};

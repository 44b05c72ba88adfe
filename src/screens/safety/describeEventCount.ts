import type { TFunction } from 'i18next';

/** "2 events in 311 mi". `distance` is already formatted. */
export function describeEventCount(t: TFunction, eventCount: number, distance: string): string {
  return eventCount === 0
    ? t('safety.noEventsIn', { distance })
    : t('safety.eventsIn', { count: eventCount, distance });
}

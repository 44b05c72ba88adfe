import type { TFunction } from 'i18next';

const ZONE_KEYS = {
  'America/New_York': 'eastern',
  'America/Chicago': 'central',
  'America/Denver': 'mountain',
  'America/Phoenix': 'arizona',
  'America/Los_Angeles': 'pacific',
  'America/Anchorage': 'alaska',
  'Pacific/Honolulu': 'hawaii',
  'America/Puerto_Rico': 'atlantic',
} as const;

export const US_TIMEZONES: string[] = Object.keys(ZONE_KEYS);

export function describeTimezone(t: TFunction, timezone: string): string {
  return timezone in ZONE_KEYS
    ? t(`common.timezones.${ZONE_KEYS[timezone as keyof typeof ZONE_KEYS]}`)
    : timezone.replace(/_/g, ' ');
}

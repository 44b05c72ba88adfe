import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useAppSelector } from '../store/hooks';
import { useRuntime } from './useServices';

/** Formats in the user's language and unit. Times use the phone's zone; a log passes the fleet's. */
export function useFormat(timezone?: string): Formatters {
  const { t, i18n } = useTranslation();
  const { device } = useRuntime().native;
  const distanceUnit = useAppSelector(state => state.preferences.distanceUnit);
  return useMemo(
    () =>
      createFormatters({
        t,
        language: i18n.language,
        timezone: timezone ?? device.getTimezone(),
        distanceUnit,
      }),
    [t, i18n.language, timezone, device, distanceUnit],
  );
}

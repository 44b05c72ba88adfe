import type { TFunction } from 'i18next';
import { convertFromKm, type DistanceUnit } from '../domain/distance';
import { getLogDate, type LogDate } from '../domain/logDay';
import { HOUR_SECONDS, MINUTE_SECONDS, toUnixSeconds, type UnixSeconds } from '../domain/time';

/** An instant, as Unix seconds or as an API timestamp. */
type Instant = UnixSeconds | string;

const LOG_DATE_STYLES = {
  full: { weekday: 'short', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type Formatters = {
  /** 2:12 PM */
  time(instant: Instant): string;
  /** Mon, Jan 11 */
  date(instant: Instant): string;
  /** Jan 11, 2027, for what stays listed for years. */
  dateWithYear(instant: Instant): string;
  /** Jan 11, 2:12 PM */
  dateTime(instant: Instant): string;
  /** The time alone today, and with its weekday on another day. */
  nearbyTime(instant: Instant, now: UnixSeconds): string;
  /** 3 hours ago */
  timeAgo(instant: Instant, now: UnixSeconds): string;
  logDate(date: LogDate, style?: keyof typeof LOG_DATE_STYLES): string;
  number(value: number): string;
  /** 104 mi */
  distance(distanceKm: number): string;
};

type FormatSettings = {
  t: TFunction;
  language: string;
  timezone: string;
  distanceUnit: DistanceUnit;
};

// Creating an Intl formatter is slow on Hermes.
const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

function toSeconds(instant: Instant): UnixSeconds {
  return typeof instant === 'string' ? toUnixSeconds(instant) : instant;
}

export function createFormatters({
  t,
  language,
  timezone,
  distanceUnit,
}: FormatSettings): Formatters {
  const locale = `${language}-US`;
  const formatInstant = (instant: Instant, options: Intl.DateTimeFormatOptions): string => {
    const key = JSON.stringify([locale, timezone, options]);
    const format =
      dateFormatCache.get(key) ??
      new Intl.DateTimeFormat(locale, { timeZone: timezone, ...options });
    dateFormatCache.set(key, format);
    return format.format(toSeconds(instant) * 1000);
  };
  const timeOptions = { hour: 'numeric', minute: '2-digit' } as const;
  const formatters: Formatters = {
    time: instant => formatInstant(instant, timeOptions),
    date: instant => formatInstant(instant, LOG_DATE_STYLES.full),
    dateWithYear: instant =>
      formatInstant(instant, { ...LOG_DATE_STYLES.monthDay, year: 'numeric' }),
    dateTime: instant => formatInstant(instant, { ...LOG_DATE_STYLES.monthDay, ...timeOptions }),
    nearbyTime: (instant, now) =>
      getLogDate(toSeconds(instant), timezone) === getLogDate(now, timezone)
        ? formatters.time(instant)
        : formatInstant(instant, { weekday: 'short', ...timeOptions }),
    timeAgo(instant, now) {
      const seconds = now - toSeconds(instant);
      if (seconds < MINUTE_SECONDS) {
        return t('common.justNow');
      }
      if (seconds < HOUR_SECONDS) {
        return t('common.minutesAgo', { count: Math.floor(seconds / MINUTE_SECONDS) });
      }
      return seconds < 24 * HOUR_SECONDS
        ? t('common.hoursAgo', { count: Math.floor(seconds / HOUR_SECONDS) })
        : formatInstant(instant, LOG_DATE_STYLES.monthDay);
    },
    logDate: (date, style = 'full') =>
      formatInstant(`${date}T00:00:00Z`, { ...LOG_DATE_STYLES[style], timeZone: 'UTC' }),
    number: value => value.toLocaleString(locale),
    distance: distanceKm =>
      `${formatters.number(Math.round(convertFromKm(distanceKm, distanceUnit)))} ${distanceUnit}`,
  };
  return formatters;
}

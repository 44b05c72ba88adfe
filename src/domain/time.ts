/** An instant in whole seconds since the epoch. Hours of Service limits use whole seconds. */
export type UnixSeconds = number;

/** A period from `start` up to but excluding `end`. */
export type TimeRange = { start: UnixSeconds; end: UnixSeconds };

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 3600;

export function toUnixSeconds(timestamp: string): UnixSeconds {
  return Math.floor(Date.parse(timestamp) / 1000);
}

export function toTimestamp(instant: UnixSeconds): string {
  return new Date(instant * 1000).toISOString();
}

/** Returns the parts of `ranges` that lie inside `bounds`. */
export function clipRanges<Range extends TimeRange>(ranges: Range[], bounds: TimeRange): Range[] {
  return ranges
    .map(range => ({
      ...range,
      start: Math.max(range.start, bounds.start),
      end: Math.min(range.end, bounds.end),
    }))
    .filter(range => range.start < range.end);
}

/** Formats a duration as H:MM, rounded down to the minute. */
export function formatDuration(seconds: number): string {
  const minutes = Math.floor(Math.max(0, seconds) / MINUTE_SECONDS);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

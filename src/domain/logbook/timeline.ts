import type { DutyEventSyncItem, DutyStatus } from '../../api/generated/endpoints';
import { DUTY_STATUSES } from '../hos/limits';
import type { Segment } from '../hos/types';
import { compareIds, compareItems } from '../records';
import {
  clipRanges,
  MINUTE_SECONDS,
  toUnixSeconds,
  type TimeRange,
  type UnixSeconds,
} from '../time';

/** A period of the log, with the event that determines it. */
export type TimelineSegment = Segment & { event: DutyEventSyncItem };

/** Lists the events that are not range edits, by start. Ties are broken by ID. */
export function listStatusChanges(events: DutyEventSyncItem[]): DutyEventSyncItem[] {
  return events
    .filter(event => !event.payload.end)
    .sort((a, b) => Date.parse(a.payload.start) - Date.parse(b.payload.start) || compareIds(a, b));
}

function overlayEdit(segments: TimelineSegment[], edit: TimelineSegment): TimelineSegment[] {
  return [
    ...clipRanges(segments, { start: -Infinity, end: edit.start }),
    edit,
    ...clipRanges(segments, { start: edit.end, end: Infinity }),
  ];
}

/**
 * Returns the segments of a set of events, whatever their order. A status change lasts until the
 * next one, so the last segment ends at Infinity. The latest edit wins.
 */
export function buildTimeline(events: DutyEventSyncItem[]): TimelineSegment[] {
  const createSegment = (event: DutyEventSyncItem, end: string | undefined): TimelineSegment => ({
    status: event.payload.status,
    start: toUnixSeconds(event.payload.start),
    end: end ? toUnixSeconds(end) : Infinity,
    event,
  });
  const isNonEmpty = (segment: Segment): boolean => segment.start < segment.end;
  const changes = listStatusChanges(events);
  const segments = changes.map((event, index) =>
    createSegment(event, changes[index + 1]?.payload.start),
  );
  return events
    .filter(event => event.payload.end)
    .sort(compareItems)
    .map(event => createSegment(event, event.payload.end))
    .filter(isNonEmpty)
    .reduce(overlayEdit, segments.filter(isNonEmpty));
}

export function sumSecondsByStatus(segments: Segment[]): Record<DutyStatus, number> {
  const totals = { OFF: 0, SB: 0, D: 0, ON: 0 };
  for (const { status, start, end } of segments) {
    totals[status] += end - start;
  }
  return totals;
}

/**
 * Returns the totals to print beside a grid. Those of a complete day must add up to its length
 * (49 CFR 395.8(f)(11)), so the minutes that rounding down would lose go to the largest remainders.
 */
export function getGridTotals(segments: Segment[], day: TimeRange): Record<DutyStatus, number> {
  const totals = sumSecondsByStatus(segments);
  if (DUTY_STATUSES.reduce((sum, status) => sum + totals[status], 0) < day.end - day.start) {
    return totals;
  }
  const getRemainder = (status: DutyStatus): number => totals[status] % MINUTE_SECONDS;
  const lostMinuteCount =
    DUTY_STATUSES.reduce((sum, status) => sum + getRemainder(status), 0) / MINUTE_SECONDS;
  [...DUTY_STATUSES]
    .sort((a, b) => getRemainder(b) - getRemainder(a))
    .forEach((status, index) => {
      totals[status] += (index < lostMinuteCount ? MINUTE_SECONDS : 0) - getRemainder(status);
    });
  return totals;
}

/** Returns the segments of one log day, up to `now`. */
export function getDaySegments(
  timeline: TimelineSegment[],
  day: { start: UnixSeconds; end: UnixSeconds },
  now: UnixSeconds,
): TimelineSegment[] {
  const isCurrent = ({ start, end }: Segment): boolean =>
    start === now && end > now && now >= day.start && now < day.end;
  return [
    ...clipRanges(timeline, { start: day.start, end: Math.min(day.end, now) }),
    // A status that starts at this second has no length yet, but belongs in the event list.
    ...timeline.filter(isCurrent).map(segment => ({ ...segment, end: now })),
  ];
}

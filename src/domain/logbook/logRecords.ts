import type { SyncItem } from '../../api/generated/endpoints';
import { compareItems, type ItemKind, type ItemOfKind } from '../records';
import { toUnixSeconds, type TimeRange } from '../time';
import { listStatusChanges } from './timeline';

type DutyEventItem = ItemOfKind<'dutyEvent'>;

/** A driver's logbook items by kind. Status changes are ordered by start, and the rest as made. */
export type LogRecords = {
  statusChanges: DutyEventItem[];
  edits: DutyEventItem[];
  notes: ItemOfKind<'dutyNote'>[];
  details: ItemOfKind<'logDayDetails'>[];
  certifications: ItemOfKind<'certification'>[];
  priorHours: ItemOfKind<'priorHours'>[];
};

export function listItemsOfKind<Kind extends ItemKind>(
  items: SyncItem[],
  kind: Kind,
): ItemOfKind<Kind>[] {
  return items.filter((item): item is ItemOfKind<Kind> => item.kind === kind).sort(compareItems);
}

export function groupLogRecords(items: SyncItem[]): LogRecords {
  const events = listItemsOfKind(items, 'dutyEvent');
  return {
    statusChanges: listStatusChanges(events),
    edits: events.filter(event => event.payload.end),
    notes: listItemsOfKind(items, 'dutyNote'),
    details: listItemsOfKind(items, 'logDayDetails'),
    certifications: listItemsOfKind(items, 'certification'),
    priorHours: listItemsOfKind(items, 'priorHours'),
  };
}

/** Lists the status change in force when `day` starts, and the status changes and edits in it. */
export function listDayEvents(
  records: LogRecords,
  day: TimeRange,
): Pick<LogRecords, 'statusChanges' | 'edits'> {
  const getStart = (event: DutyEventItem): number => toUnixSeconds(event.payload.start);
  const startedChanges = records.statusChanges.filter(event => getStart(event) < day.end);
  const earlierCount = startedChanges.filter(event => getStart(event) < day.start).length;
  return {
    statusChanges: startedChanges.slice(Math.max(0, earlierCount - 1)),
    edits: records.edits.filter(
      edit => getStart(edit) < day.end && getEditRange(edit).end > day.start,
    ),
  };
}

export function getEditRange({ payload }: DutyEventItem): TimeRange {
  return { start: toUnixSeconds(payload.start), end: toUnixSeconds(payload.end ?? payload.start) };
}

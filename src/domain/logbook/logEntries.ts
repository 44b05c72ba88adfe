import type { DutyNote } from '../../api/generated/endpoints';
import { clipRanges, type TimeRange } from '../time';
import { getEditRange, type LogRecords } from './logRecords';
import { buildTimeline, type TimelineSegment } from './timeline';

export type Remarks = Pick<DutyNote, 'locationName' | 'note'>;

/** A row of a log day's event list. */
export type LogEntry = TimelineSegment &
  Remarks & {
    /** An edit has replaced this period. It is kept, and shown struck through. */
    isReplaced: boolean;
    /** The locations and notes that later notes replaced, oldest first. */
    replacedRemarks: string[];
    editReasons: string[];
    /** This edit changes Driving that GPS recorded. */
    overridesGpsDriving: boolean;
  };

type DayRecords = Pick<LogRecords, 'statusChanges' | 'edits' | 'notes'>;

/** Reports whether GPS recorded Driving in any part of `range`, whatever edits followed. */
export function hasGpsDriving(
  records: Pick<LogRecords, 'statusChanges'>,
  range: TimeRange,
): boolean {
  return clipRanges(buildTimeline(records.statusChanges), range).some(
    ({ status, event }) => status === 'D' && event.payload.origin === 'auto',
  );
}

/** Lists what each edit covered at the time when it was made. */
function listReplacedSegments({ statusChanges, edits }: DayRecords): TimelineSegment[] {
  return edits.flatMap((edit, index) =>
    clipRanges(buildTimeline([...statusChanges, ...edits.slice(0, index)]), getEditRange(edit)),
  );
}

function buildEntry(segment: TimelineSegment, records: DayRecords, isReplaced: boolean): LogEntry {
  const { id, payload } = segment.event;
  const notes = records.notes.filter(note => note.payload.eventId === id).map(note => note.payload);
  const versions = [payload, ...notes];
  const { locationName, note } = notes.at(-1) ?? payload;
  const replacedRemarks = versions
    .flatMap(version => [version.locationName ?? [], version.note ?? []].flat())
    .filter(text => text !== locationName && text !== note);
  return {
    ...segment,
    locationName,
    note,
    isReplaced,
    replacedRemarks: [...new Set(replacedRemarks)],
    editReasons: versions.flatMap(version => version.editReason ?? []),
    overridesGpsDriving:
      payload.end !== undefined && segment.status !== 'D' && hasGpsDriving(records, segment),
  };
}

/** Lists the day's `segments` and the periods that edits replaced, by start. An original precedes its edit. */
export function listLogEntries(
  segments: TimelineSegment[],
  records: DayRecords,
  day: TimeRange,
): LogEntry[] {
  return [
    ...clipRanges(listReplacedSegments(records), day).map(segment =>
      buildEntry(segment, records, true),
    ),
    ...segments.map(segment => buildEntry(segment, records, false)),
  ].sort((a, b) => a.start - b.start || Number(b.isReplaced) - Number(a.isReplaced));
}

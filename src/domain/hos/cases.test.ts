import { readFileSync } from 'node:fs';
import { buildItem } from '../../../test/builders';
import { buildTimeline } from '../logbook/timeline';
import { getDayRange } from '../logDay';
import { toTimestamp } from '../time';
import { calculateHours } from './calculateHours';

const cases = JSON.parse(
  readFileSync(process.env.HOS_CASES_FILE || 'testdata/hours-cases.json', 'utf8'),
);

function calculateCase({
  segments,
  edits = [],
  cycleRule,
  priorOnDutyMinutesByDate = {},
  startDate = '2026-06-01',
  timezone = 'UTC',
}) {
  const { start } = getDayRange(startDate, timezone);
  const events = [];
  let now = start;
  for (const [status, minutes] of segments) {
    events.push(buildItem('dutyEvent', { status, start: toTimestamp(now) }));
    now += Math.round(minutes * 60);
  }
  for (const [status, startMinute, endMinute] of edits) {
    const range = {
      start: toTimestamp(start + startMinute * 60),
      end: toTimestamp(start + endMinute * 60),
    };
    events.push(buildItem('dutyEvent', { status, ...range }));
  }
  return {
    start,
    ...calculateHours({
      segments: buildTimeline(events),
      cycleRule,
      timezone,
      now,
      priorOnDutyMinutesByDate,
    }),
  };
}

test.each(cases)('$id', testCase => {
  const { start, violations, remaining } = calculateCase(testCase);

  for (const type of testCase.assertedTypes) {
    const actual = violations.find(violation => violation.type === type);
    const expected = testCase.expectedViolations.find(violation => violation.type === type);
    expect({ type, startMinute: actual && (actual.start - start) / 60 }).toEqual({
      type,
      startMinute: expected?.startMinute,
    });
  }
  const remainingMinutes = Object.fromEntries(
    Object.entries(remaining).map(([name, seconds]) => [name, Math.floor(seconds / 60)]),
  );
  expect(remainingMinutes).toMatchObject(testCase.expectedRemainingMinutes ?? {});
});

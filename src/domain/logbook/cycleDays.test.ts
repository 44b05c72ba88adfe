import { FLEET, getNow } from '../../../test/builders';
import { buildChangeAt } from '../../../test/logbookBuilders';
import { listDatesEndingAt } from '../logDay';
import { HOUR_SECONDS } from '../time';
import { summarizeCycle } from './cycleDays';
import { buildLogbook } from './hoursSummary';

function summarizeWeek(hoursPerDay) {
  const priorDays = listDatesEndingAt('2026-06-09', 7).map(date => ({
    date,
    onDutyMinutes: hoursPerDay * 60,
  }));
  return summarizeCycle(buildLogbook(FLEET, [], priorDays), getNow());
}

test("the oldest day's hours come back at midnight", () => {
  expect(summarizeWeek(9).returningSeconds).toBe(9 * HOUR_SECONDS);
});

test('hours worked past the limit reduce what comes back', () => {
  expect(summarizeWeek(11).returningSeconds).toBe(4 * HOUR_SECONDS);
});

test('a day before a restart shows its hours and counts none', () => {
  const date = '2026-06-05';
  const events = [buildChangeAt('ON', '06:00', { date }), buildChangeAt('OFF', '14:00', { date })];

  expect(summarizeCycle(buildLogbook(FLEET, events), getNow()).days).toContainEqual({
    date,
    workedSeconds: 8 * HOUR_SECONDS,
    countedSeconds: 0,
  });
});

import { buildStatusChange, FLEET, getNow } from '../../../test/builders';
import { getDayRange } from '../logDay';
import { findActiveAlert, planAlerts } from './alerts';
import { buildLogbook, summarizeHours } from './hoursSummary';
import { buildTimeline, getDaySegments, sumSecondsByStatus } from './timeline';

function summarizeChanges(changes, priorDays = []) {
  const events = changes.map(([status, minutesAgo]) => buildStatusChange(status, minutesAgo));
  return summarizeHours(buildLogbook(FLEET, events, priorDays), getNow());
}

function getMinutesFromNow(instant) {
  return (instant - getNow()) / 60;
}

test('hours return 30 minutes into a required break', () => {
  const { recoveryTime } = summarizeChanges([
    ['D', 490],
    ['OFF', 10],
  ]);

  expect(getMinutesFromNow(recoveryTime)).toBe(20);
});

test('hours return when the second rest of a split is long enough', () => {
  const { recoveryTime } = summarizeChanges([
    ['D', 1140],
    ['SB', 720],
    ['D', 240],
    ['OFF', 0],
  ]);

  expect(getMinutesFromNow(recoveryTime)).toBe(120);
});

test('hours that return at midnight postpone the cycle deadline', () => {
  jest.setSystemTime(new Date('2026-06-10T23:30:00-05:00'));
  const priorDays = [3, 4, 5, 6, 7, 8, 9].map(day => ({
    date: `2026-06-0${day}`,
    onDutyMinutes: 590,
  }));

  const { remaining, deadlines } = summarizeChanges([['D', 0]], priorDays);

  expect(remaining.cycle / 60).toBe(70);
  expect(getMinutesFromNow(deadlines.cycle)).toBe(660);
});

test('a shift across midnight is totalled on each log day', () => {
  const timeline = buildTimeline([buildStatusChange('ON', 630), buildStatusChange('OFF', 570)]);

  const totals = ['2026-06-09', '2026-06-10'].map(
    date =>
      sumSecondsByStatus(getDaySegments(timeline, getDayRange(date, FLEET.timezone), getNow())).ON,
  );

  expect(totals).toEqual([1800, 1800]);
});

test('a limit alerts at 60, 30, 15 and 0 minutes', () => {
  const alerts = planAlerts(summarizeChanges([['D', 0]])).filter(({ clock }) => clock === 'break');

  expect(alerts.map(({ dueAt }) => getMinutesFromNow(dueAt))).toEqual([420, 450, 465, 480]);
});

test('alerts that are due together become one', () => {
  const alerts = planAlerts(
    summarizeChanges([
      ['ON', 180],
      ['D', 0],
    ]),
  );

  expect(alerts.filter(({ dueAt }) => getMinutesFromNow(dueAt) === 660)).toHaveLength(1);
});

test('On Duty alerts only for the clocks that it runs', () => {
  const alerts = planAlerts(
    summarizeChanges([
      ['D', 450],
      ['ON', 0],
    ]),
  );

  expect(new Set(alerts.map(({ clock }) => clock))).toEqual(new Set(['window', 'cycle']));
});

test('a rest has no alerts', () => {
  const summary = summarizeChanges([
    ['ON', 830],
    ['OFF', 5],
  ]);

  expect([findActiveAlert(summary), planAlerts(summary)]).toEqual([undefined, []]);
});

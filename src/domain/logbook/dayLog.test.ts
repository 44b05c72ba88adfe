import { buildItem } from '../../../test/builders';
import {
  buildChangeAt,
  buildDayFromItems,
  buildOffDutyEdit,
  getFleetInstant,
  YESTERDAY,
} from '../../../test/logbookBuilders';
import { formatDuration, HOUR_SECONDS } from '../time';
import { listHourMarks } from './gridLayout';

test('an Off Duty edit from 08:00 to 09:00 leaves 5 of 6 On Duty hours', () => {
  const day = buildDayFromItems([
    buildChangeAt('ON', '06:00'),
    buildChangeAt('OFF', '12:00'),
    buildOffDutyEdit('08:00', '09:00'),
  ]);

  expect(day.totals.ON).toBe(5 * HOUR_SECONDS);
});

test('the period that an edit replaces stays in the entries', () => {
  const day = buildDayFromItems([buildChangeAt('ON', '06:00'), buildOffDutyEdit('08:00', '09:00')]);

  expect(day.entries.filter(entry => entry.isReplaced)).toMatchObject([
    { status: 'ON', start: getFleetInstant('08:00'), end: getFleetInstant('09:00') },
  ]);
});

test.each([
  ['auto', true],
  ['driver', false],
])('an edit over Driving with origin %s has overridesGpsDriving %s', (origin, expected) => {
  const day = buildDayFromItems([
    buildChangeAt('D', '06:00', { origin }),
    buildOffDutyEdit('08:00', '09:00'),
  ]);

  expect(day.entries.some(entry => entry.overridesGpsDriving)).toBe(expected);
});

test('a second edit over GPS Driving is marked too', () => {
  const secondEdit = buildOffDutyEdit('08:00', '09:00');
  const items = [
    buildChangeAt('D', '06:00', { origin: 'auto' }),
    buildOffDutyEdit('08:00', '09:00'),
    secondEdit,
  ];

  expect(
    buildDayFromItems(items).entries.filter(
      entry => entry.overridesGpsDriving && !entry.isReplaced,
    ),
  ).toHaveLength(1);
});

test('a note replaces the text of its event and keeps the original', () => {
  const event = buildChangeAt('ON', '06:00', { note: 'Loading' });
  const note = buildItem('dutyNote', {
    date: YESTERDAY,
    eventId: event.id,
    note: 'Unloading',
    editReason: 'Typo',
  });

  expect(buildDayFromItems([event, note]).entries).toMatchObject([
    { note: 'Unloading', replacedRemarks: ['Loading'], editReasons: ['Typo'] },
  ]);
});

test.each([
  ['2026-03-08', 23],
  ['2025-11-02', 25],
])('the totals and the grid of %s span %d hours', (date, hourCount) => {
  const day = buildDayFromItems([buildChangeAt('OFF', '12:00', { date: '2025-10-01' })], date);

  expect(day.totals.OFF).toBe(hourCount * HOUR_SECONDS);
  expect(listHourMarks(day.range, 'America/Chicago')).toHaveLength(hourCount + 1);
});

test('the totals of a complete day are whole minutes that add up to 24 hours', () => {
  const events = [
    buildChangeAt('OFF', '00:00'),
    buildChangeAt('ON', '06:00:40'),
    buildChangeAt('D', '07:01:10'),
    buildChangeAt('SB', '18:01:10'),
  ];

  const durations = Object.values(buildDayFromItems(events).totals).map(formatDuration);

  expect(durations).toEqual(['6:01', '5:59', '11:00', '1:00']);
});

test('fields carry over to a later day, without the distance', () => {
  const details = buildItem('logDayDetails', {
    date: '2026-06-07',
    trailer: 'T-88',
    distanceKm: 500,
  });

  expect(buildDayFromItems([details])).toMatchObject({
    details: { trailer: 'T-88' },
    distanceKm: 0,
  });
});

test('a later change to an earlier day does not replace the fields of a day', () => {
  const items = [
    buildItem('logDayDetails', { date: YESTERDAY, trailer: 'T-2' }),
    buildItem('logDayDetails', { date: '2026-06-08', trailer: 'T-1' }),
  ];

  expect(buildDayFromItems(items).details.trailer).toBe('T-2');
});

test('a typed distance replaces the GPS distance', () => {
  const details = buildItem('logDayDetails', { date: YESTERDAY, distanceKm: 500 });

  expect(buildDayFromItems([details], YESTERDAY, 120).distanceKm).toBe(500);
});

import { FLEET } from '../../../test/builders';
import { getFleetInstant, YESTERDAY } from '../../../test/logbookBuilders';
import { HOUR_SECONDS } from '../time';
import { findEditViolation, needsNoteReason, resolveTimeOnDate } from './editRules';

test.each([
  [{ start: 10, end: 101 }, 'endInFuture'],
  [{ start: 50, end: 50 }, 'endBeforeStart'],
  [{ start: 10, end: 100 }, undefined],
])('at instant 100, the range %j has violation %s', (range, expected) => {
  expect(findEditViolation(range, 100)).toBe(expected);
});

test('midnight as an end is the end of the day', () => {
  expect(resolveTimeOnDate(getFleetInstant('00:00'), 'end', YESTERDAY, FLEET.timezone)).toBe(
    getFleetInstant('00:00', '2026-06-10'),
  );
});

test('a time picked on the next date moves back to the edited day', () => {
  expect(
    resolveTimeOnDate(getFleetInstant('22:00', '2026-06-10'), 'end', YESTERDAY, FLEET.timezone),
  ).toBe(getFleetInstant('22:00'));
});

test('the second 01:30 of an autumn clock change is kept', () => {
  const instant = getFleetInstant('00:30', '2025-11-02') + 2 * HOUR_SECONDS;

  expect(resolveTimeOnDate(instant, 'start', '2025-11-02', FLEET.timezone)).toBe(instant);
});

test.each([
  ['filling a blank today', {}, true, false],
  ['replacing a note today', { note: 'Loading' }, true, true],
  ['filling a blank on a past day', {}, false, true],
])('needsNoteReason for %s', (_name, previous, isToday, expected) => {
  expect(needsNoteReason(previous, { note: 'Fuel' }, isToday)).toBe(expected);
});

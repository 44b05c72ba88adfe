import { FLEET, getNow } from '../../../test/builders';
import { canEnterPriorHours, listPriorDates, parseOnDutyMinutes } from './priorHours';

test("the prior dates end the day before joining, in the fleet's zone", () => {
  expect(listPriorDates('2026-06-10T02:00:00Z', FLEET.timezone).at(-1)).toBe('2026-06-08');
});

test.each([
  ['2026-06-04T15:00:00Z', true],
  ['2026-06-03T15:00:00Z', false],
])('on June 10, canEnterPriorHours after joining at %s is %s', (joinedAt, expected) => {
  expect(canEnterPriorHours(joinedAt, FLEET.timezone, getNow())).toBe(expected);
});

test.each([
  ['', '', 0],
  ['10', '30', 630],
  ['24', '', 1440],
  ['24', '1', undefined],
  ['8', '60', undefined],
  ['-1', '', undefined],
])('"%s" hours and "%s" minutes parse as %s', (hours, minutes, expected) => {
  expect(parseOnDutyMinutes({ hours, minutes }, '2026-06-09', FLEET.timezone)).toBe(expected);
});

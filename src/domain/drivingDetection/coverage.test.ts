import { buildFix, buildMotion } from '../../../test/driving';
import { checkCoverage, EMPTY_COVERAGE, extendCoverage } from './coverage';
import { applyFix } from './motion';

const DRIVING = { status: 'D', statusStart: -1000, isSuspended: false };
const COVERED = { lastFixAt: 0, gaps: [] };
const OPEN_GAP = { gaps: [{ start: 0 }] };

test('10 minutes of Driving without a fix opens a gap', () => {
  expect(checkCoverage(COVERED, DRIVING, 600)).toEqual(OPEN_GAP);
});

test('a shorter loss of signal opens none', () => {
  expect(checkCoverage(COVERED, DRIVING, 599).gaps).toEqual([]);
});

test('Driving that this phone never tracked has no gap', () => {
  expect(checkCoverage(EMPTY_COVERAGE, DRIVING, 9000).gaps).toEqual([]);
});

test('the next fix ends the gap', () => {
  const motion = applyFix(buildMotion([0, 0]), buildFix(3600, 0, 20));

  expect(extendCoverage(OPEN_GAP, DRIVING, motion).gaps).toEqual([{ start: 0, end: 3600 }]);
});

test('a gap crossed at highway speed needs no question', () => {
  const motion = applyFix(buildMotion([0, 0]), buildFix(3600, 95, 90));

  expect(extendCoverage(OPEN_GAP, DRIVING, motion).gaps).toEqual([]);
});

test('a status change ends the gap', () => {
  const offDuty = { ...DRIVING, status: 'OFF', statusStart: 900 };

  expect(checkCoverage(OPEN_GAP, offDuty, 3600).gaps).toEqual([{ start: 0, end: 900 }]);
});

test('a status change soon after the last fix withdraws the gap', () => {
  const offDuty = { ...DRIVING, status: 'OFF', statusStart: 120 };

  expect(checkCoverage(OPEN_GAP, offDuty, 3600).gaps).toEqual([]);
});

test('movement after an unanswered gap is remembered', () => {
  const coverage = { lastFixAt: 0, gaps: [{ start: -900, end: 0 }] };

  expect(extendCoverage(coverage, DRIVING, buildMotion([0, 29], [50, 20])).gaps[0].resumedAt).toBe(
    30,
  );
});

test('a fix within a minute of the stored one changes nothing', () => {
  expect(extendCoverage(COVERED, DRIVING, buildMotion([90, 59]))).toBe(COVERED);
});

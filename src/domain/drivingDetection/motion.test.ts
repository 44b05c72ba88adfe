import { buildFix, buildMotion } from '../../../test/driving';
import { applyFix } from './motion';

test.each([
  ['inaccurate', buildFix(11, 90, 0, 51)],
  ['faster than a truck', buildFix(11, 260)],
  ['too far from the previous one', buildFix(11, 0, 5)],
  ['older than the previous one', buildFix(4, 90)],
])('ignores a fix that is %s', (_description, fix) => {
  const motion = buildMotion([0, 10]);

  expect(applyFix(motion, fix).lastFix).toBe(motion.lastFix);
});

test('believes a jump that a second fix confirms, without counting its distance', () => {
  const fixes = [buildFix(11, 0, 50), buildFix(12, 0, 50)];

  expect(fixes.reduce(applyFix, buildMotion([0, 10]))).toMatchObject({
    lastFix: fixes[1],
    stepKm: 0,
  });
});

test('derives the speed from the positions when the receiver reports none', () => {
  expect(applyFix(buildMotion([0, 10]), buildFix(12, undefined, 0.05)).run.speedClass).toBe(
    'moving',
  );
});

test('adds no distance for the drift of a parked receiver', () => {
  expect(applyFix(buildMotion([0, 10]), buildFix(12, 0, 0.02)).stepKm).toBe(0);
});

test('counts the straight line across a loss of signal', () => {
  expect(applyFix(buildMotion([0, 10]), buildFix(310, 0, 6)).stepKm).toBeCloseTo(6);
});

test('starts a new run after a loss of signal', () => {
  expect(applyFix(buildMotion([0, 10]), buildFix(41, 0)).run.firstFix.time).toBe(41);
});

test.each([
  ['9 s of movement', [[50, 9]], false],
  ['10 s of movement', [[50, 10]], true],
  [
    'a stop of 5 s',
    [
      [50, 20],
      [0, 5],
    ],
    true,
  ],
  [
    'a crawl in traffic',
    [
      [50, 20],
      [5, 120],
    ],
    true,
  ],
  [
    'a stop of 15 s',
    [
      [50, 20],
      [0, 15],
    ],
    false,
  ],
])('whether the vehicle is under way after %s', (_description, legs, expected) => {
  expect(buildMotion(...legs).isUnderWay).toBe(expected);
});

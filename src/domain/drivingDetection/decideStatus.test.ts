import { buildMotion } from '../../../test/driving';
import { decideStatus } from './decideStatus';

const ON_DUTY = { status: 'ON', statusStart: -1000, isSuspended: false };
const DRIVING = { ...ON_DUTY, status: 'D' };

function decideAfter(duty, ...legs) {
  const motion = buildMotion(...legs);
  return decideStatus(motion, duty, motion.lastFix.time);
}

test('60 s at 8 km/h starts Driving at the first moving fix', () => {
  expect(decideAfter(ON_DUTY, [8, 60])).toMatchObject({
    status: 'D',
    start: 0,
    position: { lat: 35, lon: -99 },
  });
});

test.each([
  ['59 s at 8 km/h', [[8, 59]]],
  ['10 minutes under 8 km/h', [[7.9, 600]]],
  [
    'movement that a stop interrupts',
    [
      [30, 50],
      [0, 2],
      [30, 50],
    ],
  ],
])('%s does not start Driving', (_description, legs) => {
  expect(decideAfter(ON_DUTY, ...legs).type).toBe('none');
});

test('Driving does not start before the last status change', () => {
  expect(decideAfter({ ...ON_DUTY, statusStart: 30 }, [50, 90])).toMatchObject({
    status: 'D',
    start: 30,
  });
});

test('movement does not start Driving while detection is suspended', () => {
  expect(decideAfter({ ...ON_DUTY, isSuspended: true }, [90, 600]).type).toBe('none');
});

test('5 minutes at a standstill asks, with 1 minute to answer', () => {
  expect(decideAfter(DRIVING, [0, 300])).toEqual({ type: 'ask', deadline: 360 });
});

test.each([
  ['a stop under 5 minutes', [[0, 299]]],
  ['a crawl in traffic', [[5, 600]]],
  [
    'moving on before the deadline',
    [
      [0, 330],
      [20, 1],
    ],
  ],
])('%s leaves no question open', (_description, legs) => {
  expect(decideAfter(DRIVING, ...legs).type).toBe('none');
});

test('On Duty starts at the deadline, however late that is noticed', () => {
  expect(decideStatus(buildMotion([0, 300]), DRIVING, 5000)).toMatchObject({
    status: 'ON',
    start: 360,
  });
});

test('time without GPS does not count as a stop', () => {
  expect(decideStatus(buildMotion([0, 60]), DRIVING, 5000).type).toBe('none');
});

test('confirming Driving starts the 5 minutes again', () => {
  expect(decideAfter({ ...DRIVING, confirmedAt: 310 }, [0, 610])).toEqual({
    type: 'ask',
    deadline: 670,
  });
});

test('a standstill before Driving began does not count', () => {
  expect(decideAfter({ ...DRIVING, statusStart: 500 }, [0, 600]).type).toBe('none');
});

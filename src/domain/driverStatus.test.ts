import { getTimeLeft, sortByActivity } from './driverStatus';

const HOUR = 3600;

function buildDriver(status, remaining = {}, limitingClock = 'break') {
  const fullClocks = { break: 8 * HOUR, drive: 11 * HOUR, window: 14 * HOUR, cycle: 70 * HOUR };
  return { displayName: 'Maya', status, remaining: { ...fullClocks, ...remaining }, limitingClock };
}

test('a distant break does not shorten the time to drive', () => {
  expect(getTimeLeft(buildDriver('D'))).toEqual({
    state: 'available',
    seconds: 11 * HOUR,
    fraction: 1,
  });
});

test('a break within an hour is a near limit', () => {
  expect(getTimeLeft(buildDriver('D', { break: HOUR }))).toMatchObject({
    state: 'nearLimit',
    seconds: HOUR,
  });
});

test('a resting driver is never near a limit', () => {
  expect(getTimeLeft(buildDriver('SB', { drive: 600 }, 'drive'))).toMatchObject({
    state: 'available',
    seconds: 600,
  });
});

test('a clock at zero leaves no time', () => {
  expect(getTimeLeft(buildDriver('ON', { window: 0 }, 'window')).state).toBe('exhausted');
});

test('working drivers sort before resting ones', () => {
  const drivers = ['OFF', 'ON', 'SB', 'D'].map(status => buildDriver(status));

  expect(sortByActivity(drivers).map(({ status }) => status)).toEqual(['D', 'ON', 'SB', 'OFF']);
});

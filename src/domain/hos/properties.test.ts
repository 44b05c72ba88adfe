import fc from 'fast-check';
import { calculateHours } from './calculateHours';
import { DUTY_STATUSES, getDrivableSeconds, getFullClocks, RESTART_SECONDS } from './limits';
import { getRecoveryTime } from './projectHours';

const periodLists = fc.array(
  fc.tuple(
    fc.constantFrom(...DUTY_STATUSES),
    fc.integer({ min: 1, max: 40 }).map(quarterHours => quarterHours * 900),
  ),
  { minLength: 1, maxLength: 40, size: 'max' },
);

function buildInput(periods) {
  let now = 1_780_272_000;
  const segments = periods.map(([status, seconds]) => ({
    status,
    start: now,
    end: (now += seconds),
  }));
  return {
    segments,
    now,
    cycleRule: 'US70_8',
    timezone: 'America/Chicago',
    priorOnDutyMinutesByDate: {},
  };
}

function checkProperty(assertion) {
  fc.assert(fc.property(periodLists, assertion), { seed: 395, numRuns: 200 });
}

test('a restart fills every clock', () => {
  checkProperty(periods => {
    const { remaining } = calculateHours(buildInput([...periods, ['OFF', RESTART_SECONDS]]));

    expect(remaining).toEqual(getFullClocks('US70_8'));
  });
});

test('driving the remaining time adds no violation', () => {
  checkProperty(periods => {
    const input = buildInput(periods);
    const drivableSeconds = getDrivableSeconds(calculateHours(input).remaining);

    const { violations } = calculateHours(buildInput([...periods, ['D', drivableSeconds]]));

    expect(violations.filter(violation => violation.end > input.now)).toEqual([]);
  });
});

test('splitting segments changes nothing', () => {
  checkProperty(periods => {
    const halves = periods.flatMap(([status, seconds]) => [
      [status, seconds / 2],
      [status, seconds / 2],
    ]);

    expect(calculateHours(buildInput(halves))).toEqual(calculateHours(buildInput(periods)));
  });
});

test('resting until the recovery time leaves time to drive', () => {
  checkProperty(periods => {
    const input = buildInput(periods);
    const restSeconds = getRecoveryTime(input, 'OFF') - input.now;

    const { remaining } = calculateHours(buildInput([...periods, ['OFF', restSeconds]]));

    expect(getDrivableSeconds(remaining)).toBeGreaterThan(0);
  });
});

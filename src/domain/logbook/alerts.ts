import type { DutyStatus } from '../../api/generated/endpoints';
import { CLOCK_NAMES } from '../hos/limits';
import type { ClockName } from '../hos/types';
import { MINUTE_SECONDS, type UnixSeconds } from '../time';
import type { HoursSummary } from './hoursSummary';

export const THRESHOLD_MINUTES = [0, 15, 30, 60];

const RUNNING_CLOCKS: Record<DutyStatus, ClockName[]> = {
  D: CLOCK_NAMES,
  ON: ['window', 'cycle'],
  OFF: [],
  SB: [],
};

export type HoursAlert = {
  clock: ClockName;
  thresholdMinutes: number;
  remainingSeconds: number;
  dueAt: UnixSeconds;
};

/** Orders by time left. On a tie, the clock that needs the longer rest comes first. */
function compareUrgency(a: HoursAlert, b: HoursAlert): number {
  return (
    a.remainingSeconds - b.remainingSeconds ||
    CLOCK_NAMES.indexOf(b.clock) - CLOCK_NAMES.indexOf(a.clock)
  );
}

/** Returns the most urgent running clock that is inside a threshold now. */
export function findActiveAlert({ status, deadlines, now }: HoursSummary): HoursAlert | undefined {
  return RUNNING_CLOCKS[status]
    .flatMap(clock => {
      const remainingSeconds = deadlines[clock] - now;
      const thresholdMinutes = THRESHOLD_MINUTES.find(
        minutes => remainingSeconds <= minutes * MINUTE_SECONDS,
      );
      return thresholdMinutes === undefined
        ? []
        : [{ clock, thresholdMinutes, remainingSeconds, dueAt: now }];
    })
    .sort(compareUrgency)[0];
}

/** Lists the alerts to come if the status does not change. Those within a minute become one. */
export function planAlerts({ status, deadlines, now }: HoursSummary): HoursAlert[] {
  const upcoming = RUNNING_CLOCKS[status]
    .flatMap(clock =>
      THRESHOLD_MINUTES.map(thresholdMinutes => {
        const remainingSeconds = thresholdMinutes * MINUTE_SECONDS;
        return {
          clock,
          thresholdMinutes,
          remainingSeconds,
          dueAt: deadlines[clock] - remainingSeconds,
        };
      }),
    )
    .filter(alert => alert.dueAt > now)
    .sort(compareUrgency);
  const planned: HoursAlert[] = [];
  for (const alert of upcoming) {
    if (planned.every(other => Math.abs(other.dueAt - alert.dueAt) >= MINUTE_SECONDS)) {
      planned.push(alert);
    }
  }
  return planned.sort((a, b) => a.dueAt - b.dueAt);
}

import { randomUUID } from 'node:crypto';
import {
  buildItem,
  buildStatusChange,
  callApi,
  createDriver,
  createManager,
  getTimestampMinutesAgo,
  syncItems,
} from './api';
import { getTimezoneAtHour } from './timezone';

const DAY_MINUTES = 24 * 60;

export const AFTERNOON_TIMEZONE = getTimezoneAtHour(16);

export function getAfternoonDate(daysAgo = 0) {
  return new Date(getTimestampMinutesAgo(daysAgo * DAY_MINUTES)).toLocaleDateString('en-CA', {
    timeZone: AFTERNOON_TIMEZONE,
  });
}

/** Creates a fleet in which it is afternoon, with a driver who has driven 500 km today. */
export async function createAfternoonFleet() {
  const manager = await createManager({ timezone: AFTERNOON_TIMEZONE });
  const driver = await createDriver(manager);
  await syncItems(driver, [
    buildItem(driver, 'distance', { date: getAfternoonDate(), distanceKm: 500 }),
  ]);
  return { manager, driver };
}

/** Uploads six safe days before today, and today's driving with the driver still On Duty. */
export function syncSixDayStreak(driver) {
  const shifts = [6, 5, 4, 3, 2, 1, 0].flatMap(daysAgo => [
    buildStatusChange(driver, 'D', daysAgo * DAY_MINUTES + 360),
    buildStatusChange(driver, daysAgo > 0 ? 'OFF' : 'ON', daysAgo * DAY_MINUTES + 20),
  ]);
  return syncItems(driver, shifts);
}

export function createSpeedingEvent(manager, driver, details = {}) {
  return callApi(manager, 'POST', '/safety-events', {
    id: randomUUID(),
    driverId: driver.user.id,
    type: 'speeding',
    severity: 2,
    occurredAt: getTimestampMinutesAgo(90),
    locationName: 'Clinton, OK',
    ...details,
  });
}

export function createCoachingTask(manager, driver, details = {}) {
  return callApi(manager, 'POST', '/coaching-tasks', {
    id: randomUUID(),
    driverId: driver.user.id,
    note: 'Ease off at the first orange sign.',
    dueDate: getAfternoonDate(-3),
    ...details,
  });
}

export function fetchSafetySummary(driver) {
  return callApi(driver, 'GET', `/drivers/${driver.user.id}/safety`);
}

export function createKudos(manager, driver, text) {
  return callApi(manager, 'POST', '/kudos', { id: randomUUID(), driverId: driver.user.id, text });
}

/** Waits until the app has stored a response of each endpoint. */
export function waitForCachedData(page, endpointNames) {
  return page.waitForFunction(names => {
    const queries = Object.values(window.phone.runtime.store.getState().api.queries);
    return names.every(name => queries.some(query => query.endpointName === name && query.data));
  }, endpointNames);
}

import { buildItem, buildStatusChange, createId } from '../../../test/builders';
import {
  driveFor,
  listServerPayloads,
  MINUTE_MS,
  signInWithItems,
  turnOffFor,
} from '../../../test/driving';
import { advanceTime } from '../../../test/TestPhone';
import { selectDutyStatus } from '../../store/logbookSelectors';
import { OFFICER_LOCK } from '../../store/officerLockSelectors';
import { selectDistanceKm, selectPosition } from '../../store/trackingSelectors';
import { changeDutyStatus } from '../dutyStatus';

const TODAY = '2026-06-10';

function buildVehicleSelection() {
  return buildItem('vehicleSelection', { vehicleId: createId() });
}

function listPositionReports(phone) {
  return phone.server.requests.filter(({ route }) => route === 'PUT /me/position');
}

function listNotificationTitles(phone) {
  return phone.simulator.state.displayedNotifications.map(({ title }) => title);
}

describe('GPS', () => {
  test('is off for a driver who is off duty and in no vehicle', async () => {
    const phone = await signInWithItems(buildStatusChange('OFF', 60));

    expect(selectPosition(phone.getState())).toBeUndefined();
  });

  test('runs while a vehicle is selected', async () => {
    const phone = await signInWithItems(buildVehicleSelection());

    expect(selectPosition(phone.getState())).toEqual({ lat: 35.412, lon: -99.475 });
  });

  test('stops, with the foreground service, when the permission is withdrawn', async () => {
    const phone = await signInWithItems(buildStatusChange('ON', 10));

    phone.simulator.setPermission('location', 'blocked');
    await advanceTime();

    expect(selectPosition(phone.getState())).toBeUndefined();
    expect(phone.simulator.state.ongoingNotification).toBeUndefined();
  });

  test('does not start in the background', async () => {
    const phone = await signInWithItems();
    phone.simulator.update({ isForeground: false });

    await changeDutyStatus(phone.services, { status: 'ON' });
    await advanceTime();

    expect(phone.simulator.state.ongoingNotification).toBeUndefined();
  });

  test('leaves the store untouched while a parked truck reports the same position', async () => {
    const phone = await signInWithItems(buildStatusChange('ON', 10));
    const { tracking, localValues, records } = phone.getState();

    await driveFor(phone, 0, 3 * MINUTE_MS);

    expect(phone.getState().tracking).toBe(tracking);
    expect(phone.getState().localValues).toBe(localValues);
    expect(phone.getState().records.byId).toBe(records.byId);
  });
});

describe('auto-driving', () => {
  test('records Driving once, in the background too', async () => {
    const phone = await signInWithItems(buildVehicleSelection());
    phone.simulator.update({ isForeground: false });

    await driveFor(phone, 60, 3 * MINUTE_MS);

    expect(listServerPayloads(phone, 'dutyEvent')).toMatchObject([
      { status: 'D', origin: 'auto', locationName: '4 mi W Elk City, OK' },
    ]);
  });

  test('leaves a yard move as it is', async () => {
    const phone = await signInWithItems(
      buildStatusChange('ON', 1, { specialCategory: 'yardMove' }),
    );

    await driveFor(phone, 15, 3 * MINUTE_MS);

    expect(selectDutyStatus(phone.getState())).toBe('ON');
  });

  test.each([
    ['stays in the Sleeper with a co-driver', { coDriver: 'Sam Ortiz' }, 'SB'],
    ['leaves the Sleeper with no co-driver', {}, 'D'],
  ])('a moving truck %s', async (_description, details, expectedStatus) => {
    const dayDetails = buildItem('logDayDetails', { date: TODAY, ...details });
    const phone = await signInWithItems(
      buildVehicleSelection(),
      buildStatusChange('SB', 60),
      dayDetails,
    );

    await driveFor(phone, 90, 2 * MINUTE_MS);

    expect(selectDutyStatus(phone.getState())).toBe(expectedStatus);
  });

  test('shows no question under the officer lock', async () => {
    const phone = await signInWithItems(buildStatusChange('D', 60));
    await phone.services.localValues.set(OFFICER_LOCK, true);

    await driveFor(phone, 0, 5.5 * MINUTE_MS);

    expect(listNotificationTitles(phone)).toEqual([]);
  });

  test('still records On Duty under the officer lock', async () => {
    const phone = await signInWithItems(buildStatusChange('D', 60));
    await phone.services.localValues.set(OFFICER_LOCK, true);

    await driveFor(phone, 0, 6 * MINUTE_MS);

    expect(selectDutyStatus(phone.getState())).toBe('ON');
  });

  test('asks the stop question in a notification', async () => {
    const phone = await signInWithItems(buildStatusChange('D', 60));

    await driveFor(phone, 0, 5 * MINUTE_MS);

    expect(listNotificationTitles(phone)).toEqual(['Are you still driving?']);
  });

  test('withdraws that notification when the question times out', async () => {
    const phone = await signInWithItems(buildStatusChange('D', 60));

    await driveFor(phone, 0, 6 * MINUTE_MS);

    expect(listNotificationTitles(phone)).toEqual([]);
  });

  test('counts down to the nearest limit in the ongoing notification', async () => {
    const driving = buildStatusChange('D', 60);
    const phone = await signInWithItems(driving);

    expect(phone.simulator.state.ongoingNotification.countdownDeviceTimeMs).toBe(
      Date.parse(driving.payload.start) + 480 * MINUTE_MS,
    );
  });
});

describe('distance', () => {
  test('includes the minute before Driving was detected', async () => {
    const phone = await signInWithItems(buildStatusChange('ON', 10));

    await driveFor(phone, 90, 10 * MINUTE_MS);
    await changeDutyStatus(phone.services, { status: 'OFF' });
    await advanceTime();

    expect(selectDistanceKm(phone.getState(), TODAY)).toBeCloseTo(15, 0);
  });

  test('is enqueued once for each 25 km', async () => {
    const phone = await signInWithItems(buildStatusChange('D', 10));

    await driveFor(phone, 120, 30 * MINUTE_MS);

    expect(
      listServerPayloads(phone, 'distance').map(({ distanceKm }) => Math.floor(distanceKm)),
    ).toEqual([25, 50]);
  });

  test('loses less than 1 km in a restart', async () => {
    const phone = await signInWithItems(buildStatusChange('D', 10));
    await driveFor(phone, 90, 10 * MINUTE_MS);

    await turnOffFor(phone, 0);

    expect(selectDistanceKm(phone.getState(), TODAY)).toBeGreaterThan(14);
  });

  test('is split at midnight in the fleet time zone', async () => {
    jest.setSystemTime(new Date('2026-06-11T04:56:00Z'));
    const phone = await signInWithItems(buildStatusChange('D', 10));

    await driveFor(phone, 90, 6 * MINUTE_MS);
    await changeDutyStatus(phone.services, { status: 'OFF' });
    await advanceTime();

    const totals = listServerPayloads(phone, 'distance').map(({ date, distanceKm }) => [
      date,
      Math.round(distanceKm),
    ]);
    expect(totals).toEqual([
      [TODAY, 6],
      ['2026-06-11', 3],
    ]);
  });
});

describe('the latest position', () => {
  test('is reported every 2 minutes on duty', async () => {
    const phone = await signInWithItems(buildStatusChange('D', 10));

    await driveFor(phone, 90, 5 * MINUTE_MS);

    expect(listPositionReports(phone)).toHaveLength(3);
  });

  test('is not reported off duty', async () => {
    const phone = await signInWithItems(buildVehicleSelection());

    await driveFor(phone, 0, 3 * MINUTE_MS);

    expect(listPositionReports(phone)).toEqual([]);
  });
});

import { buildStatusChange, getTimestampMinutesAgo } from '../../test/builders';
import { signInWithItems } from '../../test/driving';
import { advanceTime } from '../../test/TestPhone';
import { changeDutyStatus } from './dutyStatus';

test('a status change carries the position and the nearest town', async () => {
  const phone = await signInWithItems();

  const { payload } = await changeDutyStatus(phone.services, { status: 'ON' });

  expect(payload).toMatchObject({ lat: 35.412, lon: -99.475, locationName: '4 mi W Elk City, OK' });
});

test('a place that the driver typed replaces the town', async () => {
  const phone = await signInWithItems();

  const { payload } = await changeDutyStatus(phone.services, {
    status: 'ON',
    locationName: 'Home yard',
  });

  expect(payload.locationName).toBe('Home yard');
});

test('a slow receiver does not hold up the status change', async () => {
  const phone = await signInWithItems();
  phone.services.native.location.getReading = () => new Promise(() => undefined);
  const tapTime = new Date().toISOString();

  const change = changeDutyStatus(phone.services, { status: 'ON' });
  await advanceTime(200);

  expect((await change).payload).toEqual({ status: 'ON', origin: 'driver', start: tapTime });
});

test('a backdated change does not get the current position', async () => {
  const phone = await signInWithItems();

  const { payload } = await changeDutyStatus(phone.services, {
    status: 'ON',
    start: getTimestampMinutesAgo(30),
  });

  expect(payload.lat).toBeUndefined();
});

test('a status change never starts before the previous one', async () => {
  const previous = buildStatusChange('ON', 10);
  const phone = await signInWithItems(previous);

  const { payload } = await changeDutyStatus(phone.services, {
    status: 'OFF',
    start: getTimestampMinutesAgo(30),
  });

  expect(Date.parse(payload.start)).toBe(Date.parse(previous.payload.start) + 1);
});

import { buildStatusChange } from '../../test/builders';
import { advanceTime, TestPhone } from '../../test/TestPhone';
import { OFFICER_LOCK } from '../store/officerLockSelectors';
import { changeDutyStatus } from './dutyStatus';

async function signInWhileDriving(minutes) {
  const phone = new TestPhone();
  await phone.signIn({ items: [buildStatusChange('D', minutes)] });
  return phone;
}

function listScheduledTitles(phone) {
  return phone.simulator.state.scheduledNotifications.map(({ title }) => title);
}

test('the alerts to come are scheduled with the operating system', async () => {
  const phone = await signInWhileDriving(440);

  expect(listScheduledTitles(phone).slice(0, 3)).toEqual([
    'Break due in 30 min',
    'Break due in 15 min',
    'Your break is due now',
  ]);
});

test('a rest cancels the scheduled alerts', async () => {
  const phone = await signInWhileDriving(440);

  await changeDutyStatus(phone.services, { status: 'OFF' });
  await advanceTime();

  expect(listScheduledTitles(phone)).toEqual([]);
});

test('alerts stay scheduled after the token expires', async () => {
  const phone = await signInWhileDriving(440);
  phone.server.refuse('POST /sync', 401, 'unauthenticated');

  await phone.services.outbox.flush();
  await advanceTime();

  expect(phone.getState().session.account.status).toBe('expired');
  expect(listScheduledTitles(phone)).toContain('Break due in 30 min');
});

test('the officer lock cancels the scheduled alerts', async () => {
  const phone = await signInWhileDriving(440);

  await phone.services.localValues.set(OFFICER_LOCK, true);
  await advanceTime();

  expect(listScheduledTitles(phone)).toEqual([]);
});

test('ending the officer lock schedules the alerts again', async () => {
  const phone = await signInWhileDriving(440);
  await phone.services.localValues.set(OFFICER_LOCK, true);

  await phone.services.localValues.remove(OFFICER_LOCK);
  await advanceTime();

  expect(listScheduledTitles(phone)).toContain('Break due in 30 min');
});

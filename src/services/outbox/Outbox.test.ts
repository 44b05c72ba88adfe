import { buildStatusChange } from '../../../test/builders';
import { advanceTime, TestPhone } from '../../../test/TestPhone';
import { selectDutyEvents, selectDutyStatus } from '../../store/logbookSelectors';
import { selectQueuedRecords, selectRejectedRecords } from '../../store/recordSelectors';
import { changeDutyStatus } from '../dutyStatus';

async function signInOnNewPhone(options?) {
  const phone = new TestPhone();
  const session = await phone.signIn(options);
  const listServerEvents = () =>
    phone.server.listItems(session.user.id).filter(({ kind }) => kind === 'dutyEvent');
  return { phone, session, listServerEvents };
}

test('a new phone restores the logs from the server', async () => {
  const { phone } = await signInOnNewPhone({ items: [buildStatusChange('D', 60)] });

  expect(selectDutyStatus(phone.getState())).toBe('D');
});

test('a failed write is reported and changes no status', async () => {
  const { phone } = await signInOnNewPhone();
  phone.storage.multiSet = () => Promise.reject(new Error('disk full'));

  await expect(changeDutyStatus(phone.services, { status: 'D' })).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(selectDutyStatus(phone.getState())).toBe('OFF');
});

test('a server error keeps the item queued until a retry succeeds', async () => {
  const { phone, listServerEvents } = await signInOnNewPhone();
  const handleSync = phone.server.handlers['POST /sync'];
  phone.server.refuse('POST /sync', 503, 'internal_error');
  await changeDutyStatus(phone.services, { status: 'ON' });
  await advanceTime();

  phone.server.handlers['POST /sync'] = handleSync;
  await advanceTime(60_000);

  expect(listServerEvents()).toHaveLength(1);
  expect(selectQueuedRecords(phone.getState())).toEqual([]);
});

test('a rejected item is kept with its reason through a restart', async () => {
  const { phone } = await signInOnNewPhone();
  const error = { code: 'unknown_vehicle', message: '', fieldErrors: [] };
  phone.server.handlers['POST /sync'] = ({ body }) => ({
    results: body.items.map(({ id }) => ({ id, outcome: 'rejected', error })),
    records: [],
    cursor: 1,
    serverTime: new Date().toISOString(),
  });
  const item = await changeDutyStatus(phone.services, { status: 'ON' });
  await advanceTime();

  await phone.launch();

  expect(selectRejectedRecords(phone.getState())).toContainEqual({
    item,
    state: 'rejected',
    error,
  });
});

test("the next user neither sees nor sends the previous user's records", async () => {
  const { phone } = await signInOnNewPhone();
  await phone.setOnline(false);
  await changeDutyStatus(phone.services, { status: 'D' });
  await phone.runtime.session.signOut();
  await phone.setOnline(true);

  const nextSession = await phone.signIn();

  expect(selectDutyEvents(phone.getState())).toEqual([]);
  expect(phone.server.listItems(nextSession.user.id)).toEqual([]);
});

test('records kept at sign-out are sent at the next sign-in', async () => {
  const { phone, session, listServerEvents } = await signInOnNewPhone();
  await phone.setOnline(false);
  await changeDutyStatus(phone.services, { status: 'D' });
  await phone.runtime.session.signOut();
  await phone.setOnline(true);

  await phone.signIn({ session });

  expect(listServerEvents()).toHaveLength(1);
});

test('a status never starts before the previous one', async () => {
  const { phone } = await signInOnNewPhone();
  await phone.setOnline(false);
  await changeDutyStatus(phone.services, { status: 'D' });
  jest.setSystemTime(Date.now() - 3_600_000);

  await changeDutyStatus(phone.services, { status: 'OFF' });

  expect(selectDutyStatus(phone.getState())).toBe('OFF');
});

test("the phone's clock is corrected by the server's", async () => {
  const { phone } = await signInOnNewPhone();
  const serverTimeMs = Date.now() + 600_000;
  phone.server.handlers['POST /sync'] = () => ({
    results: [],
    records: [],
    cursor: 1,
    serverTime: new Date(serverTimeMs).toISOString(),
  });

  await phone.services.outbox.flush();

  expect(phone.runtime.clock.getNowMs()).toBe(serverTimeMs);
});

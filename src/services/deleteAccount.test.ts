import { act } from '@testing-library/react-native';
import { TestPhone } from '../../test/TestPhone';
import { deleteAccount } from './deleteAccount';

const REQUEST = { password: 'correct horse' };
const DELETION_ROUTE = 'POST /me/deletion';

async function signInWithRecord() {
  const phone = new TestPhone();
  phone.server.handlers[DELETION_ROUTE] = () => ({ purgeAt: '2026-12-10T15:00:00Z' });
  const { user } = await phone.signIn();
  await phone.services.outbox.enqueue('vehicleSelection', {});
  await phone.runtime.native.keychain.setSecret(`pin/${user.id}`, 'hash');
  return { phone, userId: user.id };
}

async function listUserKeys(phone, userId) {
  return (await phone.storage.getAllKeys()).filter(key => key.includes(userId));
}

test('signs out and removes the records and the PIN from the phone', async () => {
  const { phone, userId } = await signInWithRecord();

  await act(() => deleteAccount(phone.services, REQUEST));

  expect(phone.getState().session.account).toBeUndefined();
  expect(await listUserKeys(phone, userId)).toEqual([]);
  expect(await phone.runtime.native.keychain.getSecret(`pin/${userId}`)).toBeUndefined();
});

test('sends a queued record before the request', async () => {
  const { phone, userId } = await signInWithRecord();
  await phone.setOnline(false);
  await phone.services.outbox.enqueue('priorHours', { days: [] });
  let kindsAtRequest;
  phone.server.handlers[DELETION_ROUTE] = () => {
    kindsAtRequest = phone.server.listItems(userId).map(item => item.kind);
    return {};
  };
  phone.simulator.update({ isOnline: true });

  await act(() => deleteAccount(phone.services, REQUEST));

  expect(kindsAtRequest).toContain('priorHours');
});

test('makes no request while a record cannot be sent', async () => {
  const { phone } = await signInWithRecord();
  phone.server.refuse('POST /sync', 500, 'internal_error');
  await phone.services.outbox.enqueue('priorHours', { days: [] });

  await expect(deleteAccount(phone.services, REQUEST)).rejects.toMatchObject({
    code: 'unsent_records',
  });

  expect(phone.server.requests.map(({ route }) => route)).not.toContain(DELETION_ROUTE);
});

test('keeps the data when the server refuses', async () => {
  const { phone, userId } = await signInWithRecord();
  phone.server.refuse(DELETION_ROUTE, 409, 'last_manager');

  await expect(deleteAccount(phone.services, REQUEST)).rejects.toThrow('last_manager');

  expect(await listUserKeys(phone, userId)).not.toEqual([]);
});

test('keeps the data of another user of the phone', async () => {
  const { phone } = await signInWithRecord();
  await phone.storage.setItem('user/other/records/1', '{}');

  await act(() => deleteAccount(phone.services, REQUEST));

  expect(await listUserKeys(phone, 'other')).toEqual(['user/other/records/1']);
});

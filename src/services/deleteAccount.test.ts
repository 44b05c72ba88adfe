import { act } from '@testing-library/react-native';
import { advanceTime, TestPhone } from '../../test/TestPhone';
import { deleteAccount } from './deleteAccount';
import { getFilePath, storeSignature } from './files/localFiles';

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

function reportDeletion(phone) {
  const fieldErrors = [{ field: 'user', code: 'deletionRequested' }];
  phone.server.refuse('POST /auth/refresh', 403, 'account_deactivated', fieldErrors);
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

test('removes the files of the user from the phone', async () => {
  const { phone } = await signInWithRecord();
  const { services } = phone;
  const id = await storeSignature(services, 'c2lnbmF0dXJl');

  await act(() => deleteAccount(services, REQUEST));

  const path = getFilePath(services, { id, mimeType: 'image/png' });
  expect(await services.native.fileSystem.exists(path)).toBe(false);
});

test('wipes the phone when only the response was lost', async () => {
  const { phone, userId } = await signInWithRecord();
  phone.server.refuse(DELETION_ROUTE, 504, 'internal_error');
  reportDeletion(phone);

  await expect(deleteAccount(phone.services, REQUEST)).rejects.toThrow('internal_error');
  await advanceTime();

  expect(await listUserKeys(phone, userId)).toEqual([]);
});

test('a deletion from another phone waits for the queue of this one', async () => {
  const { phone, userId } = await signInWithRecord();
  phone.server.refuse('POST /sync', 500, 'internal_error');
  await phone.services.outbox.enqueue('priorHours', { days: [] });
  reportDeletion(phone);

  await phone.launch();

  expect(phone.getState().session.account.isDeleted).toBe(true);
  expect(await listUserKeys(phone, userId)).not.toEqual([]);
});

test('a deactivation alone wipes nothing', async () => {
  const { phone, userId } = await signInWithRecord();
  phone.server.refuse('POST /auth/refresh', 403, 'account_deactivated');

  await phone.launch();

  expect(await listUserKeys(phone, userId)).not.toEqual([]);
});

test('records that a deactivated user can no longer upload do not block the deletion', async () => {
  const { phone, userId } = await signInWithRecord();
  phone.server.refuse('POST /sync', 403, 'account_deactivated');
  phone.server.handlers['POST /deletion-requests'] = () => ({ userId });
  await phone.services.outbox.enqueue('priorHours', { days: [] });
  await advanceTime();

  await act(() => deleteAccount(phone.services, REQUEST));

  expect(await listUserKeys(phone, userId)).toEqual([]);
});

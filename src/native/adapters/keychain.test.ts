import {
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('reads a secret from its own service', async () => {
  getGenericPassword.mockImplementation(async ({ service }) => ({
    password: `value of ${service}`,
  }));

  await expect(keychain.getSecret('token')).resolves.toBe('value of token');
});

test('a missing secret is undefined', async () => {
  getGenericPassword.mockResolvedValue(false);

  await expect(keychain.getSecret('token')).resolves.toBeUndefined();
});

test('stores a secret that is readable while the phone is locked', async () => {
  setGenericPassword.mockResolvedValue({ service: 'token' });

  await keychain.setSecret('token', 'abc');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    service: 'token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain refuses a secret', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setSecret('token', 'abc')).rejects.toThrow('refused to store "token"');
});

test('removes one secret', async () => {
  await keychain.removeSecret('pin');

  expect(resetGenericPassword.mock.calls).toEqual([[{ service: 'pin' }]]);
});

test('removes every secret', async () => {
  getAllGenericPasswordServices.mockResolvedValue(['token', 'pin']);

  await keychain.removeAllSecrets();

  expect(resetGenericPassword.mock.calls).toEqual([[{ service: 'token' }], [{ service: 'pin' }]]);
});

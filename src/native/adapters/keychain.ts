import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../types/device';

export const keychain: Keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: name });
    return credentials ? credentials.password : undefined;
  },
  async setSecret(name, value) {
    // Recording continues while the phone is locked, so the item must be readable then.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword(name, value, { service: name, accessible }))) {
      throw new Error(`The keychain refused to store "${name}"`);
    }
  },
  async removeSecret(name) {
    await resetGenericPassword({ service: name });
  },
  async removeAllSecrets() {
    const names = await getAllGenericPasswordServices();
    await Promise.all(names.map(name => resetGenericPassword({ service: name })));
  },
};

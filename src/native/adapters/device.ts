import { getUniqueId, getVersion } from 'react-native-device-info';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { DeviceInformation } from '../types/device';

export const device: DeviceInformation = {
  getDeviceId: getUniqueId,
  getAppVersion: getVersion,
  getLanguageCode: () => getLocales()[0].languageCode,
  getTimezone: getTimeZone,
};

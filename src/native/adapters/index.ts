import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppConfig } from '../../config';
import type { NativeServices } from '../NativeServices';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { keepDisplayOn } from './display';
import { playHaptic } from './haptics';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { sharing } from './sharing';
import { createLocationServices } from './location';
import { createMediaServices } from './media';
import { createSocketServices } from './socket';
import { createPdfServices } from './pdf';
import { createMapServices } from './map';

export function createNativeServices(config: AppConfig): NativeServices {
  return {
    storage: AsyncStorage,
    keychain,
    httpAdapter: 'xhr',
    connectivity: createConnectivity(config.apiUrl),
    lifecycle,
    device,
    permissions,
    sharing,
    links,
    playHaptic,
    keepDisplayOn,
    DateTimePicker,
    notifications: createNotifications(),
    ...createLocationServices(),
    ...createMediaServices(),
    ...createSocketServices(),
    ...createPdfServices(),
    ...createMapServices(config),
  };
}

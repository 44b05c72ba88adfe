import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { Unsubscribe } from '../types/device';

export function keepDisplayOn(): Unsubscribe {
  activateKeepAwake();
  return deactivateKeepAwake;
}

import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { DutyStatus } from '../api/generated/endpoints';

export const dutyIcons: Record<DutyStatus, IoniconsIconName> = {
  OFF: 'moon-outline',
  SB: 'bed-outline',
  D: 'navigate-outline',
  ON: 'briefcase-outline',
};

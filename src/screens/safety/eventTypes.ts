import type { SafetyEventType } from '../../api/generated/endpoints';
import type { IconName } from '../../components/Icon';

export const EVENT_TYPE_ICONS: Record<SafetyEventType, IconName> = {
  speeding: 'speedometer-outline',
  harshBrake: 'disc-outline',
  harshAccel: 'flash-outline',
  harshTurn: 'return-up-forward-outline',
  phoneUse: 'phone-portrait-outline',
  rollingStop: 'hand-left-outline',
  collision: 'warning-outline',
};

export const EVENT_TYPES = Object.keys(EVENT_TYPE_ICONS) as SafetyEventType[];

export const SEVERITY_NAMES = ['low', 'medium', 'high'] as const;

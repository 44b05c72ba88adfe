import { trigger } from 'react-native-haptic-feedback';
import type { HapticPattern } from '../types/device';

const FEEDBACK_TYPES = {
  selection: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function playHaptic(pattern: HapticPattern): void {
  trigger(FEEDBACK_TYPES[pattern], { enableVibrateFallback: true });
}

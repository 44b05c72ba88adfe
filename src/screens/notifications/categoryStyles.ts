import type { NotificationCategory } from '../../api/generated/endpoints';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/tokens';

export const CATEGORY_STYLES: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  sos: { icon: 'alert-circle-outline', tone: 'danger' },
  message: { icon: 'chatbubbles-outline', tone: 'info' },
  work: { icon: 'checkbox-outline', tone: 'success' },
  safety: { icon: 'shield-checkmark-outline', tone: 'violet' },
  reward: { icon: 'trophy-outline', tone: 'warning' },
  fleet: { icon: 'truck-outline', tone: 'cyan' },
};

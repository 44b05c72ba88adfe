import type { RouteStatus } from '../../api/generated/endpoints';
import type { RestKind } from '../../domain/routes/timeline';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../Icon';

type Appearance = { icon: IconName; tone: Tone };

export const REST_APPEARANCES: Record<RestKind, Appearance> = {
  break: { icon: 'cafe', tone: 'warning' },
  rest: { icon: 'bed', tone: 'violet' },
  restart: { icon: 'refresh', tone: 'danger' },
};

export const STATUS_APPEARANCES: Record<RouteStatus, Appearance> = {
  assigned: { icon: 'calendar-outline', tone: 'neutral' },
  active: { icon: 'navigate', tone: 'info' },
  done: { icon: 'checkmark', tone: 'success' },
};

import type { ReactNode } from 'react';
import { CountBadge } from '../../../components/CountBadge';
import { useUnreadCounts } from '../../../hooks/useUnreadCounts';

export function UnreadMessagesBadge(): ReactNode {
  return <CountBadge count={useUnreadCounts().messageCount} />;
}

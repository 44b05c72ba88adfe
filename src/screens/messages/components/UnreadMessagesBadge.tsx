import type { ReactNode } from 'react';

export function UnreadMessagesBadge(): ReactNode {
  return null; // UNIMPLEMENTED
}

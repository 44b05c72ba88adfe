import type { ReactNode } from 'react';

export function ConversationsScreen(): ReactNode {
  return null; // UNIMPLEMENTED
}

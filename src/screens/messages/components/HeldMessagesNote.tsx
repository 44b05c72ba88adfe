import type { ReactNode } from 'react';

export function HeldMessagesNote(): ReactNode {
  return null; // UNIMPLEMENTED
}

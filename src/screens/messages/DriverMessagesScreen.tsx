import type { ReactNode } from 'react';

export function DriverMessagesScreen(): ReactNode {
  return null; // UNIMPLEMENTED
}

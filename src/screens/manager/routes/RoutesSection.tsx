import type { ReactNode } from 'react';

export function RoutesSection(): ReactNode {
  return null; // UNIMPLEMENTED
}

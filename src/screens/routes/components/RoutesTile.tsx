import type { ReactNode } from 'react';

export function RoutesTile(): ReactNode {
  return null; // UNIMPLEMENTED
}

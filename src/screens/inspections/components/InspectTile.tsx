import type { ReactNode } from 'react';

export function InspectTile(): ReactNode {
  return null; // UNIMPLEMENTED
}

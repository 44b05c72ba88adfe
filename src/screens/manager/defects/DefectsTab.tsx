import type { ReactNode } from 'react';

export function DefectsTab(): ReactNode {
  return null; // UNIMPLEMENTED
}

import type { ReactNode } from 'react';

export function SafetyTab(): ReactNode {
  return null; // UNIMPLEMENTED
}

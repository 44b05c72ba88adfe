import type { ReactNode } from 'react';

export function PriorHoursCard(): ReactNode {
  return null; // UNIMPLEMENTED
}

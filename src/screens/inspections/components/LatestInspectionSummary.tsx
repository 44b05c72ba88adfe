import type { ReactNode } from 'react';

export function LatestInspectionSummary(): ReactNode {
  return null; // UNIMPLEMENTED
}

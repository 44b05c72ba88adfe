import type { ReactNode } from 'react';

export function ReportShortcut(): ReactNode {
  return null; // UNIMPLEMENTED
}

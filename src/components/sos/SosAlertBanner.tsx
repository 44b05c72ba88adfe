import type { ReactNode } from 'react';

export function SosAlertBanner(): ReactNode {
  return null; // UNIMPLEMENTED
}

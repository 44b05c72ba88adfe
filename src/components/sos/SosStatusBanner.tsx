import type { ReactNode } from 'react';

export function SosStatusBanner(): ReactNode {
  return null; // UNIMPLEMENTED
}

import type { ReactNode } from 'react';

export function SosTab(): ReactNode {
  return null; // UNIMPLEMENTED
}

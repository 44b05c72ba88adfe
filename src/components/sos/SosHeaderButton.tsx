import type { ReactNode } from 'react';

export function SosHeaderButton(): ReactNode {
  return null; // UNIMPLEMENTED
}

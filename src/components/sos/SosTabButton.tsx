import type { ReactNode } from 'react';

export function SosTabButton(): ReactNode {
  return null; // UNIMPLEMENTED
}

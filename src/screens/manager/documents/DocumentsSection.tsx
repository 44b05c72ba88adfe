import type { ReactNode } from 'react';

export function DocumentsSection(): ReactNode {
  return null; // UNIMPLEMENTED
}

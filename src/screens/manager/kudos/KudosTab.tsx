import type { ReactNode } from 'react';

export function KudosTab(): ReactNode {
  return null; // UNIMPLEMENTED
}

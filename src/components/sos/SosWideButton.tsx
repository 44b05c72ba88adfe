import type { ReactNode } from 'react';

export function SosWideButton(): ReactNode {
  return null; // UNIMPLEMENTED
}

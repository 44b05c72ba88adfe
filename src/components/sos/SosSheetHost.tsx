import type { ReactNode } from 'react';

export function SosSheetHost(): ReactNode {
  return null; // UNIMPLEMENTED
}

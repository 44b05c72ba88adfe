import type { ReactNode } from 'react';

export function RecapPrompt(): ReactNode {
  return null; // UNIMPLEMENTED
}

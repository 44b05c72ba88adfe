import type { ReactNode } from 'react';

export function RewardsTile(): ReactNode {
  return null; // UNIMPLEMENTED
}

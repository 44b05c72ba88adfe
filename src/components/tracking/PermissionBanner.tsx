import type { ReactNode } from 'react';

export function PermissionBanner(): ReactNode {
  return null; // UNIMPLEMENTED
}

import type { ReactNode } from 'react';

export function PinSettingsRow(): ReactNode {
  return null; // UNIMPLEMENTED
}

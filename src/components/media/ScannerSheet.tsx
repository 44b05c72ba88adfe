import type { ReactNode } from 'react';

type Props = { title: string; onScanned(code: string): void; onClose(): void };

/** Reads one barcode while it is mounted. */
export function ScannerSheet(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}

import type { ReactNode } from 'react';

type Props = { driverId: string };

export function DriverRoutesSection(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}

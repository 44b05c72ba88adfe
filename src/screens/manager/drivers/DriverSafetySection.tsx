import type { ReactNode } from 'react';

type Props = { driverId: string };

export function DriverSafetySection(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}

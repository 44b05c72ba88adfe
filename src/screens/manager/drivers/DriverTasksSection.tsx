import type { ReactNode } from 'react';

type Props = { driverId: string };

export function DriverTasksSection(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}

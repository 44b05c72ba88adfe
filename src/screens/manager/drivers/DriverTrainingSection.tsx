import type { ReactNode } from 'react';

type Props = { driverId: string };

export function DriverTrainingSection(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}

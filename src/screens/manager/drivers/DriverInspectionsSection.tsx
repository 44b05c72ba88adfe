import type { ReactNode } from 'react';

type Props = { driverId: string };

export function DriverInspectionsSection(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}

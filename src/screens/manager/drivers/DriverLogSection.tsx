import type { ReactNode } from 'react';

type Props = { driverId: string };

/** A driver's log for any retained day, with its edits and violations. */
export function DriverLogSection(_props: Props): ReactNode {
  return null; // UNIMPLEMENTED
}

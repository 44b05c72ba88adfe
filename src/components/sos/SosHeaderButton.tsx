import type { ReactNode } from 'react';
import { MINIMUM_TARGET_SIZE } from '../../theme/tokens';
import { SosDisc } from './SosDisc';
import { SosHoldTarget } from './SosHoldTarget';

/** The SOS button of a pushed screen, which covers the tab bar. */
export function SosHeaderButton(): ReactNode {
  return (
    <SosHoldTarget>
      {isHeld => <SosDisc size={MINIMUM_TARGET_SIZE} ringSize={72} isHeld={isHeld} />}
    </SosHoldTarget>
  );
}

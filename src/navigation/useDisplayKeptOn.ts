import { useEffect } from 'react';
import { useRuntime } from '../hooks/useServices';
import type { RootState } from '../store';
import { useAppSelector } from '../store/hooks';
import { selectDutyStatus } from '../store/logbookSelectors';
import { selectIsOfficerLocked } from '../store/officerLockSelectors';

function selectIsDisplayNeeded(state: RootState): boolean {
  const isDriving =
    state.session.account?.user.role === 'driver' && selectDutyStatus(state) === 'D';
  return isDriving || selectIsOfficerLocked(state);
}

/** Keeps the display on while nobody can unlock the phone: at the wheel, and in an officer's hands. */
export function useDisplayKeptOn(): void {
  const { keepDisplayOn } = useRuntime().native;
  const isNeeded = useAppSelector(selectIsDisplayNeeded);
  useEffect(() => (isNeeded ? keepDisplayOn() : undefined), [isNeeded, keepDisplayOn]);
}

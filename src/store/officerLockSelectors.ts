import { selectLocalValue, type LocalValueKey } from '../services/LocalValues';
import type { RootState } from '.';

export const OFFICER_LOCK: LocalValueKey<boolean> = { name: 'officerLock' };

/** While this is true, the app shows only the inspection report, and no notification. */
export function selectIsOfficerLocked(state: RootState): boolean {
  return selectLocalValue(state, OFFICER_LOCK) === true;
}

import { createSelector } from '@reduxjs/toolkit';
import type { SosProgress } from '../domain/sos';
import { selectLocalValue, type LocalValueKey } from '../services/LocalValues';
import type { RootState } from '.';
import { createRecordsSelector } from './recordSelectors';

export const DISMISSED_SOS_ID: LocalValueKey<string> = { name: 'dismissedSosId' };

/** The latest SOS raised on this phone, until the driver dismisses it. */
export const selectActiveSos = createSelector(
  [
    createRecordsSelector('sosFlag'),
    createRecordsSelector('sosCancellation'),
    (state: RootState) => selectLocalValue(state, DISMISSED_SOS_ID),
  ],
  (flags, cancellations, dismissedId): SosProgress | undefined => {
    const flag = flags.at(-1);
    if (!flag || flag.item.id === dismissedId) {
      return undefined;
    }
    return {
      flag,
      cancellation: cancellations.find(({ item }) => item.payload.sosId === flag.item.id),
    };
  },
);

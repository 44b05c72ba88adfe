import { createSelector } from '@reduxjs/toolkit';
import type { ItemKind, ItemOfKind } from '../domain/records';
import type { SafetyResponses } from '../domain/safety/responses';
import type { RootState } from '.';
import { createRecordsSelector } from './recordSelectors';

/** A rejected response is left out, so that its event or task is open again. */
function createResponseSelector<Kind extends ItemKind>(
  kind: Kind,
): (state: RootState) => ItemOfKind<Kind>[] {
  return createSelector([createRecordsSelector(kind)], records =>
    records.filter(record => record.state !== 'rejected').map(record => record.item),
  );
}

export const selectSafetyResponses = createSelector(
  [
    createResponseSelector('safetyAcknowledgement'),
    createResponseSelector('safetyComment'),
    createResponseSelector('coachingCompletion'),
    createResponseSelector('trainingView'),
  ],
  (acknowledgements, comments, completions, trainingViews): SafetyResponses => ({
    acknowledgements,
    comments,
    completions,
    trainingViews,
  }),
);

import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { compareItems, type ItemKind, type ItemOfKind, type LocalRecord } from '../domain/records';
import type { RootState } from '.';

type Selector<Value> = (state: RootState) => Value;

// A selector keeps its previous array while the elements are the same, so dependents do not rerun.
const KEEP_EQUAL_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

const selectRecordsById = (state: RootState): Record<string, LocalRecord> => state.records.byId;

function createFilteredSelector(
  matches: (record: LocalRecord) => boolean,
): Selector<LocalRecord[]> {
  const selectMatches = createSelector(
    [selectRecordsById],
    recordsById => Object.values(recordsById).filter(matches),
    KEEP_EQUAL_RESULT,
  );
  return createSelector([selectMatches], records =>
    [...records].sort((a, b) => compareItems(a.item, b.item)),
  );
}

export const selectQueuedRecords = createFilteredSelector(record => record.state === 'queued');
export const selectRejectedRecords = createFilteredSelector(record => record.state === 'rejected');

/** Creates a selector of one kind's records with their sync state, oldest first. Call it once, at module level. */
export function createRecordsSelector<Kind extends ItemKind>(
  kind: Kind,
): Selector<LocalRecord<ItemOfKind<Kind>>[]> {
  const selectRecords = createFilteredSelector(record => record.item.kind === kind);
  return selectRecords as Selector<LocalRecord<ItemOfKind<Kind>>[]>;
}

/** Like `createRecordsSelector`, for the items alone. A rejected item is included until it is discarded. */
export function createItemsSelector<Kind extends ItemKind>(
  kind: Kind,
): Selector<ItemOfKind<Kind>[]> {
  return createSelector(
    [createRecordsSelector(kind)],
    records => records.map(record => record.item),
    KEEP_EQUAL_RESULT,
  );
}

import { lruMemoize } from '@reduxjs/toolkit';
import { summarizeHours, type HoursSummary } from '../domain/logbook/hoursSummary';
import { useAppSelector } from '../store/hooks';
import { selectLogbook } from '../store/logbookSelectors';
import { useNow } from './useNow';

// Components that render in the same second share one calculation.
const summarizeHoursOnce = lruMemoize(summarizeHours);

/** Returns the driver's live clocks. Call it in the smallest component that shows them. */
export function useHours(): HoursSummary {
  return summarizeHoursOnce(useAppSelector(selectLogbook), useNow());
}

import { useGetSafetySummaryQuery, type SafetySummary } from '../../api/generated/endpoints';
import type { QueryResult } from '../../components/QueryView';
import { applySafetyResponses } from '../../domain/safety/responses';
import { useAccount } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectSafetyResponses } from '../../store/safetySelectors';

/** The driver's safety summary, with the responses that they made on this phone. */
export function useOwnSafety(): QueryResult<SafetySummary> {
  const query = useGetSafetySummaryQuery(useAccount().user.id);
  const responses = useAppSelector(selectSafetyResponses);
  return {
    ...query,
    currentData: query.currentData && applySafetyResponses(query.currentData, responses),
  };
}

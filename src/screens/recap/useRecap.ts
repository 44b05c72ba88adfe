import { useCallback, useEffect, useState } from 'react';
import { api, useGetRecapQuery, type Recap } from '../../api/generated/endpoints';
import type { LogDate } from '../../domain/logDay';
import { useUserServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';

type RecapState = {
  /** Today's results from the server, loaded after the outbox was sent. */
  recap?: Recap;
  error?: unknown;
  reload(): Promise<void>;
};

/** Sends the outbox and then loads the recap, again whenever the connection returns. */
export function useRecap(today: LogDate): RecapState {
  const { outbox, store } = useUserServices();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const [hasLoaded, setHasLoaded] = useState(false);
  const query = useGetRecapQuery(undefined, { skip: !hasLoaded, refetchOnMountOrArgChange: false });
  const [error, setError] = useState<unknown>();
  const reload = useCallback(async () => {
    setError(undefined);
    await outbox.flush();
    const result = await store.dispatch(
      api.endpoints.getRecap.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    // Until a request succeeds, the cached recap predates the records that were just sent.
    setHasLoaded(wasLoaded => wasLoaded || result.isSuccess);
    setError(result.error);
  }, [outbox, store]);
  useEffect(() => {
    reload();
  }, [reload, isOnline, today]);
  return {
    recap: query.currentData?.date === today ? query.currentData : undefined,
    error,
    reload,
  };
}

import { useCallback, useEffect, useState } from 'react';
import { useGetRecapQuery, type Recap } from '../../api/generated/endpoints';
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
  const { outbox } = useUserServices();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const [isFlushed, setIsFlushed] = useState(false);
  const query = useGetRecapQuery(undefined, { skip: !isFlushed });
  const reload = useCallback(async () => {
    setIsFlushed(false);
    await outbox.flush();
    setIsFlushed(true);
  }, [outbox]);
  useEffect(() => {
    reload();
  }, [reload, isOnline, today]);
  // A cached recap predates the records that were just sent, so it is not shown in their place.
  const isLoaded = query.isSuccess && !query.isFetching && query.currentData?.date === today;
  return {
    recap: isLoaded ? query.currentData : undefined,
    error: query.isFetching ? undefined : query.error,
    reload,
  };
}

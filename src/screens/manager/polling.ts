import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

const POLLING_INTERVAL_MS = 15_000;

/** Returns query options that poll while the screen is visible. A status change publishes no socket event. */
export function usePollingOptions(): { pollingInterval: number; skipPollingIfUnfocused: boolean } {
  return {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
}

/** Calls `refetch` when the user returns to a screen that stayed mounted. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const wasFocusedRef = useRef(isFocused);
  useEffect(() => {
    if (isFocused && !wasFocusedRef.current) {
      refetch();
    }
    wasFocusedRef.current = isFocused;
  }, [isFocused, refetch]);
}

import { useEffect, useReducer } from 'react';
import type { UnixSeconds } from '../domain/time';
import { useRuntime } from './useServices';

/** Returns the corrected time, and renders the caller again at each interval and on resume. */
export function useNow(intervalSeconds: number = 5): UnixSeconds {
  const { clock, native } = useRuntime();
  const [, renderAgain] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(renderAgain, intervalSeconds * 1000);
    const unsubscribe = native.lifecycle.subscribe(() => renderAgain());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalSeconds, native]);
  return clock.getNow();
}

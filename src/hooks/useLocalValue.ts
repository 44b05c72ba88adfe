import { selectLocalValue, type LocalValueKey } from '../services/LocalValues';
import { useAppSelector } from '../store/hooks';

/** Reads one of the user's stored values. Write it with `useUserServices().localValues`. */
export function useLocalValue<Value>(key: LocalValueKey<Value>): Value | undefined {
  return useAppSelector(state => selectLocalValue(state, key));
}

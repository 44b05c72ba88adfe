import type { Unsubscribe } from '../native/types/device';
import type { AppStore, RootState } from '.';

/** Calls `listener` with the selected value now, and whenever it changes. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value | undefined) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  let isSubscribed = true;
  const unsubscribe = store.subscribe(() => {
    // Redux still calls a subscriber that was removed during the current dispatch.
    if (!isSubscribed) {
      return;
    }
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) {
      listener(currentValue, previousValue);
    }
  });
  listener(currentValue, undefined);
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

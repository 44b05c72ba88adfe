import { addTagTypes, api } from '../api/generated/endpoints';
import { useUserServices } from './useServices';

/** Returns a pull-to-refresh handler that syncs, then reloads every query on screen. */
export function useRefreshAll(): () => Promise<void> {
  const { outbox, store } = useUserServices();
  return async () => {
    if (await outbox.flush()) {
      store.dispatch(api.util.invalidateTags([...addTagTypes]));
    }
  };
}

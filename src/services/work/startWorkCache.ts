import { api } from '../../api/generated/endpoints';
import { selectAccount } from '../../store/sessionSlice';
import type { BackgroundService } from '../types';

/** Keeps a driver's tasks and the fleet's defects loaded, so that both work with no signal. */
export const startWorkCache: BackgroundService = ({ store }) => {
  if (selectAccount(store.getState())?.user.role !== 'driver') {
    return () => undefined;
  }
  const options = { forceRefetch: true };
  const subscriptions = [
    store.dispatch(api.endpoints.getFleetCondition.initiate(undefined, options)),
    store.dispatch(api.endpoints.listOwnTasks.initiate(undefined, options)),
  ];
  return () => subscriptions.forEach(subscription => subscription.unsubscribe());
};

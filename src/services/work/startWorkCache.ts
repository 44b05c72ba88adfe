import { api } from '../../api/generated/endpoints';
import { selectAccount } from '../../store/sessionSlice';
import { runInBackground } from '../runInBackground';
import type { BackgroundService } from '../types';
import { removeObsoleteTaskDrafts } from './taskDrafts';

/** Keeps a driver's tasks and the fleet's defects loaded, so that both work with no signal. */
export const startWorkCache: BackgroundService = services => {
  const { store } = services;
  if (selectAccount(store.getState())?.user.role !== 'driver') {
    return () => undefined;
  }
  const options = { forceRefetch: true };
  const conditionQuery = store.dispatch(
    api.endpoints.getFleetCondition.initiate(undefined, options),
  );
  const tasksQuery = store.dispatch(api.endpoints.listOwnTasks.initiate(undefined, options));
  runInBackground(
    'remove obsolete task drafts',
    tasksQuery.then(({ isSuccess, data }) =>
      isSuccess ? removeObsoleteTaskDrafts(services, data) : undefined,
    ),
  );
  return () => {
    conditionQuery.unsubscribe();
    tasksQuery.unsubscribe();
  };
};

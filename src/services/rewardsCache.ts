import { api } from '../api/generated/endpoints';
import { rewardsApi } from '../api/rewards';
import type { BackgroundService } from './types';

/** Keeps a driver's scorecard and kudos loaded, so that Rewards opens with no signal. */
export const startRewardsCache: BackgroundService = ({ store }) => {
  const options = { forceRefetch: true };
  const subscriptions = [
    store.dispatch(api.endpoints.getRewards.initiate(undefined, options)),
    store.dispatch(rewardsApi.endpoints.listKudosPages.initiate(undefined, options)),
  ];
  return () => subscriptions.forEach(subscription => subscription.unsubscribe());
};

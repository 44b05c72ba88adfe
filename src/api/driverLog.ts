import { api } from './generated/endpoints';

// The cache is written to the phone's storage, and a manager can page through months of logs.
const CACHE_LIFETIME_SECONDS = 60;

export const { useGetDriverLogQuery } = api.enhanceEndpoints({
  endpoints: { getDriverLog: { keepUnusedDataFor: CACHE_LIFETIME_SECONDS } },
});

import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';
import { REHYDRATE } from 'redux-persist';
import { toApiError, type ApiError } from './apiError';

export type ThunkExtra = { http: AxiosInstance };

type RequestOptions = { url: string; method?: string; body?: unknown; params?: unknown };

export const API_CACHE_KEY = 'apiCache.v1';

// Screens open from the cache with no signal, so an entry outlives a week away from its screen.
const CACHE_LIFETIME_SECONDS = 8 * 24 * 60 * 60;

const sendRequest: BaseQueryFn<RequestOptions, unknown, ApiError> = async (
  { url, method, body, params },
  { extra, signal },
) => {
  try {
    const response = await (extra as ThunkExtra).http({ url, method, data: body, params, signal });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** The root of the endpoints in generated/endpoints.ts. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo(action): undefined {
    if (action.type === REHYDRATE && action.key === API_CACHE_KEY && action.payload) {
      // The return type is circular in RTK Query, which builds it from this object.
      return { ...action.payload, mutations: {} } as never;
    }
    return undefined;
  },
  endpoints: () => ({}),
});

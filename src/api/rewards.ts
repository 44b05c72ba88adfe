import { api, type KudosPage } from './generated/endpoints';
import { buildPageParams, CURSOR_PAGINATION } from './pagination';

export const rewardsApi = api.injectEndpoints({
  endpoints: build => ({
    listKudosPages: build.infiniteQuery<KudosPage, void, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/kudos', params: buildPageParams(pageParam) }),
      providesTags: ['Rewards'],
    }),
  }),
});

export const { useListKudosPagesInfiniteQuery } = rewardsApi;

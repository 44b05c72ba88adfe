import { api, type ListRoutesApiArg, type RoutePage } from './generated/endpoints';
import { buildPageParams, CURSOR_PAGINATION } from './pagination';

export const { useListRoutePagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listRoutePages: build.infiniteQuery<RoutePage, Omit<ListRoutesApiArg, 'cursor'>, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/routes',
        params: { ...queryArg, ...buildPageParams(pageParam) },
      }),
      providesTags: ['Routes'],
    }),
  }),
});

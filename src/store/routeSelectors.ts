import { createSelector } from '@reduxjs/toolkit';
import { api, type Route } from '../api/generated/endpoints';
import { applyProgress, listOpenRoutes } from '../domain/routes/progress';
import type { RootState } from '.';
import { createItemsSelector } from './recordSelectors';

const selectOwnRoutesQuery = api.endpoints.listOwnRoutes.select();
const selectServerRoutes = (state: RootState): Route[] | undefined =>
  selectOwnRoutesQuery(state).data;

export const selectStopArrivals = createItemsSelector('stopArrival');

/** The driver's routes, including progress that has not been sent yet. */
export const selectRoutes = createSelector(
  [selectServerRoutes, createItemsSelector('routeStart'), selectStopArrivals],
  (routes, starts, arrivals) => (routes ?? []).map(route => applyProgress(route, starts, arrivals)),
);

export const selectOpenRoutes = createSelector([selectRoutes], listOpenRoutes);

export function selectHasActiveRoute(state: RootState): boolean {
  return selectRoutes(state).some(route => route.status === 'active');
}

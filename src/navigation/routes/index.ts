import type { Role } from '../../api/generated/endpoints';
import type { Routes } from '../RouteStack';
import { accountRoutes } from './accountRoutes';

const ROUTES_BY_AREA: Record<Role, Routes>[] = [accountRoutes];

/** Returns the screens that `role` can open above the tabs. */
export function listRoutes(role: Role): Routes {
  return Object.assign({}, ...ROUTES_BY_AREA.map(routes => routes[role]));
}

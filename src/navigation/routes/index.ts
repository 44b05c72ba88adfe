import type { Role } from '../../api/generated/endpoints';
import type { Routes } from '../RouteStack';
import { accountRoutes } from './accountRoutes';
import { logbookRoutes } from './logbookRoutes';
import { mediaRoutes } from './mediaRoutes';
import { communicationRoutes } from './communicationRoutes';
import { workRoutes } from './workRoutes';
import { safetyRoutes } from './safetyRoutes';
import { tripRoutes } from './tripRoutes';
import { consoleRoutes } from './consoleRoutes';

const ROUTES_BY_AREA: Record<Role, Routes>[] = [
  accountRoutes,
  logbookRoutes,
  mediaRoutes,
  communicationRoutes,
  workRoutes,
  safetyRoutes,
  tripRoutes,
  consoleRoutes,
];

/** Returns the screens that `role` can open above the tabs. */
export function listRoutes(role: Role): Routes {
  return Object.assign({}, ...ROUTES_BY_AREA.map(routes => routes[role]));
}

import {
  RouteBuilderScreen,
  type RouteBuilderParams,
} from '../../screens/manager/routes/RouteBuilderScreen';
import { RouteProgressScreen } from '../../screens/manager/routes/RouteProgressScreen';
import { RouteDetailScreen } from '../../screens/routes/RouteDetailScreen';
import { RoutesScreen } from '../../screens/routes/RoutesScreen';

export type TripParams = {
  Routes: undefined;
  RouteDetail: { routeId: string };
  RouteBuilder: RouteBuilderParams;
  RouteProgress: { routeId: string };
};

export const tripRoutes = {
  driver: { Routes: RoutesScreen, RouteDetail: RouteDetailScreen },
  manager: { RouteBuilder: RouteBuilderScreen, RouteProgress: RouteProgressScreen },
};

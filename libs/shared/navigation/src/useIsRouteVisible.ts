import { useNavigationState } from '@react-navigation/native';
import { isSheetRoute, type RouteName, type RouteParams } from './routes';

/** Whether routeName is the topmost route that is not a sheet. */
export function useIsRouteVisible(routeName: RouteName): boolean {
  return useNavigationState<RouteParams, boolean>(
    ({ routes }) =>
      routes.filter(({ name }) => !isSheetRoute(name)).at(-1)?.name ===
      routeName,
  );
}

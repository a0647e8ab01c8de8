import type { StackRoutes } from './routes';

/** The screens that a player opens over a surface without leaving it. */
const COMPANION_SCREENS: readonly string[] = [
  'Presets',
  'SetLists',
  'Notes',
  'ControllerConnections',
  'Remote',
  'Monitor',
] satisfies (keyof StackRoutes)[];

interface StackRoute {
  key: string;
  name: string;
  params?: object;
}

function isCompanionRoute({ name, params = {} }: StackRoute, controllerId: string): boolean {
  // A Monitor without a controller shows all of them.
  const routeControllerId = 'controllerId' in params ? params.controllerId : undefined;
  return COMPANION_SCREENS.includes(name) && (routeControllerId ?? controllerId) === controllerId;
}

/** True while the route with `routeKey` is covered by nothing but the controller's own screens. */
export function isControllerOnScreen(
  routes: readonly StackRoute[],
  routeKey: string,
  controllerId: string
): boolean {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  if (routeIndex === -1) return false;
  return routes.slice(routeIndex + 1).every((route) => isCompanionRoute(route, controllerId));
}

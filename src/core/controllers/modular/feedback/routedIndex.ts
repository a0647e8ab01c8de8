import { getEventRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import { type AddressIndex, createAddressIndex } from './addressIndex';

/** One address index for each destination, so that CC 7 of two synthesizers stays apart. */
export interface RoutedIndex extends Pick<AddressIndex, 'bind'> {
  /** A route from which no event receives has no entry. */
  indexesByRoute: ReadonlyMap<RouteId, AddressIndex>;
}

export function createRoutedIndex(baseChannel: number): RoutedIndex {
  const indexes = new Map<RouteId, AddressIndex>();
  return {
    indexesByRoute: indexes,
    bind(owner, event, receive) {
      const routeId = getEventRouteId(event);
      const index = indexes.get(routeId) ?? createAddressIndex(baseChannel);
      indexes.set(routeId, index);
      index.bind(owner, event, receive);
    },
  };
}

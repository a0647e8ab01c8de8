import type { Controller } from './documentSchema';

/** Orders are spaced, so that moving a controller changes one record. 0 means unordered. */
const ORDER_GAP = 1024;

type Ordered = Pick<Controller, 'id' | 'order'>;

/** Leaves room below the largest safe integer for any number of later additions and moves. */
const MAX_REQUESTED_ORDER = 2 ** 40;

function getLastOrder(controllers: readonly Ordered[]): number {
  return controllers.reduce((lastOrder, { order }) => Math.max(lastOrder, order), 0);
}

/** The order of a controller that is added: `requestedOrder` if it is usable, or else the last. */
export function chooseOrder(controllers: readonly Ordered[], requestedOrder: number): number {
  const isUsable =
    requestedOrder > 0 &&
    requestedOrder <= MAX_REQUESTED_ORDER &&
    controllers.every(({ order }) => order !== requestedOrder);
  return isUsable ? requestedOrder : getLastOrder(controllers) + ORDER_GAP;
}

/**
 * The writes that move controller `id` to `targetIndex` in the sorted `controllers`. After any
 * prefix of them the library is in either the old or the new sequence.
 */
export function planMove(
  controllers: readonly Ordered[],
  id: string,
  targetIndex: number
): Ordered[] {
  const others = controllers.filter((controller) => controller.id !== id);
  const lowerOrder = others[targetIndex - 1]?.order ?? 0;
  const upperOrder = others[targetIndex]?.order ?? lowerOrder + 2 * ORDER_GAP;
  if (upperOrder - lowerOrder >= 2)
    return [{ id, order: Math.floor((lowerOrder + upperOrder) / 2) }];
  // No gap is left. Raising the orders from last to first keeps the sequence at every step.
  const lastOrder = getLastOrder(controllers);
  const respaced = controllers.map((controller, index) => ({
    id: controller.id,
    order: lastOrder + (index + 1) * ORDER_GAP,
  }));
  return [...[...respaced].reverse(), ...planMove(respaced, id, targetIndex)];
}

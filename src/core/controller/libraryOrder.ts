import type { Controller } from './documentSchema';

/** Orders are spaced, so that moving a controller changes one record. 0 means unordered. */
export const ORDER_GAP = 1024;

type Ordered = Pick<Controller, 'id' | 'order'>;

export function getLastOrder(controllers: readonly Ordered[]): number {
  return controllers.reduce((lastOrder, { order }) => Math.max(lastOrder, order), 0);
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

import { getEventProtocol } from '@/core/document/destinations/destinations';
import { listModuleEvents } from '@/core/document/events/listEvents';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import { getEventRouteId, type RouteId } from '@/core/runtime/routes/routeIds';

/** A 5-pin cable carries 3.125. The rest is for `MAX_CREDIT_BYTES`, and for a finger. */
const MIDI_BYTES_PER_MS = 2.7;
/** More than one display frame needs. */
const MAX_CREDIT_BYTES = 64;
/** An OSC message has about ten times the bytes of a MIDI message, and gets the same count. */
const OSC_BYTES_PER_MIDI_BYTE = 10;

export interface BudgetRoute {
  routeId: RouteId;
  isOsc: boolean;
}

/** The distinct routes on which `modules` send. */
export function listBudgetRoutes(modules: readonly ControlModule[]): BudgetRoute[] {
  const routes = new Map<RouteId, BudgetRoute>();
  for (const event of modules.flatMap(listModuleEvents)) {
    const protocol = getEventProtocol(event);
    const routeId = getEventRouteId(event);
    if (protocol && event.sends) routes.set(routeId, { routeId, isOsc: protocol === 'osc' });
  }
  return [...routes.values()];
}

/**
 * Returns a function that tells whether a route can take another automatic message at `timeMs`.
 * Everything that the route sends is charged, so modulators yield to fingers, recalls and the clock.
 */
export function createCableBudget({
  getOutput,
}: ModelContext): (route: BudgetRoute, timeMs: number) => boolean {
  const accounts = new Map<RouteId, { credit: number; sentByteCount: number; timeMs: number }>();

  return ({ routeId, isOsc }, timeMs) => {
    const sentByteCount = getOutput(routeId).getSentByteCount();
    const account = accounts.get(routeId) ?? { credit: MAX_CREDIT_BYTES, sentByteCount, timeMs };
    const cost = (sentByteCount - account.sentByteCount) / (isOsc ? OSC_BYTES_PER_MIDI_BYTE : 1);
    const income = (timeMs - account.timeMs) * MIDI_BYTES_PER_MS;
    account.credit = Math.min(MAX_CREDIT_BYTES, account.credit + income - cost);
    account.sentByteCount = sentByteCount;
    account.timeMs = timeMs;
    accounts.set(routeId, account);
    return account.credit > 0;
  };
}

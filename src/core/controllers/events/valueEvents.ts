/** What sending a value needs to know about an event list. A drag or an LFO resolves it once. */

import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import { type EventAddress, getEventAddress } from '@/core/eventTypes/eventAddress';
import { carriesValue } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { createValueScale, type EventScope, type ValueScale } from '@/core/eventTypes/eventValues';
import { getEventRouteId, type RouteId } from '@/core/runtime/routes/routeIds';

/** A sending event that follows a value, not a press or a release. */
export interface ValueEvent {
  event: ControlEvent;
  /** Includes the delays of the value events before it. */
  delayMs: number;
  routeId: RouteId;
  scale: ValueScale;
  /**
   * The address, so of two controls on one parameter the newest value wins. Undefined for a note
   * or a command, which is not throttled.
   */
  throttleKey: EventAddress | undefined;
}

export function resolveValueEvents(
  events: readonly ControlEvent[],
  scope: EventScope
): ValueEvent[] {
  let delayMs = 0;
  return events
    .filter((event) => event.sends && !isTouchTrigger(event.trigger))
    .map((event) => {
      delayMs += event.delayMs ?? 0;
      const isThrottled = event.type !== 'note' && carriesValue(event);
      return {
        event,
        delayMs,
        routeId: getEventRouteId(event),
        scale: createValueScale(event, scope),
        throttleKey: isThrottled ? getEventAddress(event, scope.baseChannel) : undefined,
      };
    });
}

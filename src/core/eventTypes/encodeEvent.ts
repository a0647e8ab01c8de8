import { encodeCcTicks } from './definitions/cc';
import { getEventDefinition } from './eventDefinitions';
import type { ControlEvent } from './eventSchema';
import { createValueScale, type EventScope, getScaleValue, type ValueScale } from './eventValues';

export { MMC_COMMAND_BYTES } from './definitions/mmc';

/**
 * The messages of a valid `event`, to be sent as one unit. `positions` are in 0..1; only OSC reads
 * more than the first. A note with velocity 0 becomes a Note Off.
 */
export function encodeEvent(
  event: ControlEvent,
  scope: EventScope,
  positions: readonly number[],
  scale: ValueScale = createValueScale(event, scope)
): Uint8Array[] {
  const values: [number, ...number[]] = [getScaleValue(scale, positions[0] ?? 0)];
  for (let index = 1; index < positions.length; index++) {
    values.push(getScaleValue(scale, positions[index] ?? 0));
  }
  return getEventDefinition(event.type).encode(
    event,
    values,
    scope.baseChannel,
    scope.getModuleValue
  );
}

/**
 * What undoes `event` when a button, pad or key turns off. A note ends; a `change` event that sets
 * a parameter returns to the start of its range.
 */
export function encodeEventOff(event: ControlEvent, scope: EventScope): Uint8Array[] {
  const { role, carriesValue, encode } = getEventDefinition(event.type);
  if (role === 'note') return encode(event, [0], scope.baseChannel);
  if (event.trigger !== 'change' || role !== 'parameter' || !carriesValue(event)) return [];
  const directEvent =
    event.valueMode === 'direct' ? event : { ...event, valueMode: 'direct' as const };
  return encodeEvent(directEvent, scope, [0]);
}

/** Encodes `tickCount` of a relative event. Clockwise is positive. */
export function encodeEventTicks(
  event: ControlEvent,
  scope: EventScope,
  tickCount: number
): Uint8Array[] {
  if (event.type === 'cc' && event.relativeMode !== 'minMax') {
    return encodeCcTicks(event, tickCount, scope.baseChannel);
  }
  const tickMessages = encodeEvent(event, scope, [tickCount > 0 ? 1 : 0]);
  return Array.from({ length: Math.abs(tickCount) }, () => tickMessages).flat();
}

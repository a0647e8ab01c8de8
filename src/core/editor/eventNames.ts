import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { hasChannel } from '@/core/eventTypes/eventProperties';
import type { ControlEvent, EventTrigger } from '@/core/eventTypes/eventSchema';
import { findMpe } from '@/core/moduleKinds/definitions/keyboard';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { EventOwner } from './previewEvent';

export const TRIGGER_NAMES: Record<EventTrigger, string> = {
  change: 'On change',
  press: 'On press',
  release: 'On release',
  axisX: 'X axis',
  axisY: 'Y axis',
  attackStage: 'Attack',
  decayStage: 'Decay',
  sustainStage: 'Sustain',
  releaseStage: 'Release',
};

/** An MPE keyboard gives each finger a member channel, and ignores the `channel` of its notes. */
export function hasMpeChannel({ type }: ControlEvent, { module }: EventOwner): boolean {
  return type === 'note' && module !== undefined && findMpe(module) !== undefined;
}

/** As in "On change · channel 2 · CC 74". */
export function summarizeEvent(event: ControlEvent, owner: EventOwner, middleC: MiddleC): string {
  const channel = hasMpeChannel(event, owner) ? 'per finger' : (event.channel ?? owner.baseChannel);
  return [
    TRIGGER_NAMES[event.trigger],
    hasChannel(event) && `channel ${channel}`,
    getEventDefinition(event.type).describeAddress(event, middleC),
    !event.sends && 'not sent',
  ]
    .filter(Boolean)
    .join(' · ');
}

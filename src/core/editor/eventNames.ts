import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { hasChannel } from '@/core/eventTypes/eventProperties';
import type { ControlEvent, EventTrigger } from '@/core/eventTypes/eventSchema';
import type { MiddleC } from '@/core/protocols/midi/noteNames';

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

/** As in "On change · channel 2 · CC 74". */
export function summarizeEvent(event: ControlEvent, baseChannel: number, middleC: MiddleC): string {
  return [
    TRIGGER_NAMES[event.trigger],
    hasChannel(event) && `channel ${event.channel ?? baseChannel}`,
    getEventDefinition(event.type).describeAddress(event, middleC),
    !event.sends && 'not sent',
  ]
    .filter(Boolean)
    .join(' · ');
}

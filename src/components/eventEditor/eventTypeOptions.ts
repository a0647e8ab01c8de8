import { type EventType, eventTypeSchema } from '@/core/document/eventSchema';
import { EVENT_TYPE_NAMES } from '@/core/editor/eventNames';
import { getEventTypeFeature } from '@/core/document/plans/requiredFeatures';
import type { ChoiceOption } from '@/components/fields/choiceOption';

const DESCRIPTIONS: Record<EventType, string> = {
  cc: 'A parameter, in 7 or 14 bits',
  note: 'Note On and Note Off',
  programChange: 'A sound, with an optional bank',
  pitchBend: '14 bits, centered at 8192',
  aftertouch: 'Channel or polyphonic pressure',
  mmc: 'Transport: play, stop, record, punch',
  realtime: 'Clock, start, continue, stop',
  rpn: 'A registered parameter',
  nrpn: 'A parameter from your synthesizer’s manual',
  osc: 'An address with arguments, over the network',
  sysex: 'Your own bytes, with a place for the value',
};

export const EVENT_TYPE_OPTIONS: ChoiceOption<EventType>[] = eventTypeSchema.options.map(
  (type) => ({
    value: type,
    label: EVENT_TYPE_NAMES[type],
    description: DESCRIPTIONS[type],
    feature: getEventTypeFeature(type),
  })
);

import { z } from 'zod';

import {
  encodeChannelPressure,
  encodePolyPressure,
  MAX_7_BIT,
} from '@/core/protocols/midi/messages';
import { channelFieldsSchema, createNumberSchema, listNumberProblems } from '../commonFields';
import type { EventTypeDefinition } from '../EventTypeDefinition';
import { getMidiAddress } from '../midiAddress';
import { describeNote } from './note';

export const aftertouchSchema = channelFieldsSchema.extend({
  type: z.literal('aftertouch'),
  /** Polyphonic pressure on note `number` instead of channel pressure. */
  isPolyphonic: z.boolean().optional(),
  number: createNumberSchema('a note'),
});

export type AftertouchEvent = z.infer<typeof aftertouchSchema>;

export const aftertouchDefinition: EventTypeDefinition<AftertouchEvent> = {
  name: 'Aftertouch',
  description: 'Channel or polyphonic pressure',
  protocol: 'midi',
  role: 'parameter',
  requiredFeature: undefined,
  defaults: { number: 0 },
  listProblems: (event) => (event.isPolyphonic ? listNumberProblems(event.number, 'a note') : []),
  carriesValue: () => true,
  canReceive: () => true,
  getValueLimit: () => MAX_7_BIT,
  encode(event, values, baseChannel) {
    const channel = event.channel ?? baseChannel;
    if (event.isPolyphonic) return [encodePolyPressure(channel, event.number, values[0])];
    return [encodeChannelPressure(channel, values[0])];
  },
  getAddress(event, baseChannel) {
    const channel = event.channel ?? baseChannel;
    if (event.isPolyphonic) return getMidiAddress('polyPressure', channel, event.number);
    return getMidiAddress('channelPressure', channel);
  },
  describeAddress: ({ isPolyphonic, number }, middleC) =>
    isPolyphonic ? describeNote(number, middleC) : undefined,
};

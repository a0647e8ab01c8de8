import { z } from 'zod';

import { encodeNoteOff, encodeNoteOn, MAX_7_BIT } from '@/core/protocols/midi/messages';
import { formatNoteName, type MiddleC } from '@/core/protocols/midi/noteNames';
import { channelFieldsSchema, createNumberSchema, listNumberProblems } from '../commonFields';
import type { EventTypeDefinition } from '../EventTypeDefinition';
import { getMidiAddress } from '../midiAddress';

export const noteSchema = channelFieldsSchema.extend({
  type: z.literal('note'),
  number: createNumberSchema('a note'),
});

export type NoteControlEvent = z.infer<typeof noteSchema>;

/** As in "C3 (60)". */
export function describeNote(number: number, middleC: MiddleC): string {
  return `${formatNoteName(number, middleC)} (${number})`;
}

export const noteDefinition: EventTypeDefinition<NoteControlEvent> = {
  name: 'Note',
  description: 'Note On and Note Off',
  protocol: 'midi',
  role: 'note',
  requiredFeature: undefined,
  defaults: { number: 60 },
  listProblems: ({ number }) => listNumberProblems(number, 'a note'),
  carriesValue: () => true,
  canReceive: () => true,
  getValueLimit: () => MAX_7_BIT,
  encode(event, values, baseChannel) {
    const channel = event.channel ?? baseChannel;
    if (values[0] === 0) return [encodeNoteOff(channel, event.number)];
    return [encodeNoteOn(channel, event.number, values[0])];
  },
  getAddress: ({ channel, number }, baseChannel) =>
    getMidiAddress('note', channel ?? baseChannel, number),
  describeAddress: ({ number }, middleC) => describeNote(number, middleC),
};

import { z } from 'zod';

import { dataByteSchema } from '@/core/common/fieldSchemas';
import { CONTROLLERS } from '@/core/protocols/midi/controllerNumbers';
import {
  encodeControlChange,
  encodeProgramChange,
  MAX_7_BIT,
} from '@/core/protocols/midi/messages';
import { channelFieldsSchema } from '../commonFields';
import type { EventTypeDefinition } from '../EventTypeDefinition';
import { getMidiAddress } from '../midiAddress';

/** The value is the program. */
export const programChangeSchema = channelFieldsSchema.extend({
  type: z.literal('programChange'),
  bankMsb: dataByteSchema.optional(),
  bankLsb: dataByteSchema.optional(),
});

export type ProgramChangeEvent = z.infer<typeof programChangeSchema>;

export const programChangeDefinition: EventTypeDefinition<ProgramChangeEvent> = {
  name: 'Program Change',
  description: 'A sound, with an optional bank',
  protocol: 'midi',
  role: 'program',
  requiredFeature: undefined,
  defaults: {},
  listProblems: () => [],
  carriesValue: () => true,
  canReceive: () => true,
  getValueLimit: () => MAX_7_BIT,
  encode(event, values, baseChannel) {
    const channel = event.channel ?? baseChannel;
    const encodeBank = (controller: number, bank: number | undefined): Uint8Array[] =>
      bank === undefined ? [] : [encodeControlChange(channel, controller, bank)];
    return [
      ...encodeBank(CONTROLLERS.bankMsb, event.bankMsb),
      ...encodeBank(CONTROLLERS.bankLsb, event.bankLsb),
      encodeProgramChange(channel, values[0]),
    ];
  },
  getAddress: ({ channel }, baseChannel) => getMidiAddress('programChange', channel ?? baseChannel),
  describeAddress: () => undefined,
};

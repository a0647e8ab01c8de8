import { z } from 'zod';

import { encodePitchBend, MAX_14_BIT } from '@/core/protocols/midi/messages';
import { channelFieldsSchema } from '../commonFields';
import type { EventTypeDefinition } from '../EventTypeDefinition';
import { getMidiAddress } from '../midiAddress';

export const pitchBendSchema = channelFieldsSchema.extend({ type: z.literal('pitchBend') });

export type PitchBendEvent = z.infer<typeof pitchBendSchema>;

export const pitchBendDefinition: EventTypeDefinition<PitchBendEvent> = {
  name: 'Pitch Bend',
  description: '14 bits, centered at 8192',
  protocol: 'midi',
  role: 'parameter',
  requiredFeature: undefined,
  defaults: { min: 0, max: MAX_14_BIT },
  listProblems: () => [],
  carriesValue: () => true,
  canReceive: () => true,
  getValueLimit: () => MAX_14_BIT,
  encode: ({ channel }, values, baseChannel) => [
    encodePitchBend(channel ?? baseChannel, values[0]),
  ],
  getAddress: ({ channel }, baseChannel) => getMidiAddress('pitchBend', channel ?? baseChannel),
  describeAddress: () => undefined,
};

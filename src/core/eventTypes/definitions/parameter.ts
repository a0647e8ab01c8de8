// RPN and NRPN, which differ only in the controllers that select the parameter.

import { z } from 'zod';

import { createIntegerSchema } from '@/core/common/fieldSchemas';
import { CONTROLLERS } from '@/core/protocols/midi/controllerNumbers';
import { encodeControlChange, MAX_14_BIT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import { channelFieldsSchema } from '../commonFields';
import type { EventTypeDefinition, EventValues } from '../EventTypeDefinition';
import { getMidiAddress } from '../midiAddress';

const parameterFieldsSchema = channelFieldsSchema.extend({
  number: createIntegerSchema('a number', 0, MAX_14_BIT),
  /** The value has 14 bits. */
  isHighResolution: z.boolean().optional(),
  sendsNullTerminator: z.boolean().optional(),
});

export const rpnSchema = parameterFieldsSchema.extend({ type: z.literal('rpn') });
export const nrpnSchema = parameterFieldsSchema.extend({ type: z.literal('nrpn') });

export type ParameterEvent = z.infer<typeof rpnSchema | typeof nrpnSchema>;

function encodeParameter(
  event: ParameterEvent,
  values: EventValues,
  baseChannel: number
): Uint8Array[] {
  const { rpnMsb, rpnLsb, nrpnMsb, nrpnLsb, dataEntryMsb, dataEntryLsb } = CONTROLLERS;
  const channel = event.channel ?? baseChannel;
  const value = values[0];
  const isRegistered = event.type === 'rpn';
  const messages = [
    encodeControlChange(channel, isRegistered ? rpnMsb : nrpnMsb, event.number >> 7),
    encodeControlChange(channel, isRegistered ? rpnLsb : nrpnLsb, event.number),
    encodeControlChange(channel, dataEntryMsb, event.isHighResolution ? value >> 7 : value),
  ];
  if (event.isHighResolution) messages.push(encodeControlChange(channel, dataEntryLsb, value));
  if (event.sendsNullTerminator) {
    messages.push(
      encodeControlChange(channel, rpnMsb, MAX_7_BIT),
      encodeControlChange(channel, rpnLsb, MAX_7_BIT)
    );
  }
  return messages;
}

export const rpnDefinition: EventTypeDefinition<ParameterEvent> = {
  name: 'RPN',
  description: 'A registered parameter',
  protocol: 'midi',
  role: 'parameter',
  requiredFeature: 'advancedMidi',
  defaults: { number: 0, isHighResolution: true, min: 0, max: MAX_14_BIT },
  listProblems: () => [],
  carriesValue: () => true,
  canReceive: () => true,
  getValueLimit: ({ isHighResolution }) => (isHighResolution ? MAX_14_BIT : MAX_7_BIT),
  encode: encodeParameter,
  getAddress: ({ type, channel, number }, baseChannel) =>
    getMidiAddress(type, channel ?? baseChannel, number),
  describeAddress: ({ number }) => `no. ${number}`,
};

export const nrpnDefinition: EventTypeDefinition<ParameterEvent> = {
  ...rpnDefinition,
  name: 'NRPN',
  description: 'A parameter from your synthesizer’s manual',
};

import { z } from 'zod';

import { type FieldProblem, listProblemAt } from '@/core/common/fieldProblems';
import { dataByteSchema } from '@/core/common/fieldSchemas';
import { encodeControlChange, MAX_14_BIT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import { channelFieldsSchema, createNumberSchema, listNumberProblems } from '../commonFields';
import type { EventTypeDefinition } from '../EventTypeDefinition';
import { getMidiAddress } from '../midiAddress';

/** The distance from the MSB controller of a 14-bit pair to its standard LSB controller. */
export const LSB_CONTROLLER_OFFSET = 32;
const MAX_TICKS_PER_MESSAGE = 63;
const RELATIVE_SIGN_BIT = 0x40;

export const ccSchema = channelFieldsSchema.extend({
  type: z.literal('cc'),
  number: createNumberSchema('a CC number'),
  /** The value has 14 bits. */
  isHighResolution: z.boolean().optional(),
  /** The controller for the low 7 bits. Absent: `number` + 32. */
  lsbNumber: dataByteSchema.optional(),
  /**
   * How an endless knob encodes its ticks. `minMax` sends `min` for each counterclockwise tick and
   * `max` for each clockwise one. Absent: an absolute value that wraps.
   */
  relativeMode: z.enum(['twosComplement', 'signedBit', 'binaryOffset', 'minMax']).optional(),
});

export type CcEvent = z.infer<typeof ccSchema>;

export function getLsbNumber(event: CcEvent): number {
  return event.lsbNumber ?? event.number + LSB_CONTROLLER_OFFSET;
}

function listHighResolutionProblems(event: CcEvent): FieldProblem[] {
  const lsbNumber = getLsbNumber(event);
  const isLsbInvalid = lsbNumber > MAX_7_BIT || lsbNumber === event.number;
  return [
    ...listProblemAt(['lsbNumber'], isLsbInvalid && 'Choose a second, different CC from 0 to 127.'),
    ...listProblemAt(['relativeMode'], event.relativeMode && 'A 14-bit CC cannot be relative.'),
  ];
}

function encodeTickByte({ relativeMode }: CcEvent, tickCount: number): number {
  if (relativeMode === 'binaryOffset') return RELATIVE_SIGN_BIT + tickCount;
  if (relativeMode === 'signedBit' && tickCount < 0) return RELATIVE_SIGN_BIT | -tickCount;
  return tickCount & MAX_7_BIT;
}

/** Encodes `tickCount` in the value byte, in as many messages as its magnitude needs. */
export function encodeCcTicks(
  event: CcEvent,
  tickCount: number,
  baseChannel: number
): Uint8Array[] {
  const channel = event.channel ?? baseChannel;
  const direction = Math.sign(event.isInverted ? -tickCount : tickCount);
  const messages: Uint8Array[] = [];
  for (let rest = Math.abs(tickCount); rest > 0; rest -= MAX_TICKS_PER_MESSAGE) {
    const ticks = direction * Math.min(rest, MAX_TICKS_PER_MESSAGE);
    messages.push(encodeControlChange(channel, event.number, encodeTickByte(event, ticks)));
  }
  return messages;
}

export const ccDefinition: EventTypeDefinition<CcEvent> = {
  name: 'Control Change',
  description: 'A parameter, in 7 or 14 bits',
  protocol: 'midi',
  role: 'parameter',
  requiredFeature: undefined,
  defaults: { number: 1 },
  listProblems: (event) => [
    ...listNumberProblems(event.number, 'a CC number'),
    ...(event.isHighResolution ? listHighResolutionProblems(event) : []),
  ],
  carriesValue: () => true,
  canReceive: () => true,
  getValueLimit: ({ isHighResolution }) => (isHighResolution ? MAX_14_BIT : MAX_7_BIT),
  encode(event, values, baseChannel) {
    const channel = event.channel ?? baseChannel;
    if (!event.isHighResolution) return [encodeControlChange(channel, event.number, values[0])];
    return [
      encodeControlChange(channel, event.number, values[0] >> 7),
      encodeControlChange(channel, getLsbNumber(event), values[0]),
    ];
  },
  getAddress: ({ channel, number }, baseChannel) =>
    getMidiAddress('cc', channel ?? baseChannel, number),
  describeAddress: (event) => `CC ${event.number}${event.isHighResolution ? ', 14-bit' : ''}`,
};

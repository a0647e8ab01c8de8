import { z } from 'zod';

import { MAX_14_BIT, MAX_SYSEX_BYTES } from '@/core/protocols/midi/messages';
import {
  channelSchema,
  createIntegerSchema,
  createTextSchema,
  dataByteSchema,
  idSchema,
  numberSchema,
} from './fieldSchemas';
import { MAX_EVENT_DELAY_MS, MAX_OSC_ARGUMENTS } from './limits';

export const eventTypeSchema = z.enum([
  'cc',
  'note',
  'programChange',
  'pitchBend',
  'aftertouch',
  'mmc',
  'realtime',
  'rpn',
  'nrpn',
  'osc',
  'sysex',
]);

const eventTriggerSchema = z.enum([
  'change',
  'press',
  'release',
  'axisX',
  'axisY',
  'attackStage',
  'decayStage',
  'sustainStage',
  'releaseStage',
]);

const mmcCommandSchema = z.enum([
  'stop',
  'play',
  'deferredPlay',
  'fastForward',
  'rewind',
  'punchIn',
  'punchOut',
  'recordPause',
  'pause',
  'eject',
  'chase',
  'reset',
]);

const realtimeCommandSchema = z.enum(['clock', 'start', 'continue', 'stop']);

const oscArgumentSchema = z.object({
  oscArgType: z.enum(['f', 'i', 's']),
  /** Sent as is. When absent, the argument carries the control's value. */
  constant: z.union([numberSchema, createTextSchema(256)]).optional(),
});

/**
 * The types and absolute ranges of an event's fields, which a draft also satisfies. The rules
 * that depend on `type` are in eventValidation.ts.
 */
export const eventFieldsSchema = z.object({
  id: idSchema,
  trigger: eventTriggerSchema,
  type: eventTypeSchema,
  /** Absent: the first destination of the event's protocol. */
  destinationId: idSchema.optional(),
  /** Absent: the destination's `baseChannel`. */
  channel: channelSchema.optional(),
  /** The controller, note or parameter number. */
  number: createIntegerSchema('a number', 0, MAX_14_BIT),
  valueMode: z.enum(['direct', 'fixed']),
  fixedValue: numberSchema.optional(),
  /** The output range. Absent: the module's range. Fractional only for OSC. */
  min: numberSchema.optional(),
  max: numberSchema.optional(),
  /** Absent: linear. */
  curve: z.enum(['linear', 'exponential', 'logarithmic']).optional(),
  isInverted: z.boolean().optional(),
  delayMs: createIntegerSchema('a delay', 0, MAX_EVENT_DELAY_MS).optional(),
  sends: z.boolean(),
  receives: z.boolean(),
  /** CC, RPN and NRPN: the value has 14 bits. */
  isHighResolution: z.boolean().optional(),
  /** The controller for the low 7 bits of a 14-bit CC. Absent: `number` + 32. */
  lsbNumber: dataByteSchema.optional(),
  /** How an endless knob encodes its ticks. Absent: it sends an absolute value that wraps. */
  relativeMode: z.enum(['twosComplement', 'signedBit', 'binaryOffset']).optional(),
  sendsNullTerminator: z.boolean().optional(),
  bankMsb: dataByteSchema.optional(),
  bankLsb: dataByteSchema.optional(),
  /** Aftertouch: polyphonic on note `number` instead of channel pressure. */
  isPolyphonic: z.boolean().optional(),
  mmcCommand: mmcCommandSchema.optional(),
  realtimeCommand: realtimeCommandSchema.optional(),
  oscAddress: createTextSchema(512).optional(),
  oscArguments: z.array(oscArgumentSchema).max(MAX_OSC_ARGUMENTS).optional(),
  /** Hex bytes from F0 to F7. `VV` stands for the value. */
  sysexHex: createTextSchema(MAX_SYSEX_BYTES * 3).optional(),
});

export type ControlEvent = z.infer<typeof eventFieldsSchema>;
export type EventType = z.infer<typeof eventTypeSchema>;
export type EventTrigger = z.infer<typeof eventTriggerSchema>;
export type MmcCommand = z.infer<typeof mmcCommandSchema>;
export type RealtimeCommand = z.infer<typeof realtimeCommandSchema>;
export type OscArgument = z.infer<typeof oscArgumentSchema>;

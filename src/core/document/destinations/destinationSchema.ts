import { z } from 'zod';

import { parseOscMessageText } from '@/core/protocols/osc/oscMessageText';
import {
  channelSchema,
  createIntegerSchema,
  createTextSchema,
  dataByteSchema,
  hostSchema,
  idSchema,
  nameSchema,
  udpPortSchema,
} from '@/core/common/fieldSchemas';
import { thruZoneListSchema } from '../remote/thruSchema';
import { MAX_SYSEX_INTERVAL_MS } from '@/core/common/limits';
import type { DeviceAddress } from '@/core/protocols/sysex/template';
import { patchDumpSchema } from '../patchDumpSchema';

export const MAX_DESTINATION_COUNT = 16;
const MAX_SUBSCRIPTION_MESSAGE_COUNT = 16;
/** Mixers end a subscription after 10 seconds. */
export const DEFAULT_REPEAT_INTERVAL_SECONDS = 9;

const portTextSchema = createTextSchema(512).optional();
const portKindSchema = z.enum(['wired', 'network', 'bluetooth', 'app', 'osc']).optional();

const identityShape = {
  id: idSchema,
  /** Absent until the user names it. `getDestinationName` then derives a name. */
  name: nameSchema.optional(),
};

export const midiDestinationSchema = z.object({
  ...identityShape,
  protocol: z.literal('midi'),
  midiInPort: portTextSchema,
  midiInPortName: portTextSchema,
  midiInPortKind: portKindSchema,
  midiOutPort: portTextSchema,
  midiOutPortName: portTextSchema,
  midiOutPortKind: portKindSchema,
  /** The user allowed this destination to use network MIDI ports. A file never grants it. */
  isNetworkMidiEnabled: z.boolean().optional(),
  baseChannel: channelSchema,
  /** Absent: true for the default destination only. */
  sendsClock: z.boolean().optional(),
  sendsClockWhileStopped: z.boolean().optional(),
  /** The controller follows the clock that arrives from the first destination that has this. */
  isClockSource: z.boolean().optional(),
  /** Turning thru off keeps `thruZones`. */
  isThruEnabled: z.boolean().optional(),
  thruZones: thruZoneListSchema.optional(),
  /** The `id` of SysEx templates. Absent: 0. The user reads 1..128, as on a synthesizer. */
  sysexDeviceId: dataByteSchema.optional(),
  /** The least time between two SysEx messages. Absent: 0. */
  sysexIntervalMs: createIntegerSchema('an interval', 0, MAX_SYSEX_INTERVAL_MS).optional(),
  patchDump: patchDumpSchema.optional(),
});

export const subscriptionMessagesSchema = z
  .array(
    createTextSchema(512).refine((text) => parseOscMessageText(text) !== undefined, {
      error: ({ input }) => `“${String(input)}” is not a message such as /updates 1.`,
    })
  )
  .max(MAX_SUBSCRIPTION_MESSAGE_COUNT, {
    error: `Use at most ${MAX_SUBSCRIPTION_MESSAGE_COUNT} messages.`,
  });

export const repeatIntervalSchema = createIntegerSchema('a number of seconds', 1, 3_600);

export const oscDestinationSchema = z.object({
  ...identityShape,
  protocol: z.literal('osc'),
  oscHost: hostSchema.optional(),
  oscPort: udpPortSchema.optional(),
  oscReceivePort: udpPortSchema.optional(),
  oscAcceptsAnyHost: z.boolean().optional(),
  /** The user turned this destination on. A file never does. */
  isOscEnabled: z.boolean().optional(),
  /** Sent once for each connection, in the notation of `parseOscMessageText`. */
  connectMessages: subscriptionMessagesSchema.optional(),
  /** Sent after `connectMessages`, and again every `repeatIntervalSeconds`. */
  repeatMessages: subscriptionMessagesSchema.optional(),
  repeatIntervalSeconds: repeatIntervalSchema.optional(),
});

/** A MIDI port pair or an OSC endpoint. The user reads "device". */
const destinationSchema = z.discriminatedUnion('protocol', [
  midiDestinationSchema,
  oscDestinationSchema,
]);

/** The first destination of each protocol is the default for events of that protocol. */
export const destinationListSchema = z
  .array(destinationSchema)
  .max(MAX_DESTINATION_COUNT, {
    error: `A controller can have at most ${MAX_DESTINATION_COUNT} devices.`,
  })
  .refine((destinations) => destinations.some(({ protocol }) => protocol === 'midi'), {
    error: 'A controller needs a MIDI device.',
  })
  .refine(
    (destinations) => new Set(destinations.map(({ id }) => id)).size === destinations.length,
    {
      error: 'Two devices have the same id.',
    }
  );

export type MidiDestination = z.infer<typeof midiDestinationSchema>;
export type OscDestination = z.infer<typeof oscDestinationSchema>;
export type Destination = z.infer<typeof destinationSchema>;
export type DestinationProtocol = Destination['protocol'];

export function getDeviceAddress({
  sysexDeviceId = 0,
  baseChannel,
}: MidiDestination): DeviceAddress {
  return { deviceId: sysexDeviceId, channel: baseChannel };
}

import { z } from 'zod';

import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { commonFieldsSchema } from '../commonFields';
import type { EventTypeDefinition } from '../EventTypeDefinition';

export const realtimeSchema = commonFieldsSchema.extend({
  type: z.literal('realtime'),
  realtimeCommand: z.enum(['clock', 'start', 'continue', 'stop'], { error: 'Choose a message.' }),
});

export type RealtimeEvent = z.infer<typeof realtimeSchema>;
export type RealtimeCommand = RealtimeEvent['realtimeCommand'];

const REALTIME_BYTES: Record<RealtimeCommand, number> = {
  clock: 0xf8,
  start: 0xfa,
  continue: 0xfb,
  stop: 0xfc,
};

export const REALTIME_COMMAND_NAMES: Record<RealtimeCommand, string> = {
  clock: 'Clock',
  start: 'Start',
  continue: 'Continue',
  stop: 'Stop',
};

export const realtimeDefinition: EventTypeDefinition<RealtimeEvent> = {
  name: 'Realtime',
  description: 'Clock, start, continue, stop',
  protocol: 'midi',
  role: 'command',
  requiredFeature: undefined,
  defaults: { realtimeCommand: 'start' },
  listProblems: () => [],
  carriesValue: () => false,
  canReceive: () => false,
  getValueLimit: () => MAX_7_BIT,
  encode: ({ realtimeCommand }) => [Uint8Array.of(REALTIME_BYTES[realtimeCommand])],
  getAddress: ({ realtimeCommand }) => `realtime ${realtimeCommand}`,
  describeAddress: ({ realtimeCommand }) => REALTIME_COMMAND_NAMES[realtimeCommand],
};

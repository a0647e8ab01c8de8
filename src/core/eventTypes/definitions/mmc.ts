import { z } from 'zod';

import { MAX_7_BIT, SYSEX_END, SYSEX_START } from '@/core/protocols/midi/messages';
import { commonFieldsSchema } from '../commonFields';
import type { EventTypeDefinition } from '../EventTypeDefinition';

const MMC_HEADER = [SYSEX_START, 0x7f, 0x7f, 0x06];

const mmcCommandSchema = z.enum(
  [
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
  ],
  { error: 'Choose a command.' }
);

export const mmcSchema = commonFieldsSchema.extend({
  type: z.literal('mmc'),
  mmcCommand: mmcCommandSchema,
});

export type MmcCommand = z.infer<typeof mmcCommandSchema>;
export type MmcEvent = z.infer<typeof mmcSchema>;

export const MMC_COMMAND_BYTES: Record<MmcCommand, number> = {
  stop: 0x01,
  play: 0x02,
  deferredPlay: 0x03,
  fastForward: 0x04,
  rewind: 0x05,
  punchIn: 0x06,
  punchOut: 0x07,
  recordPause: 0x08,
  pause: 0x09,
  eject: 0x0a,
  chase: 0x0b,
  reset: 0x0d,
};

export const MMC_COMMAND_NAMES: Record<MmcCommand, string> = {
  stop: 'Stop',
  play: 'Play',
  deferredPlay: 'Deferred play',
  fastForward: 'Fast forward',
  rewind: 'Rewind',
  punchIn: 'Record (punch in)',
  punchOut: 'Punch out',
  recordPause: 'Record pause',
  pause: 'Pause',
  eject: 'Eject',
  chase: 'Chase',
  reset: 'Reset',
};

export const mmcDefinition: EventTypeDefinition<MmcEvent> = {
  name: 'MMC',
  description: 'Transport: play, stop, record, punch',
  protocol: 'midi',
  role: 'command',
  requiredFeature: undefined,
  defaults: { mmcCommand: 'play' },
  listProblems: () => [],
  carriesValue: () => false,
  canReceive: () => false,
  getValueLimit: () => MAX_7_BIT,
  encode: ({ mmcCommand }) => [
    Uint8Array.of(...MMC_HEADER, MMC_COMMAND_BYTES[mmcCommand], SYSEX_END),
  ],
  getAddress: ({ mmcCommand }) => `mmc ${mmcCommand}`,
  describeAddress: ({ mmcCommand }) => MMC_COMMAND_NAMES[mmcCommand],
};

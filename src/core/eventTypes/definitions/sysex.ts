import { z } from 'zod';

import { listProblemAt } from '@/core/common/fieldProblems';
import { createTextSchema } from '@/core/common/fieldSchemas';
import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import { formatHexByte } from '@/core/protocols/midi/hex';
import { MAX_7_BIT, MAX_SYSEX_BYTES, SYSEX_END, SYSEX_START } from '@/core/protocols/midi/messages';
import { commonFieldsSchema } from '../commonFields';
import type { EventTypeDefinition } from '../EventTypeDefinition';
import { parseSysexTemplate, SYSEX_VALUE_PLACEHOLDER } from '../sysexTemplate';

export const sysexSchema = commonFieldsSchema.extend({
  type: z.literal('sysex'),
  /** Hex bytes from F0 to F7. `VV` stands for the value. */
  sysexHex: createTextSchema(MAX_SYSEX_BYTES * 3),
});

export type SysexEvent = z.infer<typeof sysexSchema>;

const getTemplate = memoizeByIdentity(
  (event: SysexEvent) => parseSysexTemplate(event.sysexHex) ?? []
);

function describeSysexProblem(sysexHex: string): string | undefined {
  const [, singleDigit] = /(?:^|\s)([0-9a-f])(?:\s|$)/i.exec(sysexHex) ?? [];
  if (singleDigit) return `Each byte has two digits. Write ${singleDigit} as 0${singleDigit}.`;
  const bytes = parseSysexTemplate(sysexHex);
  if (!bytes) return 'Enter pairs of hex digits, and VV for the value: F0 7D VV F7.';
  if (bytes[0] !== SYSEX_START || bytes.at(-1) !== SYSEX_END)
    return 'Start with F0 and end with F7.';
  if (bytes.length === 2) return 'Enter at least one byte between F0 and F7.';
  if (bytes.length > MAX_SYSEX_BYTES) return 'A SysEx message can have at most 64 kB.';
  const statusByte = bytes.slice(1, -1).find((byte) => byte > MAX_7_BIT);
  if (statusByte === undefined) return undefined;
  return `${formatHexByte(statusByte)} is too high. Bytes between F0 and F7 go up to 7F.`;
}

export const sysexDefinition: EventTypeDefinition<SysexEvent> = {
  name: 'SysEx',
  description: 'Your own bytes, with a place for the value',
  protocol: 'midi',
  role: 'parameter',
  requiredFeature: 'advancedMidi',
  defaults: { sysexHex: 'F0 7D VV F7' },
  listProblems: ({ sysexHex }) => listProblemAt(['sysexHex'], describeSysexProblem(sysexHex)),
  carriesValue: ({ sysexHex }) => /v/i.test(sysexHex),
  canReceive: () => true,
  getValueLimit: () => MAX_7_BIT,
  encode: (event, values) => [
    new Uint8Array(
      getTemplate(event).map((byte) => (byte === SYSEX_VALUE_PLACEHOLDER ? values[0] : byte))
    ),
  ],
  getAddress: ({ sysexHex }) => sysexHex,
  describeAddress: ({ sysexHex }) => sysexHex,
};

import { z } from 'zod';

import { listProblemAt } from '@/core/common/fieldProblems';
import { createTextSchema } from '@/core/common/fieldSchemas';
import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import { MAX_7_BIT, MAX_SYSEX_BYTES } from '@/core/protocols/midi/messages';
import { encodeSysexTemplate } from '@/core/protocols/sysex/encodeTemplate';
import { formatSysexTemplate } from '@/core/protocols/sysex/formatTemplate';
import { parseSysexTemplate } from '@/core/protocols/sysex/parseTemplate';
import {
  createValueByte,
  getValueBitCount,
  type SysexTemplate,
  type TemplateByte,
} from '@/core/protocols/sysex/template';
import { commonFieldsSchema } from '../commonFields';
import type { EventTypeDefinition } from '../EventTypeDefinition';

export const sysexSchema = commonFieldsSchema.extend({
  type: z.literal('sysex'),
  /** A template from F0 to F7, in the notation of `parseSysexTemplate`. */
  sysexHex: createTextSchema(MAX_SYSEX_BYTES * 3),
});

export type SysexEvent = z.infer<typeof sysexSchema>;

/** Leaves out whose bits a byte holds, so that modules which share a byte have one address. */
function formatAddress({ bytes }: SysexTemplate): string {
  const { fields } = createValueByte(0, 6);
  const blankByte = (byte: TemplateByte): TemplateByte =>
    byte.fields.length > 0 ? { ...byte, fields } : byte;
  return formatSysexTemplate({ bytes: bytes.map(blankByte) });
}

const analyzeEvent = memoizeByIdentity((event: SysexEvent) => {
  const { template = { bytes: [] }, problem } = parseSysexTemplate(event.sysexHex);
  return {
    template,
    problem,
    bitCount: getValueBitCount(template),
    address: formatAddress(template),
  };
});

/** Has no bytes when `event.sysexHex` is invalid. */
export function getSysexTemplate(event: SysexEvent): SysexTemplate {
  return analyzeEvent(event).template;
}

/** The event resolver has replaced `id` with the destination's device id. */
export const sysexDefinition: EventTypeDefinition<SysexEvent> = {
  name: 'SysEx',
  description: 'Your own bytes, with a value and a checksum',
  protocol: 'midi',
  role: 'parameter',
  requiredFeature: 'advancedMidi',
  defaults: { sysexHex: 'F0 7D VV F7' },
  listProblems: (event) => listProblemAt(['sysexHex'], analyzeEvent(event).problem),
  carriesValue: (event) => analyzeEvent(event).bitCount > 0,
  canReceive: () => true,
  getValueLimit: (event) => 2 ** analyzeEvent(event).bitCount - 1 || MAX_7_BIT,
  encode: (event, values, channel, getModuleValue) => [
    encodeSysexTemplate(
      getSysexTemplate(event),
      values[0],
      { deviceId: 0, channel },
      getModuleValue
    ),
  ],
  getAddress: (event) => analyzeEvent(event).address,
  describeAddress: ({ sysexHex }) => sysexHex,
};

import { createEvent } from '@/core/eventTypes/createEvent';
import { getSysexTemplate } from '@/core/eventTypes/definitions/sysex';
import { getValueBitCount, hasOwnValue } from '@/core/protocols/sysex/template';
import { isUnselectedDataEntry } from '../learn/learnMidi';
import type { TurnedParameter } from '../learn/TurnedParameter';

const CHECKSUM_NAMES = { negsum: 'Roland-style', sum: 'sum', xor: 'XOR' };

function describeSysex({ message, range }: TurnedParameter): (string | false | undefined)[] {
  const template = getSysexTemplate(createEvent('', 'sysex', message));
  const valueBytes = template.bytes.filter(hasOwnValue);
  const unit = getValueBitCount(template) === valueBytes.length * 4 ? 'nibble' : 'byte';
  const isLsbFirst = valueBytes.length > 1 && valueBytes[0]?.fields[0]?.lowBit === 0;
  const checksum = template.bytes.at(-2)?.checksum;
  return [
    'SysEx',
    valueBytes.length === 1 ? '1 value byte' : `${valueBytes.length} value ${unit}s`,
    isLsbFirst && 'low first',
    range.min < 0 && 'signed',
    checksum ? `${CHECKSUM_NAMES[checksum]} checksum` : 'no checksum',
  ];
}

/** For the user, as in "NRPN 131 · 14-bit · channel 2". */
export function describeParameter(parameter: TurnedParameter): string {
  const { type, number, isHighResolution, channel } = parameter.message;
  const parts =
    type === 'sysex'
      ? describeSysex(parameter)
      : [`${type.toUpperCase()} ${number}`, isHighResolution && '14-bit', `channel ${channel}`];
  return parts.filter(Boolean).join(' · ');
}

/** For the user: what to do before the inference can be trusted. */
export function findParameterAdvice({ message, range }: TurnedParameter): string | undefined {
  if (isUnselectedDataEntry(message)) {
    return 'If this is an NRPN, remove it, move another knob, then this one again.';
  }
  return range.min === range.max ? 'Turn it from one end to the other.' : undefined;
}

/** The label of a module that the user has not named. */
export function getDefaultLabel({ id, message: { type, number } }: TurnedParameter): string {
  return type === 'sysex' ? `SysEx ${id}` : `${type.toUpperCase()} ${number}`;
}

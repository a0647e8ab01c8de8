import { MAX_OSC_ARGUMENTS } from '@/core/common/limits';
import type { OscArgument } from '@/core/eventTypes/eventSchema';
import { decodeOscPacket, type OscValue } from '@/core/protocols/osc/oscPackets';
import type { LearnedMessage } from './LearnedMessage';

const isFloat = ({ type }: OscValue): boolean => type === 'f' || type === 'd';

/** A 32-bit float is rounded to its significant digits, because 0.1 arrives as 0.10000000149. */
function readNumber(argument: OscValue | undefined): number | undefined {
  if (typeof argument?.value !== 'number') return undefined;
  return argument.type === 'f' ? Number(argument.value.toPrecision(7)) : argument.value;
}

/**
 * Floats carry the value. Without a float the last argument does. The others select the parameter,
 * as in `/strip/gain 3 0.5`, and become constants.
 */
export function learnOscMessage(packet: Uint8Array): LearnedMessage | undefined {
  const [message] = decodeOscPacket(packet);
  if (!message) return undefined;
  const args = message.args
    .filter((argument) => argument.type !== 'other')
    .slice(0, MAX_OSC_ARGUMENTS);
  const valueArguments = args.some(isFloat) ? args.filter(isFloat) : args.slice(-1);
  const oscArguments = args.map((argument): OscArgument => {
    const { type, value } = argument;
    if (valueArguments.includes(argument)) return { oscArgType: type };
    return { oscArgType: type, constant: type === 'T' ? value !== 0 : value };
  });
  return {
    type: 'osc',
    oscAddress: message.address,
    oscArguments,
    value: readNumber(valueArguments[0]),
  };
}

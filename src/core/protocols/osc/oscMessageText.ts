import type { OscMessage, OscValue } from './oscPackets';

const MESSAGE_PATTERN = /^(\/\S*)((?:\s+(?:"[^"]*"|[^\s"]+))*)$/;
const ARGUMENT_PATTERN = /"[^"]*"|\S+/g;
const INTEGER_PATTERN = /^-?\d{1,9}$/;
const FLOAT_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

function parseArgument(text: string): OscValue {
  if (INTEGER_PATTERN.test(text)) return { type: 'i', value: Number(text) };
  if (FLOAT_PATTERN.test(text)) return { type: 'f', value: Number(text) };
  return { type: 's', value: text.replace(/"/g, '') };
}

/**
 * Parses an address followed by arguments, as in `/cue 1 0.5 "two words"`. A number with a
 * decimal point is a float. Returns undefined without a leading `/`, for an unclosed quote, and
 * for a null character, which would end an OSC string.
 */
export function parseOscMessageText(text: string): OscMessage | undefined {
  // A phone's keyboard types typographic quotes.
  const [, address, argumentText = ''] =
    MESSAGE_PATTERN.exec(text.trim().replace(/[“”]/g, '"')) ?? [];
  if (address === undefined || text.includes('\0')) return undefined;
  return { address, args: (argumentText.match(ARGUMENT_PATTERN) ?? []).map(parseArgument) };
}

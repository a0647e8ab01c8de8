import { formatHexByte } from '../midi/hex';
import { MAX_7_BIT, MAX_SYSEX_BYTES, SYSEX_END, SYSEX_START } from '../midi/messages';
import { parseTemplateByte, TemplateSyntaxError } from './parseTemplateByte';
import {
  createConstantByte,
  createValueByte,
  isFixedByte,
  type SysexTemplate,
  type TemplateByte,
} from './template';

/** `problem` is for the user. */
export type TemplateResult =
  { template: SysexTemplate; problem?: undefined } | { template?: undefined; problem: string };

/** Braces, a byte as manuals print it (F0, F0H, 0xF0, $F0), `VV`, `??`, or any other character. */
const TOKEN_PATTERN = /\{([^{}]*)\}|(?:0x|\$)?([0-9a-f]{2})h?|vv|\?\?|[^\s,]/gi;
const SINGLE_DIGIT_PATTERN = /(?:^|[\s,[])([0-9a-f])(?:[\s,\]]|$)/i;

function describeUnknownToken(token: string, text: string): string {
  if (token === '{') return 'A { is not closed. Add } after its byte.';
  if (token === '}') return 'A } has no { before it.';
  const [, digit] = SINGLE_DIGIT_PATTERN.exec(text.replace(/\{[^{}]*\}/g, '')) ?? [];
  if (digit) return `Each byte has two digits. Write ${digit} as 0${digit}.`;
  return 'Enter pairs of hex digits, and VV for the value: F0 7D VV F7.';
}

/** Throws a TemplateSyntaxError. */
function readTemplate(text: string, bitsPerByte: number): SysexTemplate {
  const bytes: TemplateByte[] = [];
  let startIndex: number | undefined;
  let endIndex: number | undefined;
  for (const [token, terms, digits] of text.matchAll(TOKEN_PATTERN)) {
    if (digits !== undefined) bytes.push(createConstantByte(Number.parseInt(digits, 16)));
    else if (terms !== undefined) bytes.push(parseTemplateByte(terms, bitsPerByte));
    else if (token.toUpperCase() === 'VV') bytes.push(createValueByte(0, 6));
    else if (token === '??') bytes.push({ ...createConstantByte(0), isWildcard: true });
    else if (token !== '[' && token !== ']') {
      throw new TemplateSyntaxError(describeUnknownToken(token, text));
    } else if (endIndex !== undefined || (token === '[' && startIndex !== undefined)) {
      throw new TemplateSyntaxError('Use one pair of [ ], around the bytes of the checksum.');
    } else if (token === '[') startIndex = bytes.length;
    else if (startIndex === undefined) throw new TemplateSyntaxError('A ] has no [ before it.');
    else endIndex = bytes.length;
  }
  if (startIndex === undefined) return { bytes };
  if (endIndex === undefined) {
    throw new TemplateSyntaxError('A [ is not closed. Add ] after the last byte of the checksum.');
  }
  return { bytes, checksumRange: { startIndex, endIndex } };
}

/** Checks only the notation, so it also parses a part of a message. Unpacked data has 8 bits. */
export function parseBytePattern(text: string, bitsPerByte: 7 | 8 = 7): TemplateResult {
  try {
    return { template: readTemplate(text, bitsPerByte) };
  } catch (error) {
    if (error instanceof TemplateSyntaxError) return { problem: error.message };
    throw error;
  }
}

export function isConstantByte(byte: TemplateByte | undefined, constant: number): boolean {
  return byte?.constant === constant && isFixedByte(byte) && !byte.hasDeviceId && !byte.hasChannel;
}

/** Describes the first of `dataBytes` that is a constant above 7F. */
export function describeStatusByte(dataBytes: readonly TemplateByte[]): string | undefined {
  const byte = dataBytes.find(
    (candidate) => candidate.constant > MAX_7_BIT && isConstantByte(candidate, candidate.constant)
  );
  return (
    byte && `${formatHexByte(byte.constant)} is too high. Bytes between F0 and F7 go up to 7F.`
  );
}

function describeChecksumProblem({ bytes, checksumRange }: SysexTemplate): string | undefined {
  const indexes = bytes.flatMap(({ checksum }, index) => (checksum ? index : []));
  const [index] = indexes;
  if (indexes.length > 1) return 'A message can have one checksum.';
  if (index === undefined) return checksumRange && 'Add a checksum after ], such as {negsum}.';
  if (!checksumRange || checksumRange.startIndex === checksumRange.endIndex) {
    return 'Put [ ] around the bytes that the checksum covers.';
  }
  const coversItself = index >= checksumRange.startIndex && index < checksumRange.endIndex;
  return coversItself ? 'Put the checksum outside [ ].' : undefined;
}

function describeMessageProblem(template: SysexTemplate): string | undefined {
  const { bytes } = template;
  if (!isConstantByte(bytes[0], SYSEX_START) || !isConstantByte(bytes.at(-1), SYSEX_END)) {
    return 'Start with F0 and end with F7.';
  }
  if (bytes.length === 2) return 'Enter at least one byte between F0 and F7.';
  if (bytes.length > MAX_SYSEX_BYTES) return 'A SysEx message can have at most 64 kB.';
  if (bytes.some(({ isWildcard }) => isWildcard)) return 'Replace ?? with a byte, or with VV.';
  return describeStatusByte(bytes.slice(1, -1)) ?? describeChecksumProblem(template);
}

/** Parses a whole message that can be sent, from F0 to F7. */
export function parseSysexTemplate(text: string): TemplateResult {
  const result = parseBytePattern(text);
  const problem = result.template && describeMessageProblem(result.template);
  return problem === undefined ? result : { problem };
}

import { formatHexByte } from '../midi/hex';
import type { BitField, SysexTemplate, TemplateByte } from './template';

function formatField({ moduleId, lowBit, highBit, shift }: BitField): string {
  const source = moduleId === undefined ? 'v' : `@${moduleId}`;
  return `${source}:${lowBit}-${highBit}${shift > 0 ? `<<${shift}` : ''}`;
}

export function formatTemplateByte(byte: TemplateByte): string {
  if (byte.isWildcard) return '??';
  const variableTerms = [
    ...(byte.hasDeviceId ? ['id'] : []),
    ...(byte.hasChannel ? ['ch'] : []),
    ...byte.fields.map(formatField),
    ...(byte.checksum ? [byte.checksum] : []),
  ];
  const constant = formatHexByte(byte.constant);
  if (variableTerms.length === 0) return constant;
  const terms = (byte.constant === 0 ? variableTerms : [constant, ...variableTerms]).join('+');
  return terms === 'v:0-6' ? 'VV' : `{${terms}}`;
}

/** The inverse of `parseBytePattern`. */
export function formatSysexTemplate({ bytes, checksumRange }: SysexTemplate): string {
  const { startIndex = 0, endIndex = 0 } = checksumRange ?? {};
  const hasRange = endIndex > startIndex;
  return bytes
    .map((byte, index) => {
      const opening = hasRange && index === startIndex ? '[' : '';
      const closing = hasRange && index === endIndex - 1 ? ']' : '';
      return opening + formatTemplateByte(byte) + closing;
    })
    .join(' ');
}

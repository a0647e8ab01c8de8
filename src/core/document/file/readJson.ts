// Parses JSON in pieces of at most MAX_PARSE_BYTE_COUNT bytes. Only a long string is parsed whole.

import { scaleSteps, type Steps } from '@/core/common/steps';
import {
  type ByteRange,
  type ByteSource,
  createSyntaxError,
  type JsonContainer,
  type JsonMember,
  scanContainer,
  STEP_BYTE_COUNT,
} from './scanJson';

/** JSON.parse is native, so one step can parse more than it can scan or decode. */
export const MAX_PARSE_BYTE_COUNT = 512 * 1024;
const SCAN_SHARE = 0.3;

const isShort = ({ start, end }: ByteRange): boolean => end - start <= STEP_BYTE_COUNT;

function parseText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createSyntaxError();
  }
}

function decodeRange(source: ByteSource, { start, end }: ByteRange): string {
  return new TextDecoder().decode(source.readRange(start, end));
}

function* decodeInSteps(source: ByteSource, { start, end }: ByteRange): Steps<string> {
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  const pieces: string[] = [];
  for (let offset = start; offset < end; yield (offset - start) / (end - start)) {
    const bytes = source.readRange(offset, Math.min(end, offset + STEP_BYTE_COUNT + 3));
    // Up to 3 continuation bytes complete the last character.
    let length = STEP_BYTE_COUNT;
    while (((bytes[length] ?? 0) & 0xc0) === 0x80) length++;
    pieces.push(decoder.decode(bytes.subarray(0, length)));
    offset = Math.min(end, offset + length);
  }
  return pieces.join('');
}

function readKey(source: ByteSource, { start, valueStart }: JsonMember): string {
  const range = { start, end: valueStart - 1 };
  const key = valueStart > start && isShort(range) && parseText(decodeRange(source, range));
  if (typeof key !== 'string') throw createSyntaxError();
  return key;
}

/** Joins neighboring members for as long as they fit one step. A long member stays alone. */
function groupMembers(members: readonly JsonMember[]): JsonMember[] {
  const groups: JsonMember[] = [];
  for (const member of members) {
    const last = groups.at(-1);
    if (last && isShort({ start: last.start, end: member.end })) last.end = member.end;
    else groups.push({ ...member });
  }
  return groups;
}

function* readMembers(source: ByteSource, { isList, members }: JsonContainer): Steps<unknown> {
  const groups = groupMembers(members);
  const items: unknown[] = [];
  // Without a prototype, a key such as "__proto__" is an ordinary field, as in JSON.parse.
  const fields = Object.create(null) as Record<string, unknown>;
  for (const [index, group] of groups.entries()) {
    const progress = (index + 1) / groups.length;
    if (isShort(group)) {
      const text = decodeRange(source, group);
      if (text.trim() === '') throw createSyntaxError();
      if (isList) for (const item of parseText(`[${text}]`) as unknown[]) items.push(item);
      else Object.assign(fields, parseText(`{${text}}`));
    } else {
      const steps = readJson(source, { start: group.valueStart, end: group.end });
      const value = yield* scaleSteps(steps, index / groups.length, progress);
      if (isList) items.push(value);
      else fields[readKey(source, group)] = value;
    }
    yield progress;
  }
  Object.setPrototypeOf(fields, Object.prototype);
  return isList ? items : fields;
}

/** The value in `range`, as JSON.parse gives it. Throws FileProblemError. */
export function* readJson(source: ByteSource, range: ByteRange): Steps<unknown> {
  if (range.end - range.start <= MAX_PARSE_BYTE_COUNT) {
    return parseText(yield* decodeInSteps(source, range));
  }
  const container = yield* scaleSteps(scanContainer(source, range), 0, SCAN_SHARE);
  if (!container) return parseText(yield* scaleSteps(decodeInSteps(source, range), SCAN_SHARE, 1));
  return yield* scaleSteps(readMembers(source, container), SCAN_SHARE, 1);
}

/**
 * The string in `range`, or undefined for another value. A string without escapes is not parsed,
 * so the caller must reject quotes and control characters in the result.
 */
export function* readRawString(source: ByteSource, range: ByteRange): Steps<string | undefined> {
  const literal = (yield* decodeInSteps(source, range)).trim();
  if (!literal.startsWith('"') || !literal.endsWith('"')) return undefined;
  return literal.includes('\\') ? String(parseText(literal)) : literal.slice(1, -1);
}

/** The range of each value of `container`, which must be an object, by its key. */
export function* indexFields(
  source: ByteSource,
  { members }: JsonContainer
): Steps<Map<string, ByteRange>> {
  const ranges = new Map<string, ByteRange>();
  for (const member of members) {
    ranges.set(readKey(source, member), { start: member.valueStart, end: member.end });
    yield ranges.size / members.length;
  }
  return ranges;
}

// Finds the members of a JSON list or object without parsing them, so that a file of any size can
// be read piece by piece. JSON.parse checks the syntax inside each member when it is read.

import { MAX_JSON_MEMBERS, MAX_NESTING_DEPTH } from '@/core/common/limits';
import type { Steps } from '@/core/common/steps';
import { FileProblemError } from './FileProblemError';

/** How much one step scans or decodes: a few milliseconds of work on a phone. */
export const STEP_BYTE_COUNT = 32 * 1024;

const QUOTE = 0x22;
const COMMA = 0x2c;
const COLON = 0x3a;
const BACKSLASH = 0x5c;
const OPEN_BRACKET = 0x5b;
const CLOSE_BRACKET = 0x5d;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;
const MAX_WHITESPACE_BYTE = 0x20;

/** The bytes of a file, which need not be in memory. */
export interface ByteSource {
  size: number;
  /** The bytes from offset `start` to before offset `end`. */
  readRange: (start: number, end: number) => Uint8Array;
}

export interface ByteRange {
  start: number;
  end: number;
}

export interface JsonMember extends ByteRange {
  /** In an object, the offset after the colon. In a list, `start`. */
  valueStart: number;
}

export interface JsonContainer {
  isList: boolean;
  members: JsonMember[];
}

interface ScanState extends JsonContainer {
  /** The number of open lists and objects. */
  depth: number;
  isInString: boolean;
  memberStart: number;
  valueStart: number;
  hasContent: boolean;
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, readRange: (start, end) => bytes.subarray(start, end) };
}

export function createSyntaxError(): FileProblemError {
  return new FileProblemError('This file is not JSON. It may be incomplete, or of another kind.');
}

function readChunk(source: ByteSource, offset: number, end: number): Uint8Array {
  const chunk = source.readRange(offset, Math.min(end, offset + STEP_BYTE_COUNT));
  if (chunk.length === 0) throw createSyntaxError();
  return chunk;
}

/** Whether the bytes from index `start` to before index `end` end in an odd number of backslashes. */
function endsInEscape(chunk: Uint8Array, start: number, end: number): boolean {
  let index = end;
  while (index > start && chunk[index - 1] === BACKSLASH) index--;
  return (end - index) % 2 === 1;
}

/** The offset of the first byte in `range` that is not white space, or else `range.end`. */
function* skipWhitespace(source: ByteSource, { start, end }: ByteRange): Steps<number> {
  for (let offset = start; offset < end; yield 0) {
    const chunk = readChunk(source, offset, end);
    const index = chunk.findIndex((byte) => byte > MAX_WHITESPACE_BYTE);
    if (index >= 0) return offset + index;
    offset += chunk.length;
  }
  return end;
}

function endMember(state: ScanState, end: number): void {
  if (state.members.length === MAX_JSON_MEMBERS) {
    throw new FileProblemError(`A list in this file has more than ${MAX_JSON_MEMBERS} items.`);
  }
  state.members.push({ start: state.memberStart, valueStart: state.valueStart, end });
  state.memberStart = state.valueStart = end + 1;
}

/** Scans `chunk`, which starts at `offset`, and returns the offset at which to continue. */
function scanChunk(state: ScanState, chunk: Uint8Array, offset: number): number {
  let index = 0;
  while (index < chunk.length && state.depth > 0) {
    if (state.isInString) {
      // Most bytes are in strings, and indexOf skips them natively.
      const quoteIndex = chunk.indexOf(QUOTE, index);
      const stopIndex = quoteIndex < 0 ? chunk.length : quoteIndex;
      const isEscaped = chunk[stopIndex - 1] === BACKSLASH && endsInEscape(chunk, index, stopIndex);
      state.isInString = isEscaped || quoteIndex < 0;
      index = isEscaped || quoteIndex >= 0 ? stopIndex + 1 : stopIndex;
      continue;
    }
    const byte = chunk[index++] ?? 0;
    if (byte === QUOTE) {
      state.isInString = true;
    } else if (byte === COMMA) {
      if (state.depth === 1) endMember(state, offset + index - 1);
    } else if (byte === COLON) {
      if (state.depth === 1 && !state.isList) state.valueStart = offset + index;
    } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
      if (++state.depth > MAX_NESTING_DEPTH) {
        throw new FileProblemError(
          `This file is nested more than ${MAX_NESTING_DEPTH} levels deep.`
        );
      }
    } else if ((byte === CLOSE_BRACE || byte === CLOSE_BRACKET) && --state.depth === 0) {
      if (state.isList !== (byte === CLOSE_BRACKET)) throw createSyntaxError();
      if (state.hasContent) endMember(state, offset + index - 1);
    }
    if (byte > MAX_WHITESPACE_BYTE) state.hasContent = true;
  }
  return offset + index;
}

/** Undefined when `range` holds neither a list nor an object. Throws FileProblemError. */
export function* scanContainer(
  source: ByteSource,
  { start, end }: ByteRange
): Steps<JsonContainer | undefined> {
  const openingOffset = yield* skipWhitespace(source, { start, end });
  const [opening] = source.readRange(openingOffset, Math.min(end, openingOffset + 1));
  if (opening !== OPEN_BRACE && opening !== OPEN_BRACKET) return undefined;
  let offset = openingOffset + 1;
  const state: ScanState = {
    isList: opening === OPEN_BRACKET,
    members: [],
    depth: 1,
    isInString: false,
    memberStart: offset,
    valueStart: offset,
    hasContent: false,
  };
  while (state.depth > 0) {
    if (offset >= end) throw createSyntaxError();
    offset = scanChunk(state, readChunk(source, offset, end), offset);
    yield (offset - start) / (end - start);
  }
  if ((yield* skipWhitespace(source, { start: offset, end })) < end) throw createSyntaxError();
  return { isList: state.isList, members: state.members };
}

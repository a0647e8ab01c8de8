import { UNIT_STRIP_COUNT } from '../dawSurface/buttonIds';
import type { DecodeResult, HostCommands } from '../dawSurface/UnitProtocol';
import { SYSEX_END } from '../midi/messages';
import { decodeText, decodeTimeDigit, MAIN_CHARACTERS, SMALL_CHARACTERS } from './glyphs';
import {
  MAIN_BLOCK_LENGTH,
  MAIN_ROW_LENGTH,
  SMALL_TEXT_LENGTH,
  SYSEX_COMMANDS,
  SYSEX_HEADER,
  TIME_DIGIT_COUNT,
} from './protocol';

/** The small display after those of the strips. */
const ASSIGNMENT_INDEX = UNIT_STRIP_COUNT;
const BLOCKS_PER_ROW = MAIN_ROW_LENGTH / MAIN_BLOCK_LENGTH;

interface TextBlock {
  index: number;
  codes: Uint8Array;
}

/** Splits `data` into an index and `textLength` codes each. Empty unless every block is valid. */
function listBlocks(data: Uint8Array, textLength: number, maxIndex: number): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (let offset = 0; offset < data.length; offset += 1 + textLength) {
    const index = data[offset] ?? 0;
    const codes = data.subarray(offset + 1, offset + 1 + textLength);
    if (index > maxIndex || codes.length < textLength) return [];
    blocks.push({ index, codes });
  }
  return blocks;
}

function decodeSmallText(data: Uint8Array, commands: HostCommands): boolean {
  const blocks = listBlocks(data, SMALL_TEXT_LENGTH, ASSIGNMENT_INDEX);
  for (const { index, codes } of blocks) {
    const text = decodeText(codes, SMALL_CHARACTERS);
    if (index < ASSIGNMENT_INDEX) {
      commands.writeStripText(index, 0, 0, text);
    } else {
      [...text]
        .reverse()
        .forEach((character, digitIndex) =>
          commands.setDigit('assignment', digitIndex, { character, hasDot: false })
        );
    }
  }
  return blocks.length > 0;
}

function decodeMainText(data: Uint8Array, commands: HostCommands): boolean {
  const blocks = listBlocks(data, MAIN_BLOCK_LENGTH, 2 * BLOCKS_PER_ROW - 1);
  for (const { index, codes } of blocks) {
    const columnIndex = (index % BLOCKS_PER_ROW) * MAIN_BLOCK_LENGTH;
    commands.writeMainText(
      Math.floor(index / BLOCKS_PER_ROW),
      columnIndex,
      decodeText(codes, MAIN_CHARACTERS)
    );
  }
  return blocks.length > 0;
}

/** The rightmost digit comes first, and omitted digits are unchanged. */
function decodeTimeDigits(data: Uint8Array, commands: HostCommands): boolean {
  if (data.length === 0 || data.length > TIME_DIGIT_COUNT) return false;
  data.forEach((code, digitIndex) =>
    commands.setDigit('timecode', digitIndex, decodeTimeDigit(code))
  );
  return true;
}

/** Each returns false, and calls nothing, for invalid `data`. */
const DECODERS: Record<number, typeof decodeTimeDigits | undefined> = {
  [SYSEX_COMMANDS.smallText]: decodeSmallText,
  [SYSEX_COMMANDS.timeDigits]: decodeTimeDigits,
  [SYSEX_COMMANDS.mainText]: decodeMainText,
};

export function decodeSysex(message: Uint8Array, commands: HostCommands): DecodeResult {
  const data = message.subarray(SYSEX_HEADER.length + 1, -1);
  const isComplete =
    message[message.length - 1] === SYSEX_END &&
    SYSEX_HEADER.every((byte, index) => message[index] === byte) &&
    data.every((byte) => byte <= 0x7f);
  const decode = DECODERS[message[SYSEX_HEADER.length] ?? 0];
  return isComplete && decode?.(data, commands) ? 'applied' : 'ignored';
}

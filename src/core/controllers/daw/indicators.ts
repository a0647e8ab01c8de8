import { getControlHue } from '@/core/common/color';
import type { ReportChange } from './changes';
import type { HostCommands, LedState } from '@/core/protocols/mackie/decoder';
import {
  decodeDisplayCharacter,
  decodeRing,
  decodeSegmentDigit,
  type RingLeds,
  type SegmentDigit,
} from '@/core/protocols/mackie/glyphs';
import {
  ASSIGNMENT_DIGIT_COUNT,
  CELL_LENGTH,
  DISPLAY_ROW_LENGTH,
  NOTE_COUNT,
  STRIP_COUNT,
  TIMECODE_DIGIT_COUNT,
} from '@/core/protocols/mackie/protocol';

const SPACE = 0x20;

export interface IndicatorReader {
  getLed: (note: number) => LedState;
  getRing: (stripIndex: number) => RingLeds;
  /** The strip's upper and lower seven characters, never trimmed. */
  getDisplayRows: (stripIndex: number) => [string, string];
  /** From left to right. */
  getTimecodeDigits: () => SegmentDigit[];
  getAssignmentDigits: () => SegmentDigit[];
  getStripColor: (stripIndex: number) => string;
}

export interface Indicators
  extends
    IndicatorReader,
    Pick<HostCommands, 'setLed' | 'setRing' | 'setDigit' | 'writeDisplay' | 'setStripColor'> {
  blinkingNotes: ReadonlySet<number>;
  clear: () => void;
}

/** The LEDs, rings, displays and colors. Only the host changes them; a repeated value reports nothing. */
export function createIndicators(reportChange: ReportChange): Indicators {
  const leds = new Array<LedState>(NOTE_COUNT).fill('off');
  const blinkingNotes = new Set<number>();
  const rings = new Uint8Array(STRIP_COUNT);
  const display = new Uint8Array(2 * DISPLAY_ROW_LENGTH).fill(SPACE);
  const digits = new Uint8Array(TIMECODE_DIGIT_COUNT + ASSIGNMENT_DIGIT_COUNT);
  const colors = Array.from({ length: STRIP_COUNT }, (_, index) => getControlHue(index));

  const readCell = (offset: number): string =>
    Array.from(display.subarray(offset, offset + CELL_LENGTH), decodeDisplayCharacter).join('');
  const readDigits = (start: number, count: number): SegmentDigit[] =>
    Array.from(digits.subarray(start, start + count), decodeSegmentDigit).reverse();

  const indicators: Indicators = {
    blinkingNotes,
    getLed: (note) => leds[note] ?? 'off',
    getRing: (stripIndex) => decodeRing(rings[stripIndex] ?? 0),
    getDisplayRows: (stripIndex) => [
      readCell(stripIndex * CELL_LENGTH),
      readCell(stripIndex * CELL_LENGTH + DISPLAY_ROW_LENGTH),
    ],
    getTimecodeDigits: () => readDigits(0, TIMECODE_DIGIT_COUNT),
    getAssignmentDigits: () => readDigits(TIMECODE_DIGIT_COUNT, ASSIGNMENT_DIGIT_COUNT),
    getStripColor: (stripIndex) => colors[stripIndex] ?? getControlHue(stripIndex),

    setLed(note, state) {
      if (leds[note] === state) return;
      leds[note] = state;
      if (state === 'blinking') blinkingNotes.add(note);
      else blinkingNotes.delete(note);
      reportChange('button', note);
    },
    setRing(stripIndex, value) {
      if (rings[stripIndex] === value) return;
      rings[stripIndex] = value;
      reportChange('ring', stripIndex);
    },
    setDigit(digitIndex, code) {
      if (digits[digitIndex] === code) return;
      digits[digitIndex] = code;
      reportChange('digits', 0);
    },
    writeDisplay(offset, codes) {
      const changedStripIndexes = new Set<number>();
      codes.forEach((code, codeIndex) => {
        const index = offset + codeIndex;
        if (display[index] === code) return;
        display[index] = code;
        changedStripIndexes.add(Math.floor(index / CELL_LENGTH) % STRIP_COUNT);
      });
      for (const stripIndex of changedStripIndexes) reportChange('display', stripIndex);
    },
    setStripColor(stripIndex, color) {
      if (colors[stripIndex] === color) return;
      colors[stripIndex] = color;
      reportChange('color', stripIndex);
    },
    clear() {
      leds.forEach((_, note) => indicators.setLed(note, 'off'));
      rings.forEach((_, stripIndex) => indicators.setRing(stripIndex, 0));
      digits.forEach((_, digitIndex) => indicators.setDigit(digitIndex, 0));
      colors.forEach((_, index) => indicators.setStripColor(index, getControlHue(index)));
      indicators.writeDisplay(0, new Uint8Array(display.length).fill(SPACE));
    },
  };
  return indicators;
}

import { getControlHue } from '@/core/common/color';
import {
  findStripButton,
  type LedId,
  MAX_STRIP_COUNT,
  UNIT_STRIP_COUNT,
} from '@/core/protocols/dawSurface/buttonIds';
import type {
  DawProtocolId,
  HostCommands,
  LedState,
  SegmentDigit,
} from '@/core/protocols/dawSurface/UnitProtocol';
import {
  MAIN_ROW_LENGTH,
  SMALL_TEXT_LENGTH,
  TIME_DIGIT_COUNT,
} from '@/core/protocols/hui/protocol';
import { decodeRing, type RingLeds } from '@/core/protocols/mackie/glyphs';
import {
  ASSIGNMENT_DIGIT_COUNT,
  CELL_LENGTH,
  TIMECODE_DIGIT_COUNT,
} from '@/core/protocols/mackie/protocol';
import type { ReportChange } from './changes';
import { FIRST_PARAMETER_INDEX, SCROLL_KNOB_INDEX } from './controlIndexes';

type DigitDisplay = 'timecode' | 'assignment';
type Rows = [string, string];

const BLANK_DIGIT: SegmentDigit = { character: ' ', hasDot: false };
const BLANK_CELL = ' '.repeat(CELL_LENGTH);
const BLANK_MAIN_ROW = ' '.repeat(MAIN_ROW_LENGTH);
const DIGIT_COUNTS: Record<DawProtocolId, Record<DigitDisplay, number>> = {
  mackie: { timecode: TIMECODE_DIGIT_COUNT, assignment: ASSIGNMENT_DIGIT_COUNT },
  hui: { timecode: TIME_DIGIT_COUNT, assignment: SMALL_TEXT_LENGTH },
};

export interface IndicatorReader {
  getLed: (id: LedId) => LedState;
  getRing: (vpotIndex: number) => RingLeds;
  /** The strip's upper and lower seven characters, never trimmed. */
  getDisplayRows: (stripIndex: number) => Rows;
  /** The 40 characters of each row of a HUI's main display. */
  getMainRows: () => Rows;
  /** From left to right. */
  getTimecodeDigits: () => SegmentDigit[];
  getAssignmentDigits: () => SegmentDigit[];
  getStripColor: (stripIndex: number) => string;
}

export interface Indicators
  extends
    IndicatorReader,
    Pick<
      HostCommands,
      'setLed' | 'setRing' | 'setDigit' | 'writeStripText' | 'writeMainText' | 'setStripColor'
    > {
  blinkingIds: ReadonlySet<LedId>;
  clearStrip: (stripIndex: number) => void;
  /** Clears everything that belongs to no strip. */
  clearMasterSection: () => void;
}

/** The color of a strip until the host sends one. Both units have the same eight. */
export function getDefaultStripColor(stripIndex: number): string {
  return getControlHue(stripIndex % UNIT_STRIP_COUNT);
}

/** Returns whether `rows` changed. */
function writeText(rows: Rows, rowIndex: number, columnIndex: number, text: string): boolean {
  const row = rows[rowIndex];
  if (row === undefined || row.startsWith(text, columnIndex)) return false;
  rows[rowIndex] = row.slice(0, columnIndex) + text + row.slice(columnIndex + text.length);
  return true;
}

/** The LEDs, rings, displays and colors. Only the host changes them; a repeated value reports nothing. */
export function createIndicators(
  getProtocolId: () => DawProtocolId,
  reportChange: ReportChange
): Indicators {
  const litLeds = new Map<LedId, LedState>();
  const blinkingIds = new Set<LedId>();
  const rings = new Uint8Array(SCROLL_KNOB_INDEX);
  const cells = Array.from({ length: MAX_STRIP_COUNT }, (): Rows => [BLANK_CELL, BLANK_CELL]);
  const mainRows: Rows = [BLANK_MAIN_ROW, BLANK_MAIN_ROW];
  const digits: Record<DigitDisplay, SegmentDigit[]> = { timecode: [], assignment: [] };
  const colors = Array.from({ length: MAX_STRIP_COUNT }, (_, index) => getDefaultStripColor(index));

  function readDigits(display: DigitDisplay): SegmentDigit[] {
    const length = DIGIT_COUNTS[getProtocolId()][display];
    return Array.from({ length }, (_, index) => digits[display][length - 1 - index] ?? BLANK_DIGIT);
  }

  /** An undefined `stripIndex` selects the LEDs of the master section. */
  function clearLeds(stripIndex: number | undefined): void {
    for (const id of litLeds.keys()) {
      if (findStripButton(id)?.stripIndex === stripIndex) indicators.setLed(id, 'off');
    }
  }

  const indicators: Indicators = {
    blinkingIds,
    getLed: (id) => litLeds.get(id) ?? 'off',
    getRing: (vpotIndex) => decodeRing(rings[vpotIndex] ?? 0),
    getDisplayRows: (stripIndex) => [...(cells[stripIndex] ?? [BLANK_CELL, BLANK_CELL])],
    getMainRows: () => [...mainRows],
    getTimecodeDigits: () => readDigits('timecode'),
    getAssignmentDigits: () => readDigits('assignment'),
    getStripColor: (stripIndex) => colors[stripIndex] ?? getDefaultStripColor(stripIndex),

    setLed(id, state) {
      if (indicators.getLed(id) === state) return;
      if (state === 'off') litLeds.delete(id);
      else litLeds.set(id, state);
      if (state === 'blinking') blinkingIds.add(id);
      else blinkingIds.delete(id);
      reportChange('button', id);
    },
    setRing(vpotIndex, value) {
      if (rings[vpotIndex] === value) return;
      rings[vpotIndex] = value;
      reportChange('ring', vpotIndex);
    },
    setDigit(display, digitIndex, digit) {
      const { character, hasDot } = digits[display][digitIndex] ?? BLANK_DIGIT;
      if (character === digit.character && hasDot === digit.hasDot) return;
      digits[display][digitIndex] = digit;
      reportChange('digits', 0);
    },
    writeStripText(stripIndex, rowIndex, columnIndex, text) {
      const rows = cells[stripIndex];
      if (rows && writeText(rows, rowIndex, columnIndex, text)) reportChange('display', stripIndex);
    },
    writeMainText(rowIndex, columnIndex, text) {
      if (writeText(mainRows, rowIndex, columnIndex, text)) reportChange('mainDisplay', 0);
    },
    setStripColor(stripIndex, color) {
      if (colors[stripIndex] === color) return;
      colors[stripIndex] = color;
      reportChange('color', stripIndex);
    },
    clearStrip(stripIndex) {
      clearLeds(stripIndex);
      indicators.setRing(stripIndex, 0);
      indicators.setStripColor(stripIndex, getDefaultStripColor(stripIndex));
      for (const rowIndex of [0, 1]) indicators.writeStripText(stripIndex, rowIndex, 0, BLANK_CELL);
    },
    clearMasterSection() {
      clearLeds(undefined);
      for (let index = FIRST_PARAMETER_INDEX; index < rings.length; index++)
        indicators.setRing(index, 0);
      for (const rowIndex of [0, 1]) indicators.writeMainText(rowIndex, 0, BLANK_MAIN_ROW);
      for (const display of ['timecode', 'assignment'] as const) {
        digits[display].forEach((_, index) => indicators.setDigit(display, index, BLANK_DIGIT));
      }
    },
  };
  return indicators;
}

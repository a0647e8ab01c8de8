import type { ButtonVisual, FaderVisual } from '@/core/surface/visuals';
import type { SegmentDigit } from '@/core/protocols/dawSurface/UnitProtocol';
import type { RingLeds } from '@/core/protocols/mackie/glyphs';
import type { FaderMark } from '../faderScale';
import type { MeterReading } from '../meters';

export interface DawButtonVisual extends ButtonVisual {
  hasLockBadge?: boolean;
}

export interface DawFaderVisual extends FaderVisual {
  /** The marks besides 0 dB, from the top. */
  scale: readonly FaderMark[];
}

export interface VpotVisual extends RingLeds {
  kind: 'vpot';
  /** Below a knob that has no strip. */
  caption?: string;
  color: string;
  isTouched: boolean;
}

export interface MeterVisual extends MeterReading {
  kind: 'meter';
  isLocked: boolean;
}

export interface DisplayCellVisual {
  kind: 'displayCell';
  color: string;
  /** Two rows of seven characters, or one of four. */
  rows: readonly string[];
}

export interface MainDisplayVisual {
  kind: 'mainDisplay';
  rows: readonly string[];
}

export interface BankPositionVisual {
  kind: 'bankPosition';
  color: string;
  text: string;
  /** The shown tracks as fractions of the project, while they are known. */
  range?: readonly [number, number];
}

export interface TimecodeVisual {
  kind: 'timecode';
  assignment: readonly SegmentDigit[];
  position: readonly SegmentDigit[];
  isSmpteLit: boolean;
  isFeetLit: boolean;
  isBeatsLit: boolean;
  isSoloLit: boolean;
}

export interface JogVisual {
  kind: 'jog';
  color: string;
  /** In degrees, clockwise from 12 o'clock. */
  angle: number;
  isTouched: boolean;
}

export interface StripVisual {
  kind: 'strip';
  /** A hue, or `neutral` for the master. */
  color: string;
  label: string;
  /** `label` is only the strip's position, because its track number is unknown. */
  isLabelDimmed: boolean;
  isSelected: boolean;
  dotColors: readonly string[];
}

export interface TabVisual {
  kind: 'tab' | 'segment';
  color: string;
  label: string;
  isSelected: boolean;
}

export type DawVisual =
  | DawFaderVisual
  | MainDisplayVisual
  | BankPositionVisual
  | DawButtonVisual
  | VpotVisual
  | MeterVisual
  | DisplayCellVisual
  | TimecodeVisual
  | JogVisual
  | StripVisual
  | TabVisual
  | { kind: 'heading'; text: string }
  | { kind: 'card' }
  | { kind: 'bezel' }
  | { kind: 'masterLabel' };

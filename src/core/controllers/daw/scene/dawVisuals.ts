import type { ButtonVisual, FaderVisual } from '@/core/surface/visuals';
import type { RingLeds, SegmentDigit } from '@/core/protocols/mackie/glyphs';
import type { MeterReading } from '../meters';

export interface DawButtonVisual extends ButtonVisual {
  hasLockBadge?: boolean;
}

export interface VpotVisual extends RingLeds {
  kind: 'vpot';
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
  rows: readonly [string, string];
}

export interface TimecodeVisual {
  kind: 'timecode';
  assignment: readonly SegmentDigit[];
  position: readonly SegmentDigit[];
  isSmpteLit: boolean;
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
  | FaderVisual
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

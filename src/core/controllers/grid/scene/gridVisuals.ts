import { insetRect, type Rect } from '@/core/surface/geometry';
import type { ButtonVisual, FaderVisual } from '@/core/surface/visuals';

/** A shape that tells a clip's state without its color. */
export type PadMark = 'playing' | 'recording' | 'queued' | 'queuedToRecord' | 'armed';

export interface GridPadVisual {
  kind: 'gridPad';
  /** `static` is a soft fill, `bright` a full one with a glow, and `outline` marks a flash. */
  fill: 'off' | 'static' | 'bright' | 'outline';
  color: string;
  /** The brightness of a pulse or flash now, in 0..1. */
  level?: number;
  mark?: PadMark;
  label?: string;
  isTouched?: boolean;
}

export interface GridButtonVisual {
  kind: 'gridButton';
  button: ButtonVisual;
  /** The color of the button's LED. */
  outlineColor?: string;
  isDimmed: boolean;
}

export interface GridFaderVisual {
  kind: 'gridFader';
  /** Absent while the host has disabled the fader. */
  fader?: FaderVisual;
  /** For a horizontal fader that is too short for captions of its own. */
  sideCaptions?: { label: string; valueText: string };
  isDimmed?: boolean;
}

export interface HostLampVisual {
  kind: 'hostLamp';
  status: 'waiting' | 'lost' | 'connected';
  /** The color that the host gave the logo's LED. */
  ledColor?: string;
}

export interface TempoVisual {
  kind: 'tempo';
  /** In BPM. Undefined while it is unknown. */
  tempo: number | undefined;
  /** The song position, or why the tempo is unknown. */
  detail?: string;
  /** Undefined while stopped. */
  beatIndex: number | undefined;
  beatsPerBar: number;
}

export type GridVisual =
  GridPadVisual | GridButtonVisual | GridFaderVisual | HostLampVisual | TempoVisual;

export const UNLIT_PAD: GridPadVisual = { kind: 'gridPad', fill: 'off', color: '#000000' };

/** The space between a fader and the edge of its slot. */
export const FADER_INSET = 6;
const SIDE_LABEL_WIDTH = 12;
const SIDE_VALUE_WIDTH = 28;

/** Divides a slot so that the fader's cap never covers its side captions. */
export function splitFaderSlot(slot: Rect): { label: Rect; fader: Rect; value: Rect } {
  const content = insetRect(slot, FADER_INSET);
  const x = content.x + SIDE_LABEL_WIDTH;
  const width = content.width - SIDE_LABEL_WIDTH - SIDE_VALUE_WIDTH;
  return {
    label: { ...content, width: SIDE_LABEL_WIDTH },
    fader: { ...content, x, width },
    value: { ...content, x: x + width, width: SIDE_VALUE_WIDTH },
  };
}

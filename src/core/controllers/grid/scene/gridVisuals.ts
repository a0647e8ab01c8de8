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
  /** The track number, for a fader that has no room for its own label. */
  cornerLabel?: string;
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

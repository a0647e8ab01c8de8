import type { Rect } from '@/core/surface/geometry';
import type { Painter } from '../Painter';
import type { Shades } from '../shades';
import type { SurfaceTextStyle } from '../text';

/** A vertical fader centered on the origin. A horizontal one is the same, turned. */
export interface FaderShape {
  length: number;
  breadth: number;
  capLength: number;
  travel: number;
  /** The y of the cap's center. */
  capY: number;
  position: number;
  isBipolar: boolean;
  isSlim: boolean;
  isTouched: boolean;
  shades: Shades;
  /** The number of scale marks, including both ends. */
  tickCount: number;
  /** Names the size, color, style and scale, for `drawCached`. */
  cacheKey: string;
  /** Marks 0 dB on a DAW fader. */
  unityPosition: number | undefined;
}

/** A knob centered on the origin. Angles are in degrees, clockwise from 12 o'clock. */
export interface KnobShape {
  radius: number;
  angle: number;
  /** The whole scale. */
  range: { startAngle: number; sweepAngle: number };
  /** The lit part of the scale. */
  value: { startAngle: number; sweepAngle: number };
  isTouched: boolean;
  shades: Shades;
}

/** Anything that is pressed: a button, a pad, a keyswitch cell, a stepper's minus and plus. */
export interface KeyShape {
  rect: Rect;
  radius: number;
  shades: Shades;
  isLit: boolean;
  isTouched: boolean;
  isPad: boolean;
}

export interface KeyTextColors {
  /** The y coordinate where a bevel begins. The legend stays above it. */
  faceBottom?: number;
  label: string;
  detail: string;
}

export type TextLook = Omit<SurfaceTextStyle, 'color'>;

/** The shapes and materials of one theme. Layout and text fitting are shared, in `controls/`. */
export interface ControlTheme {
  labelText: SurfaceTextStyle;
  keyText: TextLook;
  /** Absent: values take the control's hue. */
  valueColor?: string;
  /** Absent: numbers are seven-segment digits. */
  displayText?: TextLook;
  /** The largest corner radius of each shape. */
  radii: {
    button: number;
    outline: number;
    pad: number;
    cell: number;
    well: number;
    panel: number;
  };
  /** The width of an outline button's border and of an envelope's curve. */
  lineWidth: number;
  /** The lamps of ladder faders and segmented knobs. `fill` is the lit fraction of their pitch. */
  lamps: { pitch: number; fill: number; isRound: boolean };
  /** False: no glows and no filled areas. */
  hasFills: boolean;
  /** From top to bottom. */
  whiteKeyColors: readonly string[];
  drawFader: (painter: Painter, fader: FaderShape) => void;
  drawKnob: (painter: Painter, knob: KnobShape) => void;
  /** The turning part of a knob, without a scale around it. */
  drawDial: (painter: Painter, knob: KnobShape) => void;
  drawKey: (painter: Painter, key: KeyShape) => KeyTextColors;
  /** The lamp of a toggle, centered in `rect`. Absent: the key itself shows the state. */
  drawIndicator?: (painter: Painter, rect: Rect, key: KeyShape) => void;
  /** The key looks the same when lit, so every button needs its lamp. */
  needsIndicator?: boolean;
  /** The recessed background of a display, an XY pad or an envelope. */
  drawWell: (painter: Painter, rect: Rect, shades: Shades, radius: number) => void;
  drawPanelGround: (painter: Painter, rect: Rect, shades: Shades, radius: number) => void;
  /** The border and the title, over the fill, texture or image. */
  drawPanelTrim: (painter: Painter, panel: PanelShape) => void;
  /** The margin of a panel's title row, which is 20 high. */
  titleMargin: { x: number; y: number };
}

export interface PanelShape {
  rect: Rect;
  radius: number;
  shades: Shades;
  /** Empty when the panel has no title or no space for it. */
  title: string;
  /** The title row, without the width of the panel's detail text. */
  titleRect: Rect;
}

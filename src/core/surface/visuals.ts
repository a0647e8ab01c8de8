import type { ScaleLock } from '@/core/common/scales';
import type { Point } from './geometry';
import type { TempoKey } from './controlGeometry/tempoGeometry';

export const MODULE_STYLES = [
  'standard',
  'slim',
  'ladder',
  'segmented',
  'dot',
  'outline',
  'round',
  'meter',
  'bar',
  'fmAlgorithm',
] as const;
export const PANEL_TEXTURES = ['brushedMetal', 'carbon', 'wood', 'grain', 'perforated'] as const;

export type ModuleStyle = (typeof MODULE_STYLES)[number];
export type PanelTexture = (typeof PANEL_TEXTURES)[number];

// Plain data for the draw functions. Colors are #RRGGBB and positions are in 0..1.

/** The positions that an LFO sweeps on one axis. */
export interface LfoRange {
  start: number;
  end: number;
  axisIndex: number;
  isRunning: boolean;
}

export interface MorphShare {
  name: string;
  shareText: string;
  isHeaviest: boolean;
}

export interface ContinuousVisual {
  color: string;
  style: ModuleStyle;
  /** An empty label or value text takes no space. */
  label: string;
  valueText: string;
  position: number;
  isBipolar: boolean;
  isTouched: boolean;
  stepCount?: number;
  lfoRange?: LfoRange;
}

export interface FaderVisual extends ContinuousVisual {
  kind: 'fader';
  isHorizontal: boolean;
  /** Marks 0 dB on a DAW fader. */
  unityPosition?: number;
}

export interface KnobVisual extends ContinuousVisual {
  kind: 'knob';
  isEndless: boolean;
}

export interface ButtonVisual {
  kind: 'button';
  color: string;
  /** The hue while unlit. Absent: `color`. `neutral`: the gray of the app's chrome. */
  idleColor?: string;
  style: ModuleStyle;
  label: string;
  detail?: string;
  /** A Material Design Icons name, drawn above the label or alone. */
  icon?: string;
  /** Draws the small lamp of a toggle. */
  hasIndicator: boolean;
  isLit: boolean;
  isTouched: boolean;
  /** Present for a bar below the label. */
  level?: number;
}

export interface PadVisual {
  kind: 'pad';
  color: string;
  label: string;
  detail?: string;
  icon?: string;
  /** 0 when off, otherwise the velocity. */
  intensity: number;
}

export interface KeyswitchVisual {
  kind: 'keyswitch';
  color: string;
  entries: readonly { label: string; detail: string; color?: string; icon?: string }[];
  columnCount?: number;
  selectedIndex?: number;
  /** In points. */
  scrollOffset: number;
}

export interface XyVisual {
  kind: 'xy';
  color: string;
  axisLabels: readonly [string, string];
  valueTexts: readonly [string, string];
  /** False: the field also takes the row of `axisLabels` and `valueTexts`. */
  showsValues: boolean;
  x: number;
  /** 0 is the bottom edge. */
  y: number;
  isTouched: boolean;
  lfoRange?: LfoRange;
  /** One for each corner, row by row. */
  morphShares?: readonly MorphShare[];
}

export interface EnvelopeVisual {
  kind: 'envelope';
  color: string;
  /** Attack, decay, sustain and release. */
  positions: readonly number[];
  valueTexts: readonly string[];
  isTouched: boolean;
}

export interface RateLevelStage {
  rate: number;
  level: number;
  rateText: string;
  levelText: string;
  isTouched: boolean;
}

export interface RateLevelVisual {
  kind: 'rateLevel';
  color: string;
  /** Attack, decay, sustain and release. */
  stages: readonly RateLevelStage[];
  /** The count of rates and levels that have no module. */
  missingCount: number;
  /** A rate or a level is missing or unknown, so the curve is not the device's. */
  isUnknown: boolean;
}

export interface StepperVisual {
  kind: 'stepper';
  color: string;
  label: string;
  valueText: string;
  pressedDirection?: 1 | -1;
}

export interface DisplayVisual {
  kind: 'display';
  color: string;
  label: string;
  valueText: string;
  unit?: string;
  /** Present for a meter. */
  level?: number;
}

export interface BarVisual {
  kind: 'bar';
  color: string;
  label: string;
  level: number;
  /** Why there is no level. It replaces the bar. */
  notice?: string;
}

export interface AlgorithmVisual {
  kind: 'algorithm';
  color: string;
  /** In 1..FM_ALGORITHM_COUNT. */
  algorithmNumber: number;
  /** Why `algorithmNumber` is not the device's. */
  notice?: string;
}

export interface KeyboardVisual {
  kind: 'keyboard';
  color: string;
  firstNote: number;
  keyCount: number;
  hasOctaveButtons: boolean;
  scale?: ScaleLock;
  activeNotes: ReadonlySet<number>;
  /** The fingers whose sliding sends expression. */
  slidePoints?: readonly Point[];
  formatNote: (note: number) => string;
}

export type ConnectionDot = 'connected' | 'waiting' | 'lost' | 'closed';

export interface PanelVisual {
  kind: 'panel';
  color: string;
  label: string;
  /** Small text at the right of the title. */
  detail?: string;
  connectionDot?: ConnectionDot;
  texture?: PanelTexture;
  imageUri?: string;
  effect?: { blur: number; tint: number };
}

/** Any text may be empty. */
export interface SongTexts {
  heading: string;
  title: string;
  key: string;
  tempo: string;
  cue: string;
}

/** The texts and the progress that the Set list module and the stage view both show. */
export interface SetListReadout {
  setListName: string;
  songCount: number;
  /** The position of the current song, from 1. 0 before the first. */
  songNumber: number;
  /** Without a current song, it says what to do. */
  now: SongTexts;
  next: SongTexts;
  /** Why the devices may not be playing the current song. Empty when they are. */
  problem: string;
  canStepBack: boolean;
  canStepForward: boolean;
}

export interface SetListVisual extends SetListReadout {
  kind: 'setList';
  color: string;
  label: string;
  pressedDirection?: 1 | -1;
}

export interface TempoVisual {
  kind: 'tempo';
  color: string;
  tempoText: string;
  statusText: string;
  beatsPerBar: number;
  /** Absent while the clock is stopped. */
  beatIndex?: number;
  /** False while another device controls the clock. */
  hasKeys: boolean;
  pressedKey?: TempoKey;
}

export type ControlVisual =
  | FaderVisual
  | KnobVisual
  | ButtonVisual
  | PadVisual
  | KeyswitchVisual
  | XyVisual
  | EnvelopeVisual
  | RateLevelVisual
  | StepperVisual
  | DisplayVisual
  | BarVisual
  | AlgorithmVisual
  | KeyboardVisual
  | SetListVisual
  | TempoVisual
  | PanelVisual;

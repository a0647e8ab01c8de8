import type { KnobVisual } from '@/core/surface/visuals';
import type { GridButtonVisual, GridFaderVisual, TempoVisual } from '../../scene/gridVisuals';
import type { LiveClip } from '../readClips';

export interface ClipPadVisual {
  kind: 'clipPad';
  name: string;
  color: string;
  state: LiveClip['state'];
  /** In 0..1. */
  progress?: number;
  /** Such as "3 / 4". */
  progressText?: string;
  isUpdating: boolean;
  isHighlighted: boolean;
  isTouched: boolean;
}

export interface EmptyPadVisual {
  kind: 'emptyPad';
  /** `loading` is a skeleton. `none` lies beyond the end of the set. */
  mark: 'stop' | 'record' | 'queuedToRecord' | 'loading' | 'none';
  isTouched?: boolean;
}

export interface ScenePadVisual {
  kind: 'scenePad';
  number: number;
  name: string;
  color?: string;
  state: 'stopped' | 'queued' | 'playing';
  isUpdating: boolean;
  isHighlighted: boolean;
  isTouched: boolean;
}

export interface TrackHeaderVisual {
  kind: 'trackHeader';
  number: number;
  name: string;
  color: string;
  isSelected: boolean;
  isUpdating: boolean;
  isTouched: boolean;
}

export interface LevelMeterVisual {
  kind: 'levelMeter';
  /** In 0..1. */
  level: number;
}

export interface ParameterKnobVisual {
  kind: 'parameterKnob';
  knob: KnobVisual;
  isUpdating: boolean;
}

/** Two lines of text in a well. */
export interface CaptionVisual {
  kind: 'caption';
  title: string;
  detail: string;
  color?: string;
}

/** A rectangle of slots. */
export interface SlotRange {
  firstTrackIndex: number;
  firstSceneIndex: number;
  trackCount: number;
  sceneCount: number;
}

export interface OverviewVisual {
  kind: 'overview';
  trackCount: number;
  sceneCount: number;
  visibleRange: SlotRange;
  isTouched: boolean;
}

export type LiveVisual =
  | ClipPadVisual
  | EmptyPadVisual
  | ScenePadVisual
  | TrackHeaderVisual
  | LevelMeterVisual
  | ParameterKnobVisual
  | CaptionVisual
  | OverviewVisual
  | GridButtonVisual
  | GridFaderVisual
  | TempoVisual;

export const NO_PAD: EmptyPadVisual = { kind: 'emptyPad', mark: 'none' };
export const LOADING_PAD: EmptyPadVisual = { kind: 'emptyPad', mark: 'loading' };

/** Such as "9–16 of 24". */
export function formatRange(firstIndex: number, count: number, totalCount: number): string {
  return `${firstIndex + 1}–${Math.min(firstIndex + count, totalCount)} of ${totalCount}`;
}

import type { Hold } from '@/core/common/Hold';
import type { Unsubscribe } from '@/core/common/listeners';
import type { Point, Rect, Size } from './geometry';

/** `lift`: the finger left the glass. `glide`: it slid to another control. */
export type DragEndReason = 'lift' | 'glide' | 'cancel';

/** One pointer's interaction with one control. Points are relative to the control's frame. */
export interface PointerDrag {
  move?: (point: Point, timeMs: number) => void;
  /** Called exactly once. */
  end: (reason: DragEndReason, timeMs: number) => void;
}

export interface PointerBehavior {
  /** Returns undefined to ignore this pointer, for example a second finger on one fader. */
  begin: (point: Point, timeMs: number) => PointerDrag | undefined;
  /** A pointer that slides onto another control of the same group begins again there. */
  glideGroup?: string;
  /** A glide also begins on each control of the group that lies between two touch events. */
  followsPath?: boolean;
  /** `tap` gives a haptic tick when the pointer lands. */
  haptic?: 'tap';
}

export interface AccessibleState {
  /** Replaces the element's own label. */
  label?: string;
  /** The raw integer value of an adjustable control. */
  value?: { min: number; max: number; now: number };
  /** The formatted value, or the text of a display. */
  text?: string;
  isChecked?: boolean;
}

export interface ControlAccessibility {
  label: string;
  role: 'adjustable' | 'switch' | 'button' | 'text';
  hint?: string;
  /** In scene coordinates. Absent: the control's frame. */
  frame?: Rect;
  getState: () => AccessibleState;
  adjust?: (direction: 1 | -1) => void;
  activate?: () => void;
}

export interface SurfaceControl<TVisual> {
  /** Unique in its scene. The scene's `subscribe` reports changes by this key. */
  key: string;
  /** In scene coordinates. */
  frame: Rect;
  /** The touch area, when it differs from `frame`. */
  hitFrame?: Rect;
  /** Plain data that says how the control looks now. */
  getVisual: (timeMs: number) => TVisual;
  /** While true, the control is drawn again on every frame. Checked after each drawing. */
  isAnimating?: (timeMs: number) => boolean;
  /** Absent: touches pass through to the controls behind. */
  behavior?: PointerBehavior;
  /** One element, or one per part: keys, axes, stages, entries. */
  accessibility?: readonly ControlAccessibility[];
}

/**
 * What one surface shows: a device model laid out at one size. A scene is immutable; a new
 * layout is a new scene. Controls that keep their identity across scenes keep their picture
 * and their pointers; pointers on any other control are cancelled.
 */
export interface SurfaceScene<TVisual> extends Size {
  /** Back to front. */
  controls: readonly SurfaceControl<TVisual>[];
  /** Calls `invalidate` with the key of each control whose visual changed. */
  subscribe: (invalidate: (key: string) => void) => Unsubscribe;
  /** Called before a pointer begins on a control. The hold lasts through glides, until it ends. */
  trackPointer?: () => Hold;
}

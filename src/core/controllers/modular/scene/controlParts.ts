import type { ControlModule } from '@/core/document/moduleSchema';
import { convertToRect } from '@/core/document/layoutFrames';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import { insetRect, type Rect } from '@/core/surface/geometry';
import type { SurfaceControl } from '@/core/surface/scene';
import type { ControlVisual } from '@/core/surface/visuals';
import type { ModularDevice } from '../modularDevice';
import type { ModuleState } from '../moduleState';

/** Half the gap between two modules whose cells touch. */
const MODULE_INSET = 3;

/** What the builder of one control needs. */
export interface ControlContext {
  device: ModularDevice;
  state: ModuleState;
  frame: Rect;
  middleC: MiddleC;
  /** The name for screen readers. */
  label: string;
  /** Redraws this control in this scene only. */
  invalidate: () => void;
}

/** What differs between the kinds. An absent `getVisual` draws the module's shared state. */
export type ControlParts = Partial<
  Pick<SurfaceControl<ControlVisual>, 'behavior' | 'accessibility' | 'getVisual'>
>;

/** The part of the module's grid cell that is drawn. The whole cell takes touches. */
export function getModuleFrame(module: ControlModule): Rect {
  return insetRect(convertToRect(module), MODULE_INSET);
}

/** Converts `rect` from the coordinates of a control at `frame` to those of the scene. */
export function toSceneRect(frame: Rect, rect: Rect): Rect {
  return { ...rect, x: frame.x + rect.x, y: frame.y + rect.y };
}

/** One of `count` columns of equal width. */
export function getFrameColumn(frame: Rect, index: number, count: number): Rect {
  const width = frame.width / count;
  return { ...frame, x: frame.x + index * width, width };
}

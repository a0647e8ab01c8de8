import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { Rect } from '@/core/surface/geometry';
import type { SurfaceControl } from '@/core/surface/scene';
import type { ControlVisual } from '@/core/surface/visuals';
import type { ModuleInput } from './ModuleInput';
import type { ControlModule } from './moduleSchema';
import type { ModuleState } from './moduleState';

/** What the builder of one control needs. */
export interface ControlContext<TModule extends ControlModule = ControlModule> {
  model: ModuleInput;
  state: ModuleState<TModule>;
  frame: Rect;
  middleC: MiddleC;
  /** The name for screen readers. */
  label: string;
  /** Redraws this control in this scene only. */
  invalidate: () => void;
  /** The user asked to type a value for the module with `state`. */
  onTypeValue?: (state: ModuleState) => void;
}

/** What differs between the kinds. An absent `getVisual` draws the module's shared state. */
export type ControlParts = Partial<
  Pick<SurfaceControl<ControlVisual>, 'behavior' | 'accessibility' | 'getVisual'>
>;

/** Converts `rect` from the coordinates of a control at `frame` to those of the scene. */
export function toSceneRect(frame: Rect, rect: Rect): Rect {
  return { ...rect, x: frame.x + rect.x, y: frame.y + rect.y };
}

/** One of `count` columns of equal width. */
export function getFrameColumn(frame: Rect, index: number, count: number): Rect {
  const width = frame.width / count;
  return { ...frame, x: frame.x + index * width, width };
}

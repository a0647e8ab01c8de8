import { convertToRect } from '@/core/document/layout/layoutFrames';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { insetRect, type Rect } from '@/core/surface/geometry';

/** Half the gap between two modules whose cells touch. */
const MODULE_INSET = 3;

/** The part of the module's grid cell that is drawn. The whole cell takes touches. */
export function getModuleFrame(module: ControlModule): Rect {
  return insetRect(convertToRect(module), MODULE_INSET);
}

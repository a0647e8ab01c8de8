import type { Clock } from '@/core/common/clock';
import type { SurfaceControl } from '@/core/surface/scene';
import type { ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import type { DawPart, PartKey } from '../changes';
import type { DawSettings } from '../dawSettings';
import type { DawViewState } from '../layout/elements';
import type { DawModel } from '../dawModel';
import type { DawVisual } from './dawVisuals';

/** `longPress`: a long press opens a button's assignment. `tap`: Customize mode. */
export type AssignmentGesture = 'none' | 'longPress' | 'tap';

export interface DawSceneSource {
  model: DawModel;
  settings: DawSettings;
  clock: Clock;
}

/** What the plan, the system settings and the screen decide. */
export interface DawSceneOptions {
  showsMeters: boolean;
  hasExtendedButtons: boolean;
  isMotionReduced: boolean;
  assignmentGesture: AssignmentGesture;
  onChangeView: (change: Partial<DawViewState>) => void;
  onOpenAssignment: (id: ButtonId) => void;
  onLockedButton: () => void;
}

export interface SceneContext extends DawSceneSource, DawSceneOptions {
  /** Redraws a control after a change of its own state, such as a touch. */
  invalidate: (key: string) => void;
}

export interface DawControl extends SurfaceControl<DawVisual> {
  /** The model changes that alter this control. */
  sources: readonly (readonly [DawPart, PartKey])[];
}

import type { Feature } from '@/core/document/plans/features';
import type { IconGlyphName } from '@/components/common/Icon';

/** A command of one surface. It is always in the controller menu, and in the toolbar if it fits. */
export interface SurfaceAction {
  label: string;
  icon: IconGlyphName;
  onPress: () => void;
  /** Without it in the plan, the action shows a lock and opens Plans. */
  feature?: Feature;
  isSelected?: boolean;
  /** Keeps the action out of the toolbar. */
  isMenuOnly?: boolean;
  /** Stays available under the performance lock. */
  isPerformanceSafe?: boolean;
}

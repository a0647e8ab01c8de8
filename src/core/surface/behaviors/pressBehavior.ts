import { clamp } from '@/core/common/math';
import type { DragEndReason, PointerBehavior } from '../scene';

const MIN_VELOCITY = 0.2;
/** The outer part of a pad or key that gives the full velocity, as a fraction of its height. */
const FULL_VELOCITY_ZONE = 0.15;

export interface PressOptions {
  /** `velocity` is in 0..1 and never 0. */
  onPress: (velocity: number) => void;
  onRelease?: (reason: DragEndReason) => void;
  /** Present: the velocity rises toward the top of a control this high. Absent: it is 1. */
  velocityHeight?: number;
  glideGroup?: string;
  /** Every finger calls `onPress`, as a two-finger drum roll needs. There is still one release. */
  retriggers?: boolean;
}

/** `depth` is 0 at the soft end of a pad or key and 1 at its loud end. */
export function getTouchVelocity(depth: number): number {
  return MIN_VELOCITY + (1 - MIN_VELOCITY) * clamp(depth / (1 - FULL_VELOCITY_ZONE), 0, 1);
}

/** A button or pad: pressed by the first finger and released when the last one leaves. */
export function createPressBehavior(options: PressOptions): PointerBehavior {
  const { onPress, onRelease, velocityHeight, glideGroup, retriggers = false } = options;
  let pointerCount = 0;
  return {
    glideGroup,
    haptic: 'tap',
    begin({ y }) {
      pointerCount++;
      if (pointerCount === 1 || retriggers) {
        onPress(velocityHeight === undefined ? 1 : getTouchVelocity(1 - y / velocityHeight));
      }
      return {
        end(reason) {
          pointerCount--;
          if (pointerCount === 0) onRelease?.(reason);
        },
      };
    },
  };
}

import { CONTROL_HUES } from '@/core/common/color';
import type { Listeners } from '@/core/common/listeners';
import type { Rect } from '@/core/surface/geometry';
import { createPressBehavior } from '@/core/surface/behaviors/pressBehavior';
import type { AccessibleState, SurfaceControl } from '@/core/surface/scene';
import type { LiveSession } from '../liveSession';
import type { LiveVisual } from './liveVisuals';

export type LiveControl = SurfaceControl<LiveVisual>;
export type LiveSheetName = 'overview' | 'search' | 'quantization';

/** What the controls of one view share. */
export interface LiveControlContext {
  session: LiveSession;
  /** Emits the key of a control that a finger of this view pressed, moved or left. */
  touchChanges: Listeners<[string]>;
  openSheet: (name: LiveSheetName) => void;
}

export const UPDATING_TEXT = 'Updating';
export const STATE_COLORS = {
  play: '#3DDC84',
  record: '#FF4D4F',
  solo: '#FFD43B',
  mute: '#38C8F2',
};

interface PressSpec {
  /** The accessible name, and the control's key. */
  label: string;
  frame: Rect;
  onPress: () => void;
  /** For a control that opens a sheet, which must not appear under the finger. */
  actsOnLift?: boolean;
}

interface PressControlSpec extends PressSpec {
  role: 'switch' | 'button';
  getVisual: (isTouched: boolean) => LiveVisual;
  getState: () => AccessibleState;
}

export interface KeyFace {
  text?: string;
  icon?: string;
  color?: string;
  /** Absent: gray. */
  idleColor?: string;
  /** Absent for a key without a state. */
  isLit?: boolean;
  outlineColor?: string;
  isDisabled?: boolean;
}

export function createPressControl(
  { touchChanges }: LiveControlContext,
  { label, frame, role, actsOnLift, onPress, getVisual, getState }: PressControlSpec
): LiveControl {
  let isTouched = false;
  return {
    key: label,
    frame,
    getVisual: () => getVisual(isTouched),
    behavior: createPressBehavior({
      onPress() {
        if (!actsOnLift) onPress();
        isTouched = true;
        touchChanges.emit(label);
      },
      onRelease(reason) {
        if (actsOnLift && reason === 'lift') onPress();
        isTouched = false;
        touchChanges.emit(label);
      },
    }),
    accessibility: [{ label, role, getState, activate: onPress }],
  };
}

export function createKeyControl(
  context: LiveControlContext,
  { getFace, ...spec }: PressSpec & { getFace: () => KeyFace }
): LiveControl {
  return createPressControl(context, {
    ...spec,
    role: getFace().isLit === undefined ? 'button' : 'switch',
    onPress() {
      if (!getFace().isDisabled) spec.onPress();
    },
    getState() {
      const { text, isLit } = getFace();
      return { isChecked: isLit, text: text && spec.label.startsWith(text) ? undefined : text };
    },
    getVisual(isTouched) {
      const { text = '', icon, color, idleColor = 'neutral', isLit = false, ...face } = getFace();
      return {
        kind: 'gridButton',
        outlineColor: face.outlineColor,
        isDimmed: face.isDisabled === true,
        button: {
          kind: 'button',
          style: 'standard',
          label: text,
          icon,
          color: color ?? CONTROL_HUES[0],
          idleColor,
          hasIndicator: false,
          isLit,
          isTouched,
        },
      };
    },
  });
}

import { mixColors } from '@/core/common/color';
import type { Listeners } from '@/core/common/listeners';
import type { GridRotation } from '@/core/document/gridStateSchema';
import type { GridLayout } from '../gridLayout';
import type { GridModel } from '../gridModel';
import { getRegisterByte } from '../gridState';
import { getScreenColor } from '@/core/protocols/launchpad/palette';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import { createPressBehavior, type PressOptions } from '@/core/surface/behaviors/pressBehavior';
import type { PointerBehavior, SurfaceControl } from '@/core/surface/scene';
import { type GridPadVisual, type GridVisual, UNLIT_PAD } from './gridVisuals';

export type GridControl = SurfaceControl<GridVisual>;

/** What the controls of one view share. */
export interface GridControlContext {
  model: GridModel;
  layout: GridLayout;
  rotation: GridRotation;
  middleC: MiddleC;
  isMotionReduced: boolean;
  /** Emits the key of a control that a finger of this view pressed or left. */
  touchChanges: Listeners<[string]>;
}

export interface HeldPress {
  behavior: PointerBehavior;
  isTouched: () => boolean;
  /** Presses and releases, for a screen reader. */
  activate: () => void;
}

/** The lowest brightness setting keeps this much of a color. */
const MIN_BRIGHTNESS = 0.4;

export const TEMPO_KEY = 'tempo';

export function getLedKey(ledId: number): string {
  return `led ${ledId}`;
}

export function getFaderKey(faderIndex: number): string {
  return `fader ${faderIndex}`;
}

/** The screen color of drive levels `rgb` at the brightness that the host has set. */
export function getLedColor({ state }: GridModel, rgb: number): string {
  const dimming = 1 - getRegisterByte(state, 'brightness') / MAX_7_BIT;
  const color = getScreenColor(rgb);
  return dimming === 0 ? color : mixColors(color, UNLIT_PAD.color, dimming * (1 - MIN_BRIGHTNESS));
}

export function isTextShown(model: GridModel): boolean {
  return model.getSnapshot().scrollingText !== undefined;
}

export function getTextPixelVisual(model: GridModel, row: number, column: number): GridPadVisual {
  const color = model.scroller.getPixel(row, column);
  return color ? { kind: 'gridPad', fill: 'bright', color } : UNLIT_PAD;
}

/** Keeps the hold that `press` returns until the finger leaves the control of `key`. */
export function createHeldPress(
  { touchChanges }: GridControlContext,
  key: string,
  press: (strength: number) => Hold | undefined,
  options?: Pick<PressOptions, 'velocityHeight' | 'glideGroup'>
): HeldPress {
  let hold: Hold | undefined;
  return {
    isTouched: () => hold !== undefined,
    activate: () => press(1)?.release(),
    behavior: createPressBehavior({
      ...options,
      onPress(strength) {
        hold = press(strength);
        touchChanges.emit(key);
      },
      onRelease() {
        hold?.release();
        hold = undefined;
        touchChanges.emit(key);
      },
    }),
  };
}

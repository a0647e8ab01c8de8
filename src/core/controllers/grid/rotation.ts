import type { GridRotation } from '@/core/document/gridStateSchema';
import {
  getPadId,
  GRID_SIZE,
  SIDE_BUTTONS,
  TOP_BUTTONS,
} from '@/core/protocols/launchpad/protocol';

// These functions say which control of the device is at a screen position after the device has
// been turned by 90 degrees. `right` is clockwise.

const LAST_INDEX = GRID_SIZE - 1;
const { up, down, left, right, session, note, custom, capture } = TOP_BUTTONS;

/** The buttons that point up, down, left and right on screen. */
const ARROW_BUTTONS: Record<GridRotation, number[]> = {
  none: [up, down, left, right],
  right: [left, right, down, up],
  left: [right, left, up, down],
};

/** `row` counts from the bottom of the screen and `column` from its left. */
export function getRotatedPadId(rotation: GridRotation, row: number, column: number): number {
  if (rotation === 'right') return getPadId(column, LAST_INDEX - row);
  return rotation === 'left' ? getPadId(LAST_INDEX - column, row) : getPadId(row, column);
}

export function listRotatedTopButtons(rotation: GridRotation): number[] {
  return [...ARROW_BUTTONS[rotation], session, note, custom, capture];
}

/** Top to bottom when upright, otherwise left to right. */
export function listRotatedSideButtons(rotation: GridRotation): number[] {
  return rotation === 'right' ? [...SIDE_BUTTONS].reverse() : [...SIDE_BUTTONS];
}

/** `slotIndex` counts from the left or top of the screen; `isHorizontal` is the host's choice. */
export function getRotatedFaderIndex(
  rotation: GridRotation,
  isHorizontal: boolean,
  slotIndex: number
): number {
  const isReversed = rotation === (isHorizontal ? 'right' : 'left');
  return isReversed ? LAST_INDEX - slotIndex : slotIndex;
}

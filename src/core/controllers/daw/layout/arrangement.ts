import type { Rect } from '@/core/surface/geometry';
import { listConsecutive, NOTES, STRIP_COUNT } from '@/core/protocols/mackie/protocol';
import type { DawElement, DawViewState, ViewSwitch } from './elements';

export const GAP = 6;
export const DISPLAY_HEIGHT = 60;
export const TRANSPORT_HEIGHT = 60;
export const MASTER_WIDTH = 72;

export const ALL_STRIPS = listConsecutive(0, STRIP_COUNT);
export const TRANSPORT_NOTES = listConsecutive(NOTES.rewind, 5);
/** The function, view, modifier, automation, utility and mode buttons. */
const MORE_NOTES = listConsecutive(NOTES.firstFunction, NOTES.rewind - NOTES.firstFunction);

export interface Arrangement {
  /** Back to front. */
  elements: DawElement[];
  /** The strip displays, which a status notice covers. */
  displayFrame: Rect;
}

export function createMoreSwitch({ showsMore }: DawViewState): ViewSwitch {
  const change = { showsMore: !showsMore };
  return {
    label: 'More',
    icon: 'dots-grid',
    look: 'button',
    isSelected: showsMore,
    hiddenNotes: showsMore ? undefined : MORE_NOTES,
    change,
  };
}

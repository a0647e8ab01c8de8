import type { Rect } from '@/core/surface/geometry';
import type { StripButtonKind } from '@/core/protocols/mackie/protocol';
import { mapToCells } from '@/core/surface/splitRect';

export const BUTTON_GAP = 4;
export const BUTTON_HEIGHT = 44;

export type PanelTab = 'Function' | 'Auto' | 'View' | 'Utility' | 'Modes' | 'Jog';

/** Which controls one window shows. It is not part of the device, so two windows can differ. */
export interface DawViewState {
  /** A phone in portrait shows four strips, from this one. */
  firstStripIndex: number;
  showsMaster: boolean;
  showsMore: boolean;
  /** The one row of strip buttons on a phone in landscape. */
  stripButtonKind: StripButtonKind;
  panelTab: PanelTab;
}

export const INITIAL_VIEW_STATE: DawViewState = {
  firstStripIndex: 0,
  showsMaster: false,
  showsMore: false,
  stripButtonKind: 'mute',
  panelTab: 'Function',
};

/** A control that changes the view and sends nothing. */
export interface ViewSwitch {
  label: string;
  accessibilityLabel?: string;
  icon?: string;
  look: 'button' | 'tab' | 'segment';
  isSelected: boolean;
  /** The buttons that are behind this switch now. It names a latched modifier among them. */
  hiddenNotes?: readonly number[];
  change: Partial<DawViewState>;
}

export type DawElement = { frame: Rect } & (
  | { kind: 'button'; note: number }
  | { kind: 'fader'; index: number; hitFrame: Rect }
  | { kind: 'vpot' | 'meter' | 'display'; index: number }
  /** A compact strip has no number, and shows the hidden buttons' LEDs as dots. */
  | { kind: 'strip'; index: number; isCompact: boolean }
  | { kind: 'timecode' | 'jog' | 'card' | 'bezel' | 'masterLabel' }
  | { kind: 'heading'; text: string }
  | ({ kind: 'viewSwitch' } & ViewSwitch)
);

export function layoutButtons(
  rect: Rect,
  notes: readonly number[],
  columnCount?: number
): DawElement[] {
  return mapToCells(rect, notes, { columnCount, gap: BUTTON_GAP }, (note, frame) => ({
    kind: 'button',
    note,
    frame,
  }));
}

export function layoutViewSwitches(
  rect: Rect,
  switches: readonly ViewSwitch[],
  columnCount?: number
): DawElement[] {
  return mapToCells(rect, switches, { columnCount, gap: BUTTON_GAP }, (viewSwitch, frame) => ({
    kind: 'viewSwitch',
    ...viewSwitch,
    frame,
  }));
}

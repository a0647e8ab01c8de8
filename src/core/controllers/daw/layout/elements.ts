import type { Rect } from '@/core/surface/geometry';
import type { ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import { mapToCells } from '@/core/surface/splitRect';
import type { PanelTab, StripKeyKind } from './panels';

export const BUTTON_GAP = 4;
export const BUTTON_HEIGHT = 44;

/** Which controls one window shows. It is not part of the device, so two windows can differ. */
export interface DawViewState {
  /** Where not every strip fits, the page that has this strip is shown. */
  firstStripIndex: number;
  showsMaster: boolean;
  showsMore: boolean;
  /** The one row of strip buttons on a phone in landscape. */
  stripButtonKind: StripKeyKind;
  /** Absent: the panel's first tab. */
  panelTab?: PanelTab;
}

export const INITIAL_VIEW_STATE: DawViewState = {
  firstStripIndex: 0,
  showsMaster: false,
  showsMore: false,
  stripButtonKind: 'mute',
};

/** A control that changes the view and sends nothing. */
export interface ViewSwitch {
  label: string;
  accessibilityLabel?: string;
  icon?: string;
  look: 'button' | 'tab' | 'segment';
  isSelected: boolean;
  /** The buttons that are behind this switch now. It names a latched modifier among them. */
  hiddenIds?: readonly ButtonId[];
  change: Partial<DawViewState>;
}

export type DawElement = { frame: Rect } & (
  | { kind: 'button'; id: ButtonId }
  | { kind: 'fader'; index: number; hitFrame: Rect }
  | { kind: 'vpot' | 'meter' | 'display'; index: number }
  /** A compact strip has no number, and shows the hidden buttons' LEDs as dots. */
  | { kind: 'strip'; index: number; isCompact: boolean }
  | { kind: 'timecode' | 'mainDisplay' | 'bankPosition' | 'jog' | 'card' | 'bezel' | 'masterLabel' }
  | { kind: 'heading'; text: string }
  | ({ kind: 'viewSwitch' } & ViewSwitch)
);

export function layoutButtons(
  rect: Rect,
  ids: readonly ButtonId[],
  columnCount?: number
): DawElement[] {
  return mapToCells(rect, ids, { columnCount, gap: BUTTON_GAP }, (id, frame) => ({
    kind: 'button',
    id,
    frame,
  }));
}

/** Rows of equal height, each of which its buttons fill. */
export function layoutButtonRows(rect: Rect, rows: readonly (readonly ButtonId[])[]): DawElement[] {
  return mapToCells(rect, rows, { columnCount: 1, gap: BUTTON_GAP }, (ids, row) =>
    layoutButtons(row, ids)
  ).flat();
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

import {
  BUTTON_GROUPS,
  type ButtonId,
  type StripButtonKind,
} from '@/core/protocols/dawSurface/buttonIds';
import type { DawProtocolId } from '@/core/protocols/dawSurface/UnitProtocol';

export type PanelTab =
  'Function' | 'Auto' | 'View' | 'Utility' | 'Edit' | 'Keypad' | 'Plug-in' | 'Modes' | 'Jog';

export type StripKeyKind = Exclude<StripButtonKind, 'vpot'>;

/** The controls that a protocol's surface has, by the part of a layout that shows them. */
export interface Panel {
  /** The buttons of each strip, in order. */
  stripKinds: readonly StripKeyKind[];
  assignmentIds: readonly ButtonId[];
  /** On the master strip, where there is one. */
  displayIds: readonly ButtonId[];
  /** Beside the transport. */
  modeIds: readonly ButtonId[];
  /** The tabs in order, with their buttons. */
  tabs: Partial<Record<PanelTab, readonly ButtonId[]>>;
  hasMaster: boolean;
  hasMainDisplay: boolean;
}

export const BANK_IDS = ['bankLeft', 'bankRight'] as const;
export const CHANNEL_IDS = ['channelLeft', 'channelRight'] as const;

const HUI_MODE_IDS = [
  'returnToZero',
  'goToEnd',
  'cycle',
  'quickPunch',
  'online',
  'preRoll',
  'postRoll',
] as const;

export const PANELS: Record<DawProtocolId, Panel> = {
  mackie: {
    stripKinds: ['record', 'solo', 'mute', 'select'],
    assignmentIds: BUTTON_GROUPS.assignment,
    displayIds: ['flip', 'globalView', 'nameValue'],
    modeIds: BUTTON_GROUPS.mode,
    tabs: {
      Function: BUTTON_GROUPS.function,
      Auto: BUTTON_GROUPS.automation,
      View: BUTTON_GROUPS.view,
      Utility: BUTTON_GROUPS.utility,
      Modes: BUTTON_GROUPS.mode,
      Jog: [],
    },
    hasMaster: true,
    hasMainDisplay: false,
  },
  hui: {
    stripKinds: ['record', 'solo', 'mute', 'select', 'auto', 'insert'],
    assignmentIds: ['assignPan', 'sendA', 'sendB', 'sendC', 'sendD', 'sendE'],
    displayIds: ['flip', 'sendMute'],
    modeIds: HUI_MODE_IDS,
    tabs: {
      Auto: [
        'read',
        'touch',
        'latch',
        'write',
        'trim',
        'automationOff',
        'automationSuspend',
        'automationStatus',
        ...BUTTON_GROUPS.automationEnable,
      ],
      'Plug-in': ['pluginView', 'pluginAssign', 'pluginBypass', 'pluginCompare'],
      Edit: [...BUTTON_GROUPS.edit, 'undo', 'save'],
      Keypad: BUTTON_GROUPS.keypad,
      View: [...BUTTON_GROUPS.window, 'input', 'output', 'assign'],
      Function: BUTTON_GROUPS.function,
      Modes: HUI_MODE_IDS,
      Jog: [],
    },
    hasMaster: false,
    hasMainDisplay: true,
  },
};

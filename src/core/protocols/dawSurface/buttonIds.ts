// A button id names a control apart from any protocol's bytes, and is the key of a stored custom
// button. It follows the legend printed on hardware; a template may give the button another meaning.

/** The strips of one hardware unit, which has a port pair of its own. */
export const UNIT_STRIP_COUNT = 8;
export const MAX_STRIP_COUNT = 2 * UNIT_STRIP_COUNT;

export const STRIP_BUTTON_KINDS = [
  'record',
  'solo',
  'mute',
  'select',
  'vpot',
  'auto',
  'insert',
] as const;
export type StripButtonKind = (typeof STRIP_BUTTON_KINDS)[number];

export const BUTTON_GROUPS = {
  assignment: [
    'assignTrack',
    'assignSend',
    'assignPan',
    'assignPlugin',
    'assignEq',
    'assignInstrument',
  ],
  routing: ['sendA', 'sendB', 'sendC', 'sendD', 'sendE', 'input', 'output', 'assign', 'sendMute'],
  bank: ['bankLeft', 'bankRight', 'channelLeft', 'channelRight'],
  display: ['flip', 'globalView', 'nameValue', 'timeFormat'],
  function: ['f1', 'f2', 'f3', 'f4', 'f5', 'f6', 'f7', 'f8'],
  view: [
    'viewMidi',
    'viewInputs',
    'viewAudio',
    'viewInstruments',
    'viewAux',
    'viewBusses',
    'viewOutputs',
    'viewUser',
  ],
  window: [
    'mixWindow',
    'editWindow',
    'transportWindow',
    'memoryWindow',
    'statusWindow',
    'pluginWindow',
  ],
  modifier: ['shift', 'option', 'control', 'command'],
  automation: ['read', 'write', 'trim', 'touch', 'latch', 'group'],
  automationState: ['automationOff', 'automationSuspend', 'automationStatus'],
  automationEnable: [
    'enableFader',
    'enablePan',
    'enableMute',
    'enableSend',
    'enableSendMute',
    'enablePlugin',
  ],
  utility: ['save', 'undo', 'cancel', 'enter'],
  edit: [
    'cut',
    'copy',
    'paste',
    'delete',
    'separate',
    'capture',
    'editMode',
    'editTool',
    'markIn',
    'markOut',
  ],
  plugin: [
    'parameter1',
    'parameter2',
    'parameter3',
    'parameter4',
    'pluginView',
    'pluginAssign',
    'pluginBypass',
    'pluginCompare',
  ],
  keypad: [
    'keypad0',
    'keypad1',
    'keypad2',
    'keypad3',
    'keypad4',
    'keypad5',
    'keypad6',
    'keypad7',
    'keypad8',
    'keypad9',
    'keypadPoint',
    'keypadPlus',
    'keypadMinus',
    'keypadMultiply',
    'keypadDivide',
    'keypadEquals',
    'keypadClear',
    'keypadEnter',
  ],
  mode: ['marker', 'nudge', 'cycle', 'drop', 'replace', 'click', 'globalSolo'],
  locate: ['returnToZero', 'goToEnd', 'online', 'quickPunch', 'preRoll', 'postRoll'],
  transport: ['rewind', 'forward', 'stop', 'play', 'record'],
  cursor: ['up', 'down', 'left', 'right'],
  wheel: ['zoom', 'scrub'],
} as const;

export type PanelButtonId = (typeof BUTTON_GROUPS)[keyof typeof BUTTON_GROUPS][number];
/** The number counts strips from 1, as in "mute12". */
export type StripButtonId = `${StripButtonKind}${number}`;
export type ButtonId = PanelButtonId | StripButtonId;
export type LedId = ButtonId | 'smpteLed' | 'feetLed' | 'beatsLed' | 'soloLed';

export interface StripButton {
  kind: StripButtonKind;
  stripIndex: number;
}

export function getStripButtonId(kind: StripButtonKind, stripIndex: number): StripButtonId {
  return `${kind}${stripIndex + 1}`;
}

const STRIP_BUTTONS = new Map<LedId, StripButton>(
  STRIP_BUTTON_KINDS.flatMap((kind) =>
    Array.from(
      { length: MAX_STRIP_COUNT },
      (_, stripIndex) => [getStripButtonId(kind, stripIndex), { kind, stripIndex }] as const
    )
  )
);

export const BUTTON_IDS = [
  ...STRIP_BUTTONS.keys(),
  ...Object.values(BUTTON_GROUPS).flat(),
] as readonly ButtonId[];

export function findStripButton(id: LedId): StripButton | undefined {
  return STRIP_BUTTONS.get(id);
}

export function isButtonId(text: string): text is ButtonId {
  return (BUTTON_IDS as readonly string[]).includes(text);
}

/** `Object.entries` for a record whose keys are button ids. */
export function listButtonEntries<TValue>(
  record: Readonly<Partial<Record<ButtonId, TValue>>>
): [ButtonId, TValue][] {
  return Object.entries(record) as [ButtonId, TValue][];
}

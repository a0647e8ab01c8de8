import { getStripButtonId, type LedId, UNIT_STRIP_COUNT } from '../dawSurface/buttonIds';

export interface SwitchAddress {
  zone: number;
  port: number;
}

type Ports = readonly (LedId | undefined)[];

/** Ports 1..7 of a strip's zone. Port 0 is its fader touch. */
const STRIP_PORTS = ['select', 'mute', 'solo', 'auto', 'vpot', 'insert', 'record'] as const;

/** By zone, then by port. The monitor and relay zones, and each `undefined`, have no control here. */
const PANEL_ZONES: Record<number, Ports> = {
  0x08: ['control', 'shift', 'editMode', 'undo', 'command', 'option', 'editTool', 'save'],
  0x09: [
    'mixWindow',
    'editWindow',
    'transportWindow',
    'memoryWindow',
    'statusWindow',
    'pluginWindow',
  ],
  0x0a: ['channelLeft', 'bankLeft', 'channelRight', 'bankRight'],
  0x0b: ['output', 'input', 'assignPan', 'sendE', 'sendD', 'sendC', 'sendB', 'sendA'],
  0x0c: ['assign', undefined, 'automationSuspend', 'flip', 'sendMute'],
  0x0d: ['down', 'left', 'zoom', 'right', 'up', 'scrub'],
  0x0e: [undefined, 'rewind', 'forward', 'stop', 'play', 'record'],
  0x0f: ['returnToZero', 'goToEnd', 'online', 'cycle', 'quickPunch'],
  0x10: [undefined, 'preRoll', 'markIn', 'markOut', 'postRoll'],
  0x13: [
    'keypad0',
    'keypad1',
    'keypad4',
    'keypad2',
    'keypad5',
    'keypadPoint',
    'keypad3',
    'keypad6',
  ],
  0x14: ['keypadEnter', 'keypadPlus'],
  0x15: [
    'keypad7',
    'keypad8',
    'keypad9',
    'keypadMinus',
    'keypadClear',
    'keypadEquals',
    'keypadDivide',
    'keypadMultiply',
  ],
  0x16: ['smpteLed', 'feetLed', 'beatsLed', 'soloLed'],
  0x17: ['enablePlugin', 'enablePan', 'enableFader', 'enableSendMute', 'enableSend', 'enableMute'],
  0x18: ['trim', 'latch', 'read', 'automationOff', 'write', 'touch'],
  0x19: [undefined, undefined, 'automationStatus'],
  0x1a: ['paste', 'cut', 'capture', 'delete', 'copy', 'separate'],
  0x1b: ['f1', 'f2', 'f3', 'f4', 'f5', 'f6', 'f7', 'f8'],
  0x1c: [
    'pluginView',
    'pluginAssign',
    'parameter1',
    'parameter2',
    'parameter3',
    'parameter4',
    'pluginBypass',
    'pluginCompare',
  ],
};

const ZONES = new Map<number, Ports>([
  ...Array.from({ length: UNIT_STRIP_COUNT }, (_, stripIndex): [number, Ports] => [
    stripIndex,
    [undefined, ...STRIP_PORTS.map((kind) => getStripButtonId(kind, stripIndex))],
  ]),
  ...Object.entries(PANEL_ZONES).map(([zone, ports]): [number, Ports] => [Number(zone), ports]),
]);

const ADDRESSES_BY_ID = new Map(
  [...ZONES].flatMap(([zone, ports]) =>
    ports.flatMap((id, port) => (id ? [[id, { zone, port }] as const] : []))
  )
);

/** An LED has the address of its switch. */
export function findSwitchId({ zone, port }: SwitchAddress): LedId | undefined {
  return ZONES.get(zone)?.[port];
}

export function findSwitchAddress(id: LedId): SwitchAddress | undefined {
  return ADDRESSES_BY_ID.get(id);
}

export const ZONE_CONTROLLERS = { toHost: 0x0f, toSurface: 0x0c } as const;
/** The port follows its zone, and a fader's low byte its high byte, on this controller further. */
export const SECOND_CONTROLLER_OFFSET = 0x20;
/** In a port byte: pressed, or lit. */
export const PORT_ON_BIT = 0x40;
export const PORT_MASK = 0x07;
export const FADER_TOUCH_PORT = 0;

export const JOG_CONTROLLER = 0x0d;
export const RING_BASE_CONTROLLER = 0x10;
export const VPOT_BASE_CONTROLLER = 0x40;
/** The V-pots after the eight strips. The scroll knob follows them and has no ring. */
export const PARAMETER_COUNT = 4;

export const SYSEX_HEADER = [0xf0, 0x00, 0x00, 0x66, 0x05, 0x00] as const;
export const SYSEX_COMMANDS = { smallText: 0x10, timeDigits: 0x11, mainText: 0x12 } as const;

export const SMALL_TEXT_LENGTH = 4;
export const MAIN_BLOCK_LENGTH = 10;
export const MAIN_ROW_LENGTH = 40;
export const TIME_DIGIT_COUNT = 8;
export const CLIP_LEVEL = 0x0c;

/** The host pings every second. */
export const PING_TIMEOUT_MS = 3_000;

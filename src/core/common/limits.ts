export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 120;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_HELP_TEXT_LENGTH = 2_000;
export const MAX_PAGE_COUNT = 512;
export const MAX_RULES_PER_PAGE = 32;
export const MAX_MODULES_PER_PAGE = 1_000;
export const MAX_MODULES_PER_CONTROLLER = 64_000;
export const MAX_EVENTS_PER_MODULE = 32;
export const MAX_KEYSWITCH_ENTRIES = 512;
export const MAX_STEP_LIST_ENTRIES = 1_024;
export const MAX_OSC_ARGUMENTS = 16;
export const MAX_SYSEX_INTERVAL_MS = 500;
export const MAX_DUMP_REQUEST_COUNT = 256;
export const MAX_DUMP_REPLY_COUNT = 16;
export const MAX_DUMP_MESSAGE_COUNT = 64;
export const MAX_EVENT_DELAY_MS = 10_000;
export const MAX_TRACK_COUNT = 2_000;
export const MAX_PRESET_SLOT = 128;
export const MAX_FADE_MS = 60_000;
export const MAX_LFO_COUNT = 32;
export const MAX_SET_LIST_COUNT = 32;
export const MAX_SONGS_PER_SET_LIST = 256;
export const MAX_SONG_KEY_LENGTH = 16;
export const MAX_CUE_LENGTH = 240;
/** The largest page side, in grid units. */
export const MAX_PAGE_SIZE = 1_024;
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_DECOMPRESSED_BYTES = 64 * 1024 * 1024;
export const MAX_NESTING_DEPTH = 64;
/** The most members of one list or object in a controller file. */
export const MAX_JSON_MEMBERS = 100_000;
export const MAX_IMAGE_SIDE_PIXELS = 2_732;
export const MAX_CHORD_NOTES = 16;
export const MAX_STRUM_MS = 500;
export const MAX_LIVE_TRACK_COUNT = 2_000;
export const MAX_LIVE_SCENE_COUNT = 1_000;

/** Points per grid unit when a page is shown at 100%. */
export const LAYOUT_UNIT = 12;
export const DEFAULT_PAGE_WIDTH = 96;
export const DEFAULT_PAGE_HEIGHT = 62;

import { BUTTON_GROUPS } from '@/core/protocols/dawSurface/buttonIds';
import type { ButtonLayer, ButtonRow } from '../DawTemplate';

export const STANDARD_MODIFIER_IDS = BUTTON_GROUPS.modifier;

export const BANK_ROW: ButtonRow = {
  labels: { bankLeft: 'Bank Left', bankRight: 'Bank Right' },
  description: 'Show the previous or next bank of tracks.',
};

export const CHANNEL_ROW: ButtonRow = {
  labels: { channelLeft: 'Channel Left', channelRight: 'Channel Right' },
  description: 'Move the strips by one track.',
};

export const FLIP_ROW: ButtonRow = {
  labels: { flip: 'Flip' },
  description: 'Swap what the faders and the V-pots control.',
};

export const NAME_VALUE_ROW: ButtonRow = {
  labels: { nameValue: 'Name/Value' },
  description: 'Show names or values on the displays.',
};

export const TIME_FORMAT_ROW: ButtonRow = {
  labels: { timeFormat: 'SMPTE/Beats' },
  description: 'Show the position as timecode or as bars and beats.',
};

export const ASSIGNMENT_ROW: ButtonRow = {
  labels: {
    assignTrack: 'Track',
    assignSend: 'Send',
    assignPan: 'Pan',
    assignPlugin: 'Plug-in',
    assignEq: 'EQ',
    assignInstrument: 'Instrument',
  },
  description: 'Choose what the V-pots control.',
};

export const MODIFIER_ROW: ButtonRow = {
  labels: { shift: 'Shift', option: 'Option', control: 'Control', command: 'Cmd/Alt' },
  description: 'Give other buttons a second function.',
};

export const UNDO_ROW: ButtonRow = {
  labels: { undo: 'Undo' },
  description: 'Undo the last change.',
};

export const DIALOG_ROW: ButtonRow = {
  labels: { cancel: 'Cancel', enter: 'Enter' },
  description: 'Answer a dialog.',
};

export const LOOP_ROW: ButtonRow = {
  labels: { cycle: 'Loop' },
  description: 'Loop playback.',
};

export const CLICK_ROW: ButtonRow = {
  labels: { click: 'Click' },
  description: 'Turn the metronome on or off.',
};

export const SHUTTLE_ROW: ButtonRow = {
  labels: { rewind: 'Rewind', forward: 'Forward' },
  description: 'Move the playhead backward or forward.',
};

export const TRANSPORT_ROW: ButtonRow = {
  labels: { stop: 'Stop', play: 'Play', record: 'Record' },
  description: 'Stop, play and record.',
};

export const CURSOR_ROW: ButtonRow = {
  labels: { up: 'Up', down: 'Down', left: 'Left', right: 'Right' },
  description: 'Move around the project.',
};

export const ZOOM_ROW: ButtonRow = {
  labels: { zoom: 'Zoom' },
  description: 'Make the arrow buttons zoom.',
};

export const SCRUB_ROW: ButtonRow = {
  labels: { scrub: 'Scrub' },
  description: 'Make the jog wheel scrub the audio.',
};

/** The cursor buttons while the Zoom LED is on. */
export const ZOOM_LAYER: ButtonLayer = {
  name: 'Zoom mode',
  condition: { ledId: 'zoom' },
  labels: { up: 'Zoom Up', down: 'Zoom Down', left: 'Zoom Left', right: 'Zoom Right' },
};

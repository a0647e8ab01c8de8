import type { ButtonLayer, ButtonRow } from '../DawTemplate';

export const STANDARD_MODIFIER_NOTES = [0x46, 0x47, 0x48, 0x49];

export const BANK_ROW: ButtonRow = {
  note: 0x2e,
  labels: ['Bank Left', 'Bank Right'],
  description: 'Show the previous or next eight tracks.',
};

export const CHANNEL_ROW: ButtonRow = {
  note: 0x30,
  labels: ['Channel Left', 'Channel Right'],
  description: 'Move the strips by one track.',
};

export const FLIP_ROW: ButtonRow = {
  note: 0x32,
  labels: ['Flip'],
  description: 'Swap what the faders and the V-pots control.',
};

export const NAME_VALUE_ROW: ButtonRow = {
  note: 0x34,
  labels: ['Name/Value'],
  description: 'Show names or values on the displays.',
};

export const TIME_FORMAT_ROW: ButtonRow = {
  note: 0x35,
  labels: ['SMPTE/Beats'],
  description: 'Show the position as timecode or as bars and beats.',
};

export const ASSIGNMENT_ROW: ButtonRow = {
  note: 0x28,
  labels: ['Track', 'Send', 'Pan', 'Plug-in', 'EQ', 'Instrument'],
  description: 'Choose what the V-pots control.',
};

export const MODIFIER_ROW: ButtonRow = {
  note: 0x46,
  labels: ['Shift', 'Option', 'Control', 'Cmd/Alt'],
  description: 'Give other buttons a second function.',
};

export const UNDO_ROW: ButtonRow = {
  note: 0x51,
  labels: ['Undo'],
  description: 'Undo the last change.',
};

export const DIALOG_ROW: ButtonRow = {
  note: 0x52,
  labels: ['Cancel', 'Enter'],
  description: 'Answer a dialog.',
};

export const LOOP_ROW: ButtonRow = {
  note: 0x56,
  labels: ['Loop'],
  description: 'Loop playback.',
};

export const CLICK_ROW: ButtonRow = {
  note: 0x59,
  labels: ['Click'],
  description: 'Turn the metronome on or off.',
};

export const SHUTTLE_ROW: ButtonRow = {
  note: 0x5b,
  labels: ['Rewind', 'Forward'],
  description: 'Move the playhead backward or forward.',
};

export const TRANSPORT_ROW: ButtonRow = {
  note: 0x5d,
  labels: ['Stop', 'Play', 'Record'],
  description: 'Stop, play and record.',
};

export const CURSOR_ROW: ButtonRow = {
  note: 0x60,
  labels: ['Up', 'Down', 'Left', 'Right'],
  description: 'Move around the project.',
};

export const ZOOM_ROW: ButtonRow = {
  note: 0x64,
  labels: ['Zoom'],
  description: 'Make the arrow buttons zoom.',
};

export const SCRUB_ROW: ButtonRow = {
  note: 0x65,
  labels: ['Scrub'],
  description: 'Make the jog wheel scrub the audio.',
};

/** The cursor buttons while the Zoom LED is on. */
export const ZOOM_LAYER: ButtonLayer = {
  name: 'Zoom mode',
  condition: { ledNote: 0x64 },
  labels: { 0x60: 'Zoom Up', 0x61: 'Zoom Down', 0x62: 'Zoom Left', 0x63: 'Zoom Right' },
};

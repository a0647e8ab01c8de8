import type { ButtonRow } from './DawTemplate';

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
export const ZOOM_LAYER = {
  name: 'Zoom mode',
  condition: { ledNote: 0x64 },
  labels: { 0x60: 'Zoom Up', 0x61: 'Zoom Down', 0x62: 'Zoom Left', 0x63: 'Zoom Right' },
};

import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CURSOR_ROW,
  FLIP_ROW,
  SCRUB_ROW,
  SHUTTLE_ROW,
  STANDARD_MODIFIER_NOTES,
  TRANSPORT_ROW,
  ZOOM_ROW,
} from '../standardButtons';

export const LUNA_TEMPLATE: DawTemplate = {
  id: 'luna',
  name: 'LUNA',
  color: '#A988FF',
  isVerified: false,
  modifierNotes: STANDARD_MODIFIER_NOTES,
  setupSteps: [
    'Open Settings > Controllers.',
    "In a MIDI control surface row, choose this device's MIDI port as the input and the output.",
    'Turn that row on.',
  ],
  tips: ['LUNA works with up to six surfaces at once.'],
  rows: [
    {
      note: 0x29,
      labels: ['Send', 'Pan', 'Plug-in'],
      description: 'Choose what the V-pots control.',
    },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    {
      note: 0x46,
      labels: ['Shift', 'Option', 'Control', 'Cmd/Alt'],
      description: 'Give other buttons a second function.',
    },
    {
      note: 0x4a,
      labels: ['Read/Off', 'Write', 'Trim', 'Touch', 'Latch'],
      description: 'Set the automation mode.',
    },
    {
      note: 0x50,
      labels: ['Save', 'Undo'],
      description: 'Save the session, or undo the last change.',
    },
    { note: 0x54, labels: ['Marker'], description: 'Work with markers.', isHeld: true },
    { note: 0x56, labels: ['Loop'], description: 'Loop playback.' },
    { note: 0x59, labels: ['Click'], description: 'Turn the metronome on or off.' },
    { note: 0x5a, labels: ['Solo'], description: 'Clear every solo.' },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    ZOOM_ROW,
    SCRUB_ROW,
  ],
  layers: [],
};

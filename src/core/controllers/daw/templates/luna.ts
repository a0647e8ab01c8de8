import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CLICK_ROW,
  CURSOR_ROW,
  FLIP_ROW,
  LOOP_ROW,
  MODIFIER_ROW,
  SCRUB_ROW,
  SHUTTLE_ROW,
  STANDARD_MODIFIER_IDS,
  TRANSPORT_ROW,
  ZOOM_ROW,
} from './standardButtons';

export const LUNA_TEMPLATE: DawTemplate = {
  id: 'luna',
  name: 'LUNA',
  color: '#A988FF',
  isVerified: false,
  modifierIds: STANDARD_MODIFIER_IDS,
  setupSteps: [
    'Open Settings > Controllers.',
    "In a MIDI control surface row, choose this device's MIDI port as the input and the output.",
    'Turn that row on.',
  ],
  tips: ['LUNA works with up to six surfaces at once.'],
  rows: [
    {
      labels: { assignSend: 'Send', assignPan: 'Pan', assignPlugin: 'Plug-in' },
      description: 'Choose what the V-pots control.',
    },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    MODIFIER_ROW,
    {
      labels: { read: 'Read/Off', write: 'Write', trim: 'Trim', touch: 'Touch', latch: 'Latch' },
      description: 'Set the automation mode.',
    },
    {
      labels: { save: 'Save', undo: 'Undo' },
      description: 'Save the session, or undo the last change.',
    },
    { labels: { marker: 'Marker' }, description: 'Work with markers.', isHeld: true },
    LOOP_ROW,
    CLICK_ROW,
    { labels: { globalSolo: 'Solo' }, description: 'Clear every solo.' },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    ZOOM_ROW,
    SCRUB_ROW,
  ],
  layers: [],
};

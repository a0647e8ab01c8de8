import type { DawTemplate } from '../DawTemplate';
import {
  ASSIGNMENT_ROW,
  BANK_ROW,
  CHANNEL_ROW,
  CURSOR_ROW,
  FLIP_ROW,
  SCRUB_ROW,
  SHUTTLE_ROW,
  STANDARD_MODIFIER_IDS,
  TRANSPORT_ROW,
  ZOOM_ROW,
} from './standardButtons';

export const AUDITION_TEMPLATE: DawTemplate = {
  id: 'audition',
  name: 'Audition',
  color: '#A988FF',
  isVerified: false,
  modifierIds: STANDARD_MODIFIER_IDS,
  setupSteps: [
    'Open Preferences > Control Surface and set Device Class to Mackie Control.',
    "Click Configure, then Add, and choose this device's MIDI port as the input and the output.",
    'Use Button Assignments to choose what the other buttons do.',
  ],
  tips: ['The strips control the multitrack editor.'],
  rows: [
    ASSIGNMENT_ROW,
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    ZOOM_ROW,
    SCRUB_ROW,
  ],
  layers: [],
};

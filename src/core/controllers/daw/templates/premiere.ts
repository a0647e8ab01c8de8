import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  SHUTTLE_ROW,
  STANDARD_MODIFIER_NOTES,
  TRANSPORT_ROW,
} from './standardButtons';

export const PREMIERE_TEMPLATE: DawTemplate = {
  id: 'premiere',
  name: 'Premiere',
  color: '#A988FF',
  isVerified: false,
  modifierNotes: STANDARD_MODIFIER_NOTES,
  setupSteps: [
    'Open Preferences > Control Surface, click Add, and set Device Class to Mackie.',
    "Click Settings > Configure > Add, and choose this device's MIDI port as the input and the output.",
    'Use Button Assignments to choose what the other buttons do.',
  ],
  tips: [
    'The faders control either the Audio Track Mixer or the Audio Clip Mixer. Assign a button to switch between them.',
  ],
  rows: [
    { note: 0x28, labels: ['Track'], description: 'Put track settings on the V-pots.' },
    { note: 0x2a, labels: ['Pan'], description: 'Put pan or balance on the V-pots.' },
    BANK_ROW,
    CHANNEL_ROW,
    SHUTTLE_ROW,
    TRANSPORT_ROW,
  ],
  layers: [],
};

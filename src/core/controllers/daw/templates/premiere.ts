import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  SHUTTLE_ROW,
  STANDARD_MODIFIER_IDS,
  TRANSPORT_ROW,
} from './standardButtons';

export const PREMIERE_TEMPLATE: DawTemplate = {
  id: 'premiere',
  name: 'Premiere',
  color: '#A988FF',
  isVerified: false,
  modifierIds: STANDARD_MODIFIER_IDS,
  setupSteps: [
    'Open Preferences > Control Surface, click Add, and set Device Class to Mackie.',
    "Click Settings > Configure > Add, and choose this device's MIDI port as the input and the output.",
    'Use Button Assignments to choose what the other buttons do.',
  ],
  tips: [
    'The faders control either the Audio Track Mixer or the Audio Clip Mixer. Assign a button to switch between them.',
  ],
  rows: [
    { labels: { assignTrack: 'Track' }, description: 'Put track settings on the V-pots.' },
    { labels: { assignPan: 'Pan' }, description: 'Put pan or balance on the V-pots.' },
    BANK_ROW,
    CHANNEL_ROW,
    SHUTTLE_ROW,
    TRANSPORT_ROW,
  ],
  layers: [],
};

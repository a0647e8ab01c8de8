import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CURSOR_ROW,
  FLIP_ROW,
  LOOP_ROW,
  MODIFIER_ROW,
  SCRUB_ROW,
  SHUTTLE_ROW,
  STANDARD_MODIFIER_NOTES,
  TRANSPORT_ROW,
  ZOOM_ROW,
} from './standardButtons';

export const VEGAS_TEMPLATE: DawTemplate = {
  id: 'vegas',
  name: 'Vegas',
  color: '#38C8F2',
  isVerified: false,
  modifierNotes: STANDARD_MODIFIER_NOTES,
  setupSteps: [
    'Open Options > Preferences > External Control & Automation.',
    "Add Mackie Control to the active devices, and choose this device's MIDI port as its input and output.",
    'Turn on Options > External Control. Without it the displays work but nothing responds.',
  ],
  tips: ['Touching a fader starts writing automation, and letting go ends it.'],
  rows: [
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    {
      note: 0x33,
      labels: ['Video'],
      description: 'Show the video tracks, with opacity on the faders.',
    },
    {
      note: 0x34,
      labels: ['Meters', 'Time Format'],
      description: 'Show meters, or change the time format.',
    },
    {
      note: 0x36,
      labels: ['F1', 'F2', 'F3', 'F4', 'F5', 'F6', 'F7', 'F8'],
      description: 'Your own commands.',
    },
    MODIFIER_ROW,
    {
      note: 0x4a,
      labels: ['Automation'],
      description: 'Make the faders edit automation envelopes instead of trim levels.',
    },
    {
      note: 0x50,
      labels: ['Save', 'Undo'],
      description: 'Save the project, or undo the last change.',
    },
    { note: 0x52, labels: ['Cancel', 'OK'], description: 'Answer a dialog.' },
    { note: 0x54, labels: ['Marker', 'Region'], description: 'Insert a marker or a region.' },
    LOOP_ROW,
    {
      note: 0x57,
      labels: ['Mark In', 'Mark Out'],
      description: 'Set the start or the end of the selection.',
    },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    ZOOM_ROW,
    SCRUB_ROW,
  ],
  layers: [],
};

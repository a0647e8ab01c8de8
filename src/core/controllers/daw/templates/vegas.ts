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
  STANDARD_MODIFIER_IDS,
  TRANSPORT_ROW,
  ZOOM_ROW,
} from './standardButtons';

export const VEGAS_TEMPLATE: DawTemplate = {
  id: 'vegas',
  name: 'Vegas',
  color: '#38C8F2',
  isVerified: false,
  modifierIds: STANDARD_MODIFIER_IDS,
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
      labels: { globalView: 'Video' },
      description: 'Show the video tracks, with opacity on the faders.',
    },
    {
      labels: { nameValue: 'Meters', timeFormat: 'Time Format' },
      description: 'Show meters, or change the time format.',
    },
    {
      labels: { f1: 'F1', f2: 'F2', f3: 'F3', f4: 'F4', f5: 'F5', f6: 'F6', f7: 'F7', f8: 'F8' },
      description: 'Your own commands.',
    },
    MODIFIER_ROW,
    {
      labels: { read: 'Automation' },
      description: 'Make the faders edit automation envelopes instead of trim levels.',
    },
    {
      labels: { save: 'Save', undo: 'Undo' },
      description: 'Save the project, or undo the last change.',
    },
    { labels: { cancel: 'Cancel', enter: 'OK' }, description: 'Answer a dialog.' },
    { labels: { marker: 'Marker', nudge: 'Region' }, description: 'Insert a marker or a region.' },
    LOOP_ROW,
    {
      labels: { drop: 'Mark In', replace: 'Mark Out' },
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

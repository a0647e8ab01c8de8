import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CURSOR_ROW,
  FLIP_ROW,
  LOOP_ROW,
  SHUTTLE_ROW,
  STANDARD_MODIFIER_NOTES,
  TIME_FORMAT_ROW,
  TRANSPORT_ROW,
} from './standardButtons';

export const LIVE_TEMPLATE: DawTemplate = {
  id: 'live',
  name: 'Ableton Live',
  color: '#FFC247',
  unityValue: 13925,
  isVerified: false,
  modifierNotes: STANDARD_MODIFIER_NOTES,
  setupSteps: [
    'Open Settings > Link, Tempo & MIDI.',
    'In a free Control Surface row, choose MackieControl.',
    "Choose this device's MIDI port as that row's Input and Output.",
  ],
  tips: ['Live 12 changed some Mackie Control buttons, so a few may differ from these labels.'],
  rows: [
    {
      note: 0x28,
      labels: ['I/O', 'Send', 'Pan', 'Plug-in'],
      description: "Put routing, the selected track's sends, pan or devices on the V-pots.",
    },
    {
      note: 0x2c,
      labels: ['Previous Page', 'Next Page'],
      description: 'Turn the parameter pages.',
    },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    { note: 0x33, labels: ['Returns'], description: 'Show the return tracks.' },
    { note: 0x34, labels: ['Meter'], description: 'Show meters on the displays.' },
    TIME_FORMAT_ROW,
    {
      note: 0x36,
      labels: ['F1', 'F2', 'F3', 'F4', 'F5', 'F6', 'F7', 'F8'],
      description: 'Free for your own MIDI mappings.',
    },
    {
      note: 0x3e,
      labels: ['F9', 'F10', 'F11', 'F12', 'F13', 'F14', 'F15', 'F16'],
      description: 'No built-in function.',
    },
    {
      note: 0x46,
      labels: ['Shift', 'Option', 'Control', 'Alt'],
      description: 'Modifiers. Control lets you arm or solo several tracks.',
    },
    {
      note: 0x4a,
      labels: ['Session/Arrange', 'Clip/Device'],
      description: 'Switch the main view or the detail view.',
    },
    { note: 0x4c, labels: ['Undo'], description: 'Undo the last change.' },
    { note: 0x4d, labels: ['Browser', 'Detail'], description: 'Show or hide that panel.' },
    { note: 0x4f, labels: ['Redo'], description: 'Redo the last change.' },
    {
      note: 0x50,
      labels: ['Back to Arrangement'],
      description: 'Play the Arrangement instead of Session clips.',
    },
    { note: 0x51, labels: ['Draw'], description: 'Turn Draw Mode on or off.' },
    { note: 0x52, labels: ['Marker'], description: 'Set or delete a locator.' },
    { note: 0x53, labels: ['Follow'], description: 'Scroll with the playhead.' },
    { note: 0x54, labels: ['Previous Locator', 'Next Locator'], description: 'Jump to a locator.' },
    LOOP_ROW,
    {
      note: 0x57,
      labels: ['Punch In', 'Punch Out'],
      description: 'Turn punch recording on or off.',
    },
    { note: 0x59, labels: ['Home', 'End'], description: 'Go to the start or the end.' },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    {
      note: 0x64,
      labels: ['Zoom', 'Scrub'],
      description:
        'In Session View, launch the selected clip or scene. In Arrangement View, zoom or scrub.',
    },
  ],
  layers: [
    {
      name: 'Shift',
      condition: { heldNote: 0x46 },
      labels: { 0x2e: 'First Bank', 0x2f: 'Last Bank', 0x30: 'First Track', 0x31: 'Last Track' },
    },
  ],
};

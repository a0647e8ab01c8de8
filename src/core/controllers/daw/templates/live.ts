import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CURSOR_ROW,
  FLIP_ROW,
  LOOP_ROW,
  SHUTTLE_ROW,
  STANDARD_MODIFIER_IDS,
  TIME_FORMAT_ROW,
  TRANSPORT_ROW,
} from './standardButtons';

export const LIVE_TEMPLATE: DawTemplate = {
  id: 'live',
  name: 'Ableton Live',
  color: '#FFC247',
  unityValue: 13925,
  isVerified: false,
  modifierIds: STANDARD_MODIFIER_IDS,
  setupSteps: [
    'Open Settings > Link, Tempo & MIDI.',
    'In a free Control Surface row, choose MackieControl.',
    "Choose this device's MIDI port as that row's Input and Output.",
  ],
  tips: ['Live 12 changed some Mackie Control buttons, so a few may differ from these labels.'],
  rows: [
    {
      labels: { assignTrack: 'I/O', assignSend: 'Send', assignPan: 'Pan', assignPlugin: 'Plug-in' },
      description: "Put routing, the selected track's sends, pan or devices on the V-pots.",
    },
    {
      labels: { assignEq: 'Previous Page', assignInstrument: 'Next Page' },
      description: 'Turn the parameter pages.',
    },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    { labels: { globalView: 'Returns' }, description: 'Show the return tracks.' },
    { labels: { nameValue: 'Meter' }, description: 'Show meters on the displays.' },
    TIME_FORMAT_ROW,
    {
      labels: { f1: 'F1', f2: 'F2', f3: 'F3', f4: 'F4', f5: 'F5', f6: 'F6', f7: 'F7', f8: 'F8' },
      description: 'Free for your own MIDI mappings.',
    },
    {
      labels: {
        viewMidi: 'F9',
        viewInputs: 'F10',
        viewAudio: 'F11',
        viewInstruments: 'F12',
        viewAux: 'F13',
        viewBusses: 'F14',
        viewOutputs: 'F15',
        viewUser: 'F16',
      },
      description: 'No built-in function.',
    },
    {
      labels: { shift: 'Shift', option: 'Option', control: 'Control', command: 'Alt' },
      description: 'Modifiers. Control lets you arm or solo several tracks.',
    },
    {
      labels: { read: 'Session/Arrange', write: 'Clip/Device' },
      description: 'Switch the main view or the detail view.',
    },
    { labels: { trim: 'Undo' }, description: 'Undo the last change.' },
    { labels: { touch: 'Browser', latch: 'Detail' }, description: 'Show or hide that panel.' },
    { labels: { group: 'Redo' }, description: 'Redo the last change.' },
    {
      labels: { save: 'Back to Arrangement' },
      description: 'Play the Arrangement instead of Session clips.',
    },
    { labels: { undo: 'Draw' }, description: 'Turn Draw Mode on or off.' },
    { labels: { cancel: 'Marker' }, description: 'Set or delete a locator.' },
    { labels: { enter: 'Follow' }, description: 'Scroll with the playhead.' },
    {
      labels: { marker: 'Previous Locator', nudge: 'Next Locator' },
      description: 'Jump to a locator.',
    },
    LOOP_ROW,
    {
      labels: { drop: 'Punch In', replace: 'Punch Out' },
      description: 'Turn punch recording on or off.',
    },
    { labels: { click: 'Home', globalSolo: 'End' }, description: 'Go to the start or the end.' },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    {
      labels: { zoom: 'Zoom', scrub: 'Scrub' },
      description:
        'In Session View, launch the selected clip or scene. In Arrangement View, zoom or scrub.',
    },
  ],
  layers: [
    {
      name: 'Shift',
      condition: { heldId: 'shift' },
      labels: {
        bankLeft: 'First Bank',
        bankRight: 'Last Bank',
        channelLeft: 'First Track',
        channelRight: 'Last Track',
      },
    },
  ],
};

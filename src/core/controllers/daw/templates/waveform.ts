import type { DawTemplate } from '../DawTemplate';
import { computeFaderScale } from '../faderScale';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CURSOR_ROW,
  FLIP_ROW,
  TRANSPORT_ROW,
  ZOOM_LAYER,
  ZOOM_ROW,
} from './standardButtons';

export const WAVEFORM_TEMPLATE: DawTemplate = {
  id: 'waveform',
  name: 'Waveform',
  color: '#AEE04A',
  unityValue: 12031,
  faderScale: computeFaderScale((gainDb) => Math.exp((gainDb - 6) / 20), 16240),
  holdsMeters: true,
  vpotTickCount: 100,
  isVerified: true,
  modifierIds: ['shift'],
  setupSteps: [
    'Open Settings > Control Surfaces and select Mackie Control Universal.',
    "Choose this device's MIDI port as the input and the output.",
  ],
  tips: [
    'To record, hold Record and press Play, unless one-touch record is on.',
    'Meters move only while Pan is the assignment.',
  ],
  rows: [
    {
      labels: {
        assignTrack: 'Pan',
        assignSend: 'Aux',
        assignPan: 'Plug-in',
        assignPlugin: 'Marker',
      },
      description: 'Choose what the V-pots control.',
    },
    {
      labels: { assignEq: 'Page Left', assignInstrument: 'Page Right' },
      description: 'Turn the pages of parameters, markers or aux sends.',
    },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    { labels: { globalView: 'Edit' }, description: 'Make the arrow buttons move the selection.' },
    { labels: { nameValue: 'CPU' }, description: 'Hold to show the CPU load.', isHeld: true },
    { labels: { timeFormat: 'Time Format' }, description: 'Show beats or seconds.' },
    {
      labels: { f1: 'Track Plug-ins', f2: 'Master Plug-ins' },
      description: 'Turn them on or off.',
    },
    { labels: { f3: 'Mark In', f4: 'Mark Out' }, description: 'Set the mark.' },
    {
      labels: { f5: 'Cut', f6: 'Copy', f7: 'Paste', f8: 'Delete' },
      description: 'Edit the selection.',
    },
    { labels: { viewMidi: 'Fit Tracks', viewInputs: 'Fit Edit' }, description: 'Zoom to fit.' },
    {
      labels: { viewAudio: 'Previous Marker', viewInstruments: 'Next Marker' },
      description: 'Jump to a marker.',
    },
    { labels: { viewAux: 'Tempo Change' }, description: 'Insert a tempo change.' },
    {
      labels: { viewBusses: 'Projects', viewOutputs: 'Settings', viewUser: 'Edit Screen' },
      description: 'Show that screen.',
    },
    { labels: { shift: 'Shift' }, description: 'Give other buttons their second function.' },
    { labels: { option: 'Add Marker' }, description: 'Insert a marker.' },
    {
      labels: { control: 'Nudge Left', command: 'Nudge Right' },
      description: 'Nudge the selection.',
    },
    { labels: { read: 'Big Meters' }, description: 'Show large input meters.' },
    {
      labels: { touch: 'Save', latch: 'Undo', group: 'Redo' },
      description: 'Save the edit, or undo or redo the last change.',
    },
    {
      labels: { save: 'Auto Write', undo: 'Auto Read' },
      description: 'Record or play automation.',
    },
    {
      labels: { cancel: 'Clear Peaks', enter: 'Freeze' },
      description: 'Reset overloads, or freeze tracks.',
    },
    {
      labels: { marker: 'Loop', nudge: 'Punch', cycle: 'Click', drop: 'Snap' },
      description: 'Turn that option on or off.',
    },
    {
      labels: { replace: 'E-to-E', click: 'Scroll', globalSolo: 'MTC Chase' },
      description: 'Process audio while stopped, follow the playhead, or follow external sync.',
    },
    {
      labels: { rewind: 'Rewind', forward: 'Forward' },
      description: 'Move the playhead. Double-tap Rewind to go to the start.',
    },
    TRANSPORT_ROW,
    CURSOR_ROW,
    ZOOM_ROW,
  ],
  layers: [
    {
      name: 'Shift',
      condition: { heldId: 'shift' },
      labels: {
        assignEq: 'Previous Preset',
        assignInstrument: 'Next Preset',
        f3: 'Go to In',
        f4: 'Go to Out',
        viewMidi: 'Fit All',
        viewAux: 'Time Signature',
        option: 'Pitch Change',
        touch: 'Save As',
        globalSolo: 'Video',
        record: 'Arm All',
      },
    },
    ZOOM_LAYER,
    {
      name: 'Aux view',
      condition: { assignment: /^A[U1-9]/ },
      labels: { assignEq: 'Previous Aux', assignInstrument: 'Next Aux' },
    },
    {
      name: 'Marker view',
      condition: { assignment: /^MM/ },
      labels: { assignEq: 'Earlier Markers', assignInstrument: 'Later Markers' },
    },
  ],
};

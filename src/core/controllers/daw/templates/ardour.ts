import type { DawTemplate } from '../DawTemplate';
import { computeFaderScale } from '../faderScale';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CLICK_ROW,
  FLIP_ROW,
  LOOP_ROW,
  SHUTTLE_ROW,
  STANDARD_MODIFIER_IDS,
  TIME_FORMAT_ROW,
  TRANSPORT_ROW,
  UNDO_ROW,
  ZOOM_LAYER,
  ZOOM_ROW,
} from './standardButtons';

export const ARDOUR_TEMPLATE: DawTemplate = {
  id: 'ardour',
  name: 'Ardour',
  color: '#FF70B8',
  unityValue: 12808,
  faderScale: computeFaderScale(
    (gainDb) => ((6 * Math.log2(10 ** (gainDb / 20)) + 192) / 198) ** 8
  ),
  extenderStep:
    'For 16 strips, choose the device type Mackie Control with One Extender, and give the extender the second port.',
  holdsMeters: true,
  isVerified: true,
  modifierIds: STANDARD_MODIFIER_IDS,
  setupSteps: [
    'Open Edit > Preferences > Control Surfaces and turn on Mackie.',
    'Click Show Protocol Settings. Choose the device type Mackie Control Universal Pro, or X-Touch to get track colors.',
    "Choose this device's MIDI port for both sending and receiving.",
  ],
  tips: [
    'Select a track before you press Track, Send, Plug-in, EQ or Dynamics.',
    'Ardour 7 sends no name for a track with accented or non-Latin letters, so that strip keeps its previous text.',
  ],
  rows: [
    {
      labels: { assignTrack: 'Track', assignSend: 'Send' },
      description: "Put the selected strip's settings or sends on the V-pots.",
    },
    { labels: { assignPan: 'Pan' }, description: 'Return to the normal view.' },
    {
      labels: { assignPlugin: 'Plug-in', assignEq: 'EQ', assignInstrument: 'Dynamics' },
      description: 'Put that part of the selected strip on the V-pots.',
    },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    { labels: { globalView: 'Mixer' }, description: 'Show every strip.' },
    TIME_FORMAT_ROW,
    {
      labels: { f1: 'Mixer Window', f2: 'Editor', f3: 'Meterbridge', f4: 'Big Clock' },
      description: 'Show that window, in the "User" profile.',
    },
    {
      labels: { f5: 'Editor List', f6: 'Mixer List', f7: 'Editor Mixer', f8: 'Close Dialog' },
      description: 'Show that panel or close a dialog, in the "User" profile.',
    },
    {
      labels: {
        viewMidi: 'MIDI Tracks',
        viewInputs: 'Cue Tracks',
        viewAudio: 'Audio Tracks',
        viewInstruments: 'VCAs',
        viewAux: 'Auxes',
        viewBusses: 'Busses',
        viewOutputs: 'Foldback',
        viewUser: 'Selected',
      },
      description: 'Show only one kind of strip.',
    },
    {
      labels: { shift: 'Shift', option: 'Option', control: 'Control', command: 'Cmd/Alt' },
      description: 'Modifiers. Shift also makes the V-pots finer.',
    },
    { labels: { read: 'Auto Play', write: 'Write' }, description: 'Play or write automation.' },
    {
      labels: { touch: 'Touch', latch: 'Latch', group: 'Auto Off' },
      description: 'Set the automation mode.',
    },
    { labels: { save: 'Save' }, description: 'Save the session.' },
    UNDO_ROW,
    { labels: { cancel: 'Escape' }, description: 'Cancel the current action.' },
    { labels: { enter: 'Select All' }, description: 'Select every track.' },
    {
      labels: { marker: 'Marker' },
      description: 'Add a marker. Hold with Rewind or Forward to jump between markers.',
      isHeld: true,
    },
    {
      labels: { nudge: 'Nudge' },
      description: 'Nudge forward. Hold with Rewind or Forward to nudge the playhead.',
      isHeld: true,
    },
    LOOP_ROW,
    {
      labels: { drop: 'Range Start', replace: 'Range End' },
      description: 'Set the range at the playhead.',
    },
    CLICK_ROW,
    { labels: { globalSolo: 'Clear Solo' }, description: 'Clear every solo.' },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    {
      labels: { up: 'Up', down: 'Down', left: 'Left', right: 'Right' },
      description: 'Select tracks and scroll.',
    },
    ZOOM_ROW,
    {
      labels: { scrub: 'Scrub' },
      description: 'Switch the jog wheel between scrolling and shuttling.',
    },
  ],
  layers: [
    {
      name: 'Shift',
      condition: { heldId: 'shift' },
      labels: {
        save: 'Snapshot',
        undo: 'Redo',
        cancel: 'External Sync',
        enter: 'Follow Edits',
        marker: 'Remove Marker',
        nudge: 'Nudge Back',
        cycle: 'Set Loop',
        drop: 'Punch In',
        replace: 'Punch Out',
        click: 'Set Punch',
        globalSolo: 'Set Session',
        rewind: 'Go to Start',
        forward: 'Go to End',
        stop: 'MIDI Panic',
      },
    },
    {
      name: 'Marker held',
      condition: { heldId: 'marker' },
      labels: { rewind: 'Previous Marker', forward: 'Next Marker' },
    },
    {
      name: 'Nudge held',
      condition: { heldId: 'nudge' },
      labels: { rewind: 'Nudge Left', forward: 'Nudge Right' },
    },
    ZOOM_LAYER,
  ],
};

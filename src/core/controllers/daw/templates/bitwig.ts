import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  FLIP_ROW,
  NAME_VALUE_ROW,
  SHUTTLE_ROW,
  STANDARD_MODIFIER_IDS,
  TIME_FORMAT_ROW,
  TRANSPORT_ROW,
  ZOOM_LAYER,
  ZOOM_ROW,
} from './standardButtons';

export const BITWIG_TEMPLATE: DawTemplate = {
  id: 'bitwig',
  name: 'Bitwig Studio',
  color: '#FF7A33',
  unityValue: 13000,
  isVerified: true,
  modifierIds: STANDARD_MODIFIER_IDS,
  setupSteps: [
    'Open Dashboard > Settings > Controllers and click Add Controller.',
    'Choose Mackie > Mackie Control.',
    "Choose this device's MIDI port as the input and the output.",
  ],
  tips: [
    "Control with Select deletes that track, so don't leave Control latched.",
    'Select on an empty strip creates a track.',
  ],
  rows: [
    {
      labels: { assignTrack: 'Track' },
      description: 'In Send mode, show all sends of the selected track.',
    },
    {
      labels: { assignSend: 'Send', assignPan: 'Pan' },
      description: 'Put one send or pan on the V-pots. Up and Down choose the send.',
    },
    {
      labels: { assignPlugin: 'Plug-in', assignEq: 'EQ', assignInstrument: 'Instrument' },
      description: 'Put that device on the V-pots. Hold for its menu.',
      isHeld: true,
    },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    {
      labels: { globalView: 'Global View' },
      description: 'Options for effect tracks, the drum mixer and group folding.',
      isHeld: true,
    },
    NAME_VALUE_ROW,
    TIME_FORMAT_ROW,
    {
      labels: { f1: 'Restore Automation', f2: 'Back to Arranger', f3: 'Fill', f4: 'Quantize' },
      description: 'Restore automation control, play the Arranger, fill, or quantize.',
      isHeld: true,
    },
    {
      labels: { f5: 'Groove', f6: 'Tempo' },
      description: 'Open that menu on the displays.',
      isHeld: true,
    },
    { labels: { f7: 'Save Project' }, description: 'Save the project.' },
    {
      labels: { f8: 'Clip' },
      description: 'Open the clip menu on the displays.',
      isHeld: true,
    },
    {
      labels: { viewMidi: 'Note FX' },
      description: 'Put note effects on the V-pots.',
      isHeld: true,
    },
    {
      labels: { viewInputs: 'Layout', viewAudio: 'Devices', viewInstruments: 'Editor' },
      description: 'Switch the layout, or focus that panel.',
    },
    {
      labels: {
        viewAux: 'Follow',
        viewBusses: 'Clip Action',
        viewOutputs: 'New Clip',
        viewUser: 'Step Sequencer',
      },
      description: 'Follow the playhead, work with clips, or open the step sequencer.',
    },
    {
      labels: { shift: 'Shift', option: 'Option', control: 'Control', command: 'Alt' },
      description: 'With Select: fold a group, enter a group, delete the track, or stop its clips.',
    },
    {
      labels: { read: 'Automation', write: 'Write' },
      description: 'Write Arranger automation, and choose Write mode.',
    },
    { labels: { touch: 'Touch', latch: 'Latch' }, description: 'Set the automation write mode.' },
    { labels: { group: 'Launcher' }, description: 'Launch clips with the strip buttons.' },
    {
      labels: { save: 'Save', undo: 'Undo' },
      description: 'Save the project, or undo the last change.',
    },
    { labels: { cancel: 'Cancel', enter: 'Enter' }, description: 'Cancel or confirm.' },
    {
      labels: { marker: 'Marker' },
      description: 'Cue marker mode. Hold and tap a V-pot to add a marker.',
      isHeld: true,
    },
    { labels: { nudge: 'Keys' }, description: 'Play notes with the strip buttons.' },
    {
      labels: { cycle: 'Cycle' },
      description: 'Loop playback. Hold for the loop menu.',
      isHeld: true,
    },
    {
      labels: { drop: 'Punch In', replace: 'Punch Out' },
      description: 'Turn punch recording on or off.',
    },
    {
      labels: { click: 'Click' },
      description: 'Turn the metronome on or off. Hold for its menu.',
      isHeld: true,
    },
    { labels: { globalSolo: 'Solo' }, description: 'Solo the selected track.' },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    {
      labels: { up: 'Up', down: 'Down', left: 'Left', right: 'Right' },
      description: 'Up and Down choose the device. Left and Right choose the page.',
    },
    ZOOM_ROW,
  ],
  layers: [
    {
      name: 'Shift',
      condition: { heldId: 'shift' },
      labels: {
        nameValue: 'Meter Mode',
        read: 'Launcher Automation',
        undo: 'Redo',
        drop: 'Previous Cue',
        replace: 'Next Cue',
      },
    },
    { name: 'Option', condition: { heldId: 'option' }, labels: { cancel: 'Leave Group' } },
    {
      name: 'Marker mode',
      condition: { ledId: 'marker' },
      labels: {
        f1: 'Cue 1',
        f2: 'Cue 2',
        f3: 'Cue 3',
        f4: 'Cue 4',
        f5: 'Cue 5',
        f6: 'Cue 6',
        f7: 'Cue 7',
        f8: 'Cue 8',
      },
    },
    ZOOM_LAYER,
  ],
};

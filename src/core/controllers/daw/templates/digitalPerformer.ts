import type { DawTemplate } from '../DawTemplate';
import {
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

export const DIGITAL_PERFORMER_TEMPLATE: DawTemplate = {
  id: 'digitalPerformer',
  name: 'Digital Performer',
  color: '#6698FF',
  isVerified: false,
  modifierIds: STANDARD_MODIFIER_IDS,
  setupSteps: [
    "In Audio MIDI Setup, create a MIDI device and connect it to this device's port.",
    'In Digital Performer, choose Setup > Control Surface Setup.',
    'Set Driver and Unit to Mackie Control, and MIDI to the device that you created.',
  ],
  tips: [
    'Turn on "Listen to control surfaces in background" to keep control while another app is in front.',
  ],
  rows: [
    {
      labels: {
        assignTrack: 'Mode',
        assignSend: 'Send',
        assignPan: 'Pan',
        assignPlugin: 'Effects',
      },
      description: 'Choose what the V-pots control.',
    },
    { labels: { assignInstrument: 'Preset' }, description: 'Choose effect presets.' },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    { labels: { globalView: 'Edit' }, description: 'Turn edit mode on or off.' },
    {
      labels: { nameValue: 'Level Meters', timeFormat: 'Time Format' },
      description: 'Show meters, or change the time format.',
    },
    { labels: { f1: 'Enter', f2: 'Escape' }, description: 'Answer a dialog.' },
    {
      labels: { f3: 'Group', f4: 'Ungroup', f5: 'Suspend' },
      description: 'Work with track groups.',
    },
    { labels: { f6: 'Sequence', f7: 'Tracks', f8: 'Mixer' }, description: 'Show that window.' },
    {
      labels: {
        viewMidi: 'Click',
        viewInputs: 'Countoff',
        viewAudio: 'Overdub',
        viewInstruments: 'Patch Thru',
      },
      description: 'Turn that recording option on or off.',
    },
    { labels: { viewAux: 'Clear' }, description: 'Clear the clip indicators.' },
    {
      labels: { viewBusses: 'Slave Sync', viewOutputs: 'Memory Link', viewUser: 'Roll' },
      description: 'External sync, linked memory, and pre-roll and post-roll.',
    },
    {
      labels: { shift: 'Shift', option: 'Option', control: 'Control', command: 'Command' },
      description: 'Give other buttons a second function.',
    },
    {
      labels: {
        read: 'Read',
        write: 'Touch',
        trim: 'Trim Touch',
        touch: 'Overwrite',
        latch: 'Latch',
        group: 'Trim Latch',
      },
      description: 'Set the automation mode.',
    },
    { labels: { save: 'Save' }, description: 'Save the project.' },
    { labels: { undo: 'Audible Mode' }, description: 'Hear what you edit.' },
    { labels: { cancel: 'Undo', enter: 'Redo' }, description: 'Undo or redo the last change.' },
    { labels: { marker: 'RTZ' }, description: 'Return to the start.' },
    {
      labels: {
        nudge: 'Marker',
        cycle: 'Grid',
        drop: 'Cycle',
        replace: 'Punch',
        click: 'Select',
        globalSolo: 'Solo',
      },
      description: 'Work with markers, the grid, looping, punch, the selection and solo.',
      isHeld: true,
    },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    ZOOM_ROW,
    SCRUB_ROW,
  ],
  layers: [],
};

import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CLICK_ROW,
  CURSOR_ROW,
  DIALOG_ROW,
  FLIP_ROW,
  NAME_VALUE_ROW,
  SHUTTLE_ROW,
  TIME_FORMAT_ROW,
  TRANSPORT_ROW,
  ZOOM_LAYER,
  ZOOM_ROW,
} from './standardButtons';

export const STUDIO_ONE_TEMPLATE: DawTemplate = {
  id: 'studioOne',
  name: 'Studio One',
  color: '#38C8F2',
  isVerified: true,
  modifierIds: ['shift', 'option'],
  setupSteps: [
    'Open Options or Preferences > External Devices and click Add.',
    'Choose Mackie > Control.',
    "Choose this device's MIDI port for Receive From and Send To.",
  ],
  tips: ["You can reassign the eight function buttons in Studio One's device editor."],
  rows: [
    {
      labels: { assignTrack: 'Track' },
      description: "The selected channel's inserts, monitoring, input, output and sends.",
    },
    {
      labels: { assignSend: 'Send' },
      description: "The selected channel's sends. Press again to step through the send slots.",
    },
    {
      labels: { assignPan: 'Pan', assignPlugin: 'Plug-in' },
      description: 'Put pan or the mapped plug-in controls on the V-pots.',
    },
    { labels: { assignEq: 'FX Bypass' }, description: 'Bypass inserts with the V-pots.' },
    { labels: { assignInstrument: 'Instrument' }, description: 'Open the instrument editor.' },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    { labels: { globalView: 'All' }, description: 'Show every channel.' },
    NAME_VALUE_ROW,
    TIME_FORMAT_ROW,
    {
      labels: { f1: 'Show Inputs', f2: 'Show Track', f3: 'Console', f4: 'Open Channel' },
      description: 'Show that part of the mixer.',
    },
    {
      labels: { f5: 'Add Insert', f6: 'Add Send' },
      description: 'Add one to the selected channel.',
    },
    {
      labels: { f7: 'Channel Editor', f8: 'Floating Windows' },
      description: 'Show or hide those windows.',
    },
    {
      labels: {
        viewMidi: 'VCAs',
        viewInputs: 'Inputs',
        viewAudio: 'Audio Tracks',
        viewInstruments: 'Instruments',
        viewAux: 'FX',
        viewBusses: 'Busses',
        viewOutputs: 'Outputs',
        viewUser: 'User',
      },
      description: 'Show only one kind of channel.',
    },
    {
      labels: { shift: 'Shift', option: 'Option' },
      description: 'Give other buttons a second function.',
    },
    {
      labels: { read: 'Read', write: 'Write' },
      description: 'Set the automation mode of the selected channel.',
    },
    {
      labels: { touch: 'Touch', latch: 'Latch' },
      description: 'Set the automation mode of the selected channel.',
    },
    {
      labels: { save: 'Save', undo: 'Undo' },
      description: 'Save the song, or undo the last change.',
    },
    DIALOG_ROW,
    { labels: { marker: 'Marker' }, description: 'Turn marker mode on or off.' },
    {
      labels: { cycle: 'Loop', drop: 'Autopunch' },
      description: 'Turn looping or autopunch on or off.',
    },
    CLICK_ROW,
    { labels: { globalSolo: 'Solo' }, description: 'Turn global solo on or off.' },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    ZOOM_ROW,
  ],
  layers: [
    { name: 'Shift', condition: { heldId: 'shift' }, labels: { save: 'Save As', undo: 'Redo' } },
    {
      name: 'Option',
      condition: { heldId: 'option' },
      labels: {
        bankLeft: 'Previous Device',
        bankRight: 'Next Device',
        channelLeft: 'Previous Preset',
        channelRight: 'Next Preset',
      },
    },
    {
      name: 'Marker mode',
      condition: { ledId: 'marker' },
      labels: { rewind: 'Previous Marker', forward: 'Next Marker', record: 'Add Marker' },
    },
    ZOOM_LAYER,
    {
      name: 'Send view',
      condition: { assignment: /^S[E1-9]/ },
      labels: { assignSend: 'Next Send' },
    },
  ],
};

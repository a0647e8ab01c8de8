import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CURSOR_ROW,
  FLIP_ROW,
  SHUTTLE_ROW,
  TRANSPORT_ROW,
  ZOOM_LAYER,
  ZOOM_ROW,
} from '../standardButtons';

export const STUDIO_ONE_TEMPLATE: DawTemplate = {
  id: 'studioOne',
  name: 'Studio One',
  color: '#38C8F2',
  isVerified: true,
  modifierNotes: [0x46, 0x47],
  setupSteps: [
    'Open Options or Preferences > External Devices and click Add.',
    'Choose Mackie > Control.',
    "Choose this device's MIDI port for Receive From and Send To.",
  ],
  tips: ["You can reassign the eight function buttons in Studio One's device editor."],
  rows: [
    {
      note: 0x28,
      labels: ['Track'],
      description: "The selected channel's inserts, monitoring, input, output and sends.",
    },
    {
      note: 0x29,
      labels: ['Send'],
      description: "The selected channel's sends. Press again to step through the send slots.",
    },
    {
      note: 0x2a,
      labels: ['Pan', 'Plug-in'],
      description: 'Put pan or the mapped plug-in controls on the V-pots.',
    },
    { note: 0x2c, labels: ['FX Bypass'], description: 'Bypass inserts with the V-pots.' },
    { note: 0x2d, labels: ['Instrument'], description: 'Open the instrument editor.' },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    { note: 0x33, labels: ['All'], description: 'Show every channel.' },
    { note: 0x34, labels: ['Name/Value'], description: 'Show names or values on the displays.' },
    {
      note: 0x35,
      labels: ['SMPTE/Beats'],
      description: 'Show the position as timecode or as bars and beats.',
    },
    {
      note: 0x36,
      labels: ['Show Inputs', 'Show Track', 'Console', 'Open Channel'],
      description: 'Show that part of the mixer.',
    },
    {
      note: 0x3a,
      labels: ['Add Insert', 'Add Send'],
      description: 'Add one to the selected channel.',
    },
    {
      note: 0x3c,
      labels: ['Channel Editor', 'Floating Windows'],
      description: 'Show or hide those windows.',
    },
    {
      note: 0x3e,
      labels: ['VCAs', 'Inputs', 'Audio Tracks', 'Instruments', 'FX', 'Busses', 'Outputs', 'User'],
      description: 'Show only one kind of channel.',
    },
    {
      note: 0x46,
      labels: ['Shift', 'Option'],
      description: 'Give other buttons a second function.',
    },
    {
      note: 0x4a,
      labels: ['Read', 'Write'],
      description: 'Set the automation mode of the selected channel.',
    },
    {
      note: 0x4d,
      labels: ['Touch', 'Latch'],
      description: 'Set the automation mode of the selected channel.',
    },
    {
      note: 0x50,
      labels: ['Save', 'Undo'],
      description: 'Save the song, or undo the last change.',
    },
    { note: 0x52, labels: ['Cancel', 'Enter'], description: 'Answer a dialog.' },
    { note: 0x54, labels: ['Marker'], description: 'Turn marker mode on or off.' },
    {
      note: 0x56,
      labels: ['Loop', 'Autopunch'],
      description: 'Turn looping or autopunch on or off.',
    },
    { note: 0x59, labels: ['Click'], description: 'Turn the metronome on or off.' },
    { note: 0x5a, labels: ['Solo'], description: 'Turn global solo on or off.' },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    ZOOM_ROW,
  ],
  layers: [
    { name: 'Shift', condition: { heldNote: 0x46 }, labels: { 0x50: 'Save As', 0x51: 'Redo' } },
    {
      name: 'Option',
      condition: { heldNote: 0x47 },
      labels: {
        0x2e: 'Previous Device',
        0x2f: 'Next Device',
        0x30: 'Previous Preset',
        0x31: 'Next Preset',
      },
    },
    {
      name: 'Marker mode',
      condition: { ledNote: 0x54 },
      labels: { 0x5b: 'Previous Marker', 0x5c: 'Next Marker', 0x5f: 'Add Marker' },
    },
    ZOOM_LAYER,
    { name: 'Send view', condition: { assignment: /^S[E1-9]/ }, labels: { 0x29: 'Next Send' } },
  ],
};

import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CLICK_ROW,
  CURSOR_ROW,
  SCRUB_ROW,
  STANDARD_MODIFIER_NOTES,
  UNDO_ROW,
  ZOOM_LAYER,
  ZOOM_ROW,
} from './standardButtons';

export const REAPER_TEMPLATE: DawTemplate = {
  id: 'reaper',
  name: 'Reaper',
  color: '#3DDCA8',
  unityValue: 11730,
  isVerified: true,
  modifierNotes: STANDARD_MODIFIER_NOTES,
  setupSteps: [
    'Open Preferences > Control/OSC/web and click Add.',
    "Choose the mode Mackie Control Universal, with this device's MIDI port as the input and the output.",
    'Leave that port disabled under MIDI Devices.',
  ],
  tips: [
    'The V-pots always control pan. Tap one to center it.',
    'Double-tap Solo or Select to make it the only one.',
    'Buttons that are not listed here have no built-in function. Assign them in the Actions list.',
  ],
  rows: [
    BANK_ROW,
    CHANNEL_ROW,
    {
      note: 0x32,
      labels: ['Flip'],
      description: 'The faders control pan and the V-pots control volume.',
    },
    {
      note: 0x33,
      labels: ['Mixer View'],
      description: "Follow the mixer's track list instead of the arrange view's.",
    },
    { note: 0x35, labels: ['Time Format'], description: 'Step through the time units.' },
    {
      note: 0x36,
      labels: ['F1', 'F2', 'F3', 'F4', 'F5', 'F6', 'F7', 'F8'],
      description:
        'With "Map F1-F8 to go to markers" on, go to markers 1 to 8, and set them with Control.',
    },
    {
      note: 0x46,
      labels: ['Shift', 'Option', 'Control', 'Alt'],
      description: 'Give other buttons a second function.',
    },
    {
      note: 0x4a,
      labels: ['Read', 'Write', 'Trim', 'Touch', 'Latch'],
      description: 'Set the automation mode of the selected tracks.',
    },
    { note: 0x50, labels: ['Save'], description: 'Save the project.' },
    UNDO_ROW,
    { note: 0x54, labels: ['Marker'], description: 'Insert a marker.' },
    { note: 0x56, labels: ['Repeat'], description: 'Loop playback.' },
    CLICK_ROW,
    { note: 0x5a, labels: ['Clear Solo'], description: 'Clear every solo.' },
    { note: 0x5b, labels: ['Previous Marker', 'Next Marker'], description: 'Jump to a marker.' },
    {
      note: 0x5d,
      labels: ['Stop', 'Play', 'Record'],
      description: 'Stop, play and record. Play and Stop both light while paused.',
    },
    CURSOR_ROW,
    ZOOM_ROW,
    SCRUB_ROW,
  ],
  layers: [
    {
      name: 'Shift',
      condition: { heldNote: 0x46 },
      labels: { 0x50: 'Save As', 0x51: 'Redo', 0x54: 'Region' },
    },
    {
      name: 'Control',
      condition: { heldNote: 0x48 },
      labels: {
        0x4a: 'All Read',
        0x4b: 'All Write',
        0x4c: 'All Trim',
        0x4d: 'All Touch',
        0x4e: 'All Latch',
      },
    },
    ZOOM_LAYER,
  ],
};

import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CLICK_ROW,
  CURSOR_ROW,
  SCRUB_ROW,
  STANDARD_MODIFIER_IDS,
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
  modifierIds: STANDARD_MODIFIER_IDS,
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
      labels: { flip: 'Flip' },
      description: 'The faders control pan and the V-pots control volume.',
    },
    {
      labels: { globalView: 'Mixer View' },
      description: "Follow the mixer's track list instead of the arrange view's.",
    },
    { labels: { timeFormat: 'Time Format' }, description: 'Step through the time units.' },
    {
      labels: { f1: 'F1', f2: 'F2', f3: 'F3', f4: 'F4', f5: 'F5', f6: 'F6', f7: 'F7', f8: 'F8' },
      description:
        'With "Map F1-F8 to go to markers" on, go to markers 1 to 8, and set them with Control.',
    },
    {
      labels: { shift: 'Shift', option: 'Option', control: 'Control', command: 'Alt' },
      description: 'Give other buttons a second function.',
    },
    {
      labels: { read: 'Read', write: 'Write', trim: 'Trim', touch: 'Touch', latch: 'Latch' },
      description: 'Set the automation mode of the selected tracks.',
    },
    { labels: { save: 'Save' }, description: 'Save the project.' },
    UNDO_ROW,
    { labels: { marker: 'Marker' }, description: 'Insert a marker.' },
    { labels: { cycle: 'Repeat' }, description: 'Loop playback.' },
    CLICK_ROW,
    { labels: { globalSolo: 'Clear Solo' }, description: 'Clear every solo.' },
    {
      labels: { rewind: 'Previous Marker', forward: 'Next Marker' },
      description: 'Jump to a marker.',
    },
    {
      labels: { stop: 'Stop', play: 'Play', record: 'Record' },
      description: 'Stop, play and record. Play and Stop both light while paused.',
    },
    CURSOR_ROW,
    ZOOM_ROW,
    SCRUB_ROW,
  ],
  layers: [
    {
      name: 'Shift',
      condition: { heldId: 'shift' },
      labels: { save: 'Save As', undo: 'Redo', marker: 'Region' },
    },
    {
      name: 'Control',
      condition: { heldId: 'control' },
      labels: {
        read: 'All Read',
        write: 'All Write',
        trim: 'All Trim',
        touch: 'All Touch',
        latch: 'All Latch',
      },
    },
    ZOOM_LAYER,
  ],
};

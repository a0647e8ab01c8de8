import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CURSOR_ROW,
  FLIP_ROW,
  SCRUB_ROW,
  SHUTTLE_ROW,
  TRANSPORT_ROW,
} from './standardButtons';

export const FL_STUDIO_TEMPLATE: DawTemplate = {
  id: 'flStudio',
  name: 'FL Studio',
  color: '#FFC247',
  unityValue: 13072,
  isVerified: true,
  modifierIds: ['marker'],
  setupSteps: [
    "Open Options > MIDI Settings and enable this device's MIDI input.",
    'Set its Controller type to Mackie Control Universal.',
    'Give the input and the output the same port number.',
  ],
  tips: [
    'Play pulses with the beat.',
    'The master fader is the main volume, not the master mixer track.',
  ],
  rows: [
    {
      labels: {
        assignTrack: 'Pan',
        assignSend: 'Stereo',
        assignPan: 'Sends',
        assignPlugin: 'Effects',
        assignEq: 'EQ',
        assignInstrument: 'Free',
      },
      description: 'Choose what the V-pots control. Free makes the strips linkable controls.',
    },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    { labels: { globalView: 'Smooth' }, description: 'Turn control smoothing on or off.' },
    {
      labels: { nameValue: 'Meters', timeFormat: 'Time Format' },
      description: 'Step through the meter modes or the time formats.',
    },
    {
      labels: { f1: 'Cut', f2: 'Copy', f3: 'Paste', f4: 'Insert', f5: 'Delete', f6: 'Item Menu' },
      description: 'Edit the selection.',
    },
    {
      labels: { f7: 'Undo History' },
      description: 'Hold and turn the jog wheel to step through the history.',
      isHeld: true,
    },
    { labels: { f8: 'Undo' }, description: 'Undo or redo.' },
    {
      labels: {
        viewMidi: 'Pattern',
        viewInputs: 'Mixer',
        viewAudio: 'Channel',
        viewInstruments: 'Tempo',
      },
      description: 'Hold and turn the jog wheel to change it.',
      isHeld: true,
    },
    {
      labels: {
        viewAux: 'Free 1',
        viewBusses: 'Free 2',
        viewOutputs: 'Free 3',
        viewUser: 'Free 4',
      },
      description: 'Hold and turn the jog wheel to move a linkable control.',
      isHeld: true,
    },
    {
      labels: { shift: 'Move' },
      description: 'Hold and turn the jog wheel to move the selection.',
      isHeld: true,
    },
    {
      labels: { option: 'Link' },
      description: 'Route the selected channels to the mixer track.',
    },
    {
      labels: { control: 'Marker' },
      description: 'Hold and turn the jog wheel to step through the markers.',
      isHeld: true,
    },
    { labels: { command: 'Add Marker' }, description: 'Add a marker.' },
    {
      labels: { read: 'Browser', write: 'Channel Rack', trim: 'Window' },
      description: 'Show that window. Hold Window and turn the jog wheel to step through windows.',
      isHeld: true,
    },
    {
      labels: { touch: 'In', latch: 'Out', group: 'Select' },
      description: 'Punch in, punch out, or punch the selection.',
      isHeld: true,
    },
    { labels: { save: 'Save', undo: 'Menu' }, description: 'Save the project, or open the menu.' },
    { labels: { cancel: 'Escape', enter: 'Enter' }, description: 'Answer a dialog.' },
    { labels: { marker: 'Shift' }, description: 'Give other buttons their second function.' },
    { labels: { nudge: 'Edison' }, description: 'Open the audio editor on the mixer track.' },
    {
      labels: { cycle: 'Snap', drop: 'Metronome', replace: 'Precount' },
      description: 'Turn that option on or off.',
    },
    {
      labels: { click: 'Mode', globalSolo: 'Pattern/Song' },
      description: 'Send the Mode command, or switch between pattern and song playback.',
    },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    {
      labels: { zoom: 'Zoom' },
      description: 'Hold and turn the jog wheel to zoom.',
      isHeld: true,
    },
    SCRUB_ROW,
  ],
  layers: [
    {
      name: 'Shift',
      condition: { heldId: 'marker' },
      labels: {
        nameValue: 'Extender Side',
        f1: 'F1',
        f2: 'F2',
        f3: 'F3',
        f4: 'F4',
        f5: 'F5',
        f6: 'F6',
        f7: 'F7',
        f8: 'F8',
        option: 'Link From',
        control: 'Select Marker',
        save: 'New Version',
        cycle: 'Snap Mode',
        rewind: 'Half Speed',
        forward: 'Double Speed',
      },
    },
  ],
};

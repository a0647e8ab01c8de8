import type { DawTemplate } from '../DawTemplate';
import { BANK_ROW, CHANNEL_ROW, FLIP_ROW, SHUTTLE_ROW, TRANSPORT_ROW } from './standardButtons';

export const REASON_TEMPLATE: DawTemplate = {
  id: 'reason',
  name: 'Reason',
  color: '#AEE04A',
  isVerified: false,
  modifierIds: [],
  setupSteps: [
    'Open Preferences > Control Surfaces (MIDI in newer versions) and click Auto-detect.',
    "If nothing is found, add Mackie > Control, with this device's MIDI port as the input and the output.",
    'To control the main mixer, lock the surface to the Master Section in Options > Surface Locking.',
  ],
  tips: [
    "An unlocked surface follows the selected track's device, so the faders may not be mixer faders.",
  ],
  rows: [
    {
      labels: {
        assignTrack: 'Aux 1',
        assignSend: 'Aux 2',
        assignPan: 'Pan',
        assignPlugin: 'Return',
        assignEq: 'Treble',
        assignInstrument: 'Bass',
      },
      description: 'Choose what the V-pots control on a rack mixer.',
    },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    { labels: { globalView: 'Normal' }, description: 'Cancel Flip.' },
    {
      labels: { nameValue: 'Device/Parameter' },
      description: 'Show the device or its parameters on the displays.',
    },
    {
      labels: {
        f1: 'Pattern 1',
        f2: 'Pattern 2',
        f3: 'Pattern 3',
        f4: 'Pattern 4',
        f5: 'Pattern 5',
        f6: 'Pattern 6',
        f7: 'Pattern 7',
        f8: 'Pattern 8',
      },
      description: 'Choose a pattern on a pattern device.',
    },
    {
      labels: {
        viewMidi: 'Bank A',
        viewInputs: 'Bank B',
        viewAudio: 'Bank C',
        viewInstruments: 'Bank D',
        viewAux: 'Run',
      },
      description: 'Choose a pattern bank, or run the pattern.',
    },
    {
      labels: { viewOutputs: 'Previous', viewUser: 'Next' },
      description: 'Step backward or forward.',
    },
    { labels: { read: 'Reset' }, description: 'Reset the automation override.' },
    { labels: { trim: 'Undo' }, description: 'Undo the last change.' },
    { labels: { group: 'Redo' }, description: 'Redo the last change.' },
    {
      labels: { save: 'Mute Off', undo: 'Solo Off' },
      description: 'Clear every mute or solo in the sequencer.',
    },
    { labels: { cancel: 'Mute', enter: 'Solo' }, description: 'Mute or solo the selected track.' },
    {
      labels: { marker: 'Left Locator', nudge: 'Right Locator' },
      description: 'Go to the locator.',
    },
    {
      labels: { cycle: 'Song Position', drop: 'Left Position', replace: 'Right Position' },
      description: 'Choose what the jog wheel moves.',
    },
    {
      labels: { click: 'Loop', globalSolo: 'Click' },
      description: 'Turn looping or the metronome on or off.',
    },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    {
      labels: { up: 'Up', down: 'Down' },
      description: 'Select the previous or next track, and control its device.',
    },
  ],
  layers: [],
};

import type { DawTemplate } from '../DawTemplate';
import { BANK_ROW, CHANNEL_ROW, FLIP_ROW, SHUTTLE_ROW, TRANSPORT_ROW } from './standardButtons';

export const REASON_TEMPLATE: DawTemplate = {
  id: 'reason',
  name: 'Reason',
  color: '#AEE04A',
  isVerified: false,
  modifierNotes: [],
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
      note: 0x28,
      labels: ['Aux 1', 'Aux 2', 'Pan', 'Return', 'Treble', 'Bass'],
      description: 'Choose what the V-pots control on a rack mixer.',
    },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    { note: 0x33, labels: ['Normal'], description: 'Cancel Flip.' },
    {
      note: 0x34,
      labels: ['Device/Parameter'],
      description: 'Show the device or its parameters on the displays.',
    },
    {
      note: 0x36,
      labels: [
        'Pattern 1',
        'Pattern 2',
        'Pattern 3',
        'Pattern 4',
        'Pattern 5',
        'Pattern 6',
        'Pattern 7',
        'Pattern 8',
      ],
      description: 'Choose a pattern on a pattern device.',
    },
    {
      note: 0x3e,
      labels: ['Bank A', 'Bank B', 'Bank C', 'Bank D', 'Run'],
      description: 'Choose a pattern bank, or run the pattern.',
    },
    { note: 0x44, labels: ['Previous', 'Next'], description: 'Step backward or forward.' },
    { note: 0x4a, labels: ['Reset'], description: 'Reset the automation override.' },
    { note: 0x4c, labels: ['Undo'], description: 'Undo the last change.' },
    { note: 0x4f, labels: ['Redo'], description: 'Redo the last change.' },
    {
      note: 0x50,
      labels: ['Mute Off', 'Solo Off'],
      description: 'Clear every mute or solo in the sequencer.',
    },
    { note: 0x52, labels: ['Mute', 'Solo'], description: 'Mute or solo the selected track.' },
    { note: 0x54, labels: ['Left Locator', 'Right Locator'], description: 'Go to the locator.' },
    {
      note: 0x56,
      labels: ['Song Position', 'Left Position', 'Right Position'],
      description: 'Choose what the jog wheel moves.',
    },
    {
      note: 0x59,
      labels: ['Loop', 'Click'],
      description: 'Turn looping or the metronome on or off.',
    },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    {
      note: 0x60,
      labels: ['Up', 'Down'],
      description: 'Select the previous or next track, and control its device.',
    },
  ],
  layers: [],
};

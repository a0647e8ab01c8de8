import type { DawTemplate } from '../DawTemplate';
import {
  BANK_ROW,
  CHANNEL_ROW,
  CURSOR_ROW,
  FLIP_ROW,
  NAME_VALUE_ROW,
  SCRUB_ROW,
  SHUTTLE_ROW,
  TIME_FORMAT_ROW,
  TRANSPORT_ROW,
  ZOOM_LAYER,
  ZOOM_ROW,
} from './standardButtons';

export const CUBASE_TEMPLATE: DawTemplate = {
  id: 'cubase',
  name: 'Cubase / Nuendo',
  color: '#6698FF',
  unityValue: 12930,
  isVerified: true,
  modifierIds: ['enter'],
  setupSteps: [
    'Choose Studio > Studio Setup, then Add Device > Mackie Control.',
    "Choose this device's MIDI port as the MIDI input and the MIDI output.",
    'Under MIDI Port Setup, take that port out of "All MIDI Inputs".',
  ],
  tips: [
    'If the faders stop following Cubase, turn Motors back on.',
    'In newer versions Page Down and Page Up may choose routing and sends, and the Channel buttons turn the pages.',
  ],
  rows: [
    {
      labels: { assignTrack: 'Page Down', assignSend: 'Page Up' },
      description: 'Turn the parameter pages.',
    },
    {
      labels: {
        assignPan: 'Pan',
        assignPlugin: 'Plug-ins',
        assignEq: 'EQ',
        assignInstrument: 'Dyn/FX',
      },
      description: 'Choose what the V-pots control.',
    },
    BANK_ROW,
    CHANNEL_ROW,
    FLIP_ROW,
    { labels: { globalView: 'Edit' }, description: 'Open the editor.' },
    NAME_VALUE_ROW,
    TIME_FORMAT_ROW,
    {
      labels: { f1: 'F1', f2: 'F2', f3: 'F3', f4: 'F4', f5: 'F5', f6: 'F6', f7: 'F7', f8: 'F8' },
      description: 'Your own commands, with a second set on Shift.',
    },
    {
      labels: {
        viewMidi: 'Group 1',
        viewInputs: 'Group 2',
        viewAudio: 'Group 3',
        viewInstruments: 'Group 4',
        viewAux: 'Group 5',
        viewBusses: 'Group 6',
        viewOutputs: 'Group 7',
        viewUser: 'Group 8',
      },
      description: 'Recall a mixer visibility preset.',
    },
    { labels: { shift: 'Undo', option: 'Redo' }, description: 'Undo or redo the last change.' },
    { labels: { control: 'Save' }, description: 'Save the project.' },
    {
      labels: { command: 'Revert' },
      description: 'Return to the last saved version of the project.',
    },
    {
      labels: { read: 'Read', write: 'Write' },
      description: 'Read or write automation on the selected channel.',
    },
    { labels: { trim: 'Sends' }, description: 'Put the send effects on the V-pots.' },
    { labels: { touch: 'Project', latch: 'Mixer' }, description: 'Show that window.' },
    { labels: { group: 'Motors' }, description: 'Turn fader feedback on or off.' },
    {
      labels: { save: 'Instrument', undo: 'Master' },
      description: 'Put a VST instrument or the master inserts on the V-pots.',
    },
    { labels: { cancel: 'Solo Defeat' }, description: 'Clear every solo.' },
    { labels: { enter: 'Shift' }, description: 'Give other buttons their second function.' },
    {
      labels: { marker: 'Left Locator', nudge: 'Right Locator' },
      description: 'Go to the locator.',
    },
    { labels: { cycle: 'Cycle' }, description: 'Loop playback.' },
    { labels: { drop: 'Punch' }, description: 'Turn automatic punch-in on or off.' },
    {
      labels: { replace: 'Previous Marker', click: 'Add Marker', globalSolo: 'Next Marker' },
      description: 'Add a marker or jump to one.',
    },
    SHUTTLE_ROW,
    TRANSPORT_ROW,
    CURSOR_ROW,
    ZOOM_ROW,
    SCRUB_ROW,
  ],
  layers: [
    {
      name: 'Shift',
      condition: { heldId: 'enter' },
      labels: {
        assignTrack: 'First Page',
        assignSend: 'Last Page',
        globalView: 'Close Window',
        read: 'All Read',
        write: 'All Write',
      },
    },
    ZOOM_LAYER,
  ],
};

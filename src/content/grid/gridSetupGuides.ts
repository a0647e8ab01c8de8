export interface GridSetupGuide {
  id: 'grid-live' | 'grid-logic';
  hostName: string;
  title: string;
  summary: string;
  steps: readonly { title: string; detail: string }[];
}

const CONNECT_STEP = {
  title: 'Connect first',
  detail: 'Choose this controller’s input and output in Connections, so the DAW can see the port.',
};

export const GRID_SETUP_GUIDES: readonly GridSetupGuide[] = [
  {
    id: 'grid-live',
    hostName: 'Ableton Live',
    title: 'Launch clips in Ableton Live',
    summary: 'Add the Grid Launcher to Live as a Launchpad X.',
    steps: [
      CONNECT_STEP,
      { title: 'Open Live’s MIDI settings', detail: 'Go to Settings, then Link, Tempo & MIDI.' },
      {
        title: 'Choose Launchpad X',
        detail: 'Pick it in a Control Surface row, and set Input and Output to this device’s port.',
      },
      {
        title: 'Turn on Track, Remote and Sync',
        detail:
          'Track and Remote for the input let you play notes. Sync for the output makes pads flash in time. If you use a second output for notes, turn on Track for it too.',
      },
      {
        title: 'Check the pads',
        detail:
          'Your clips appear, with tracks as columns and scenes as rows. If the grid stays dark, set the Control Surface’s Output to None and back again.',
      },
    ],
  },
  {
    id: 'grid-logic',
    hostName: 'Logic Pro',
    title: 'Play Live Loops in Logic Pro',
    summary: 'Add the Grid Launcher to Logic Pro 10.6 or later as a Launchpad X.',
    steps: [
      CONNECT_STEP,
      {
        title: 'Open Control Surface Setup',
        detail: 'Go to Logic Pro, Control Surfaces, Setup, then choose New, Install.',
      },
      {
        title: 'Add Launchpad X',
        detail: 'Select Novation Launchpad X and click Scan. If Logic finds nothing, click Add.',
      },
      {
        title: 'Choose the ports',
        detail:
          'Set Input Port and Output Port to this device’s port. No other surface may use it.',
      },
      {
        title: 'Match the rotation',
        detail:
          'Choose 90° right in Logic’s inspector and on this device (Grid settings), so the scene buttons sit below their scenes. Then show the Live Loops grid.',
      },
    ],
  },
];

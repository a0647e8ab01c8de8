import type { Guide } from './Guide';
import { createVideoSearch } from './guideLinks';

export const BASIC_GUIDES: readonly Guide[] = [
  {
    id: 'first-controller',
    category: 'basics',
    title: 'Build your first controller',
    summary: 'From an empty page to a fader that moves something in your music software.',
    sections: [
      {
        title: 'Build it',
        steps: [
          'In the Library, tap New, then Modular, then Blank. Or pick a ready-made layout and change it.',
          'Tap Fader in the palette, or drag it onto the page. On a phone, the palette is behind +. Drag the fader to move it, and drag a handle to resize it.',
          'In the inspector, give it a label and a color.',
          'Under Events, choose what it sends. Control Change 7 is volume on most instruments. The preview shows the exact bytes.',
        ],
      },
      {
        title: 'Play it',
        steps: [
          'Tap Play. Your changes are saved first.',
          'Tap the connection status at the top and choose a port.',
          'In your music software, start MIDI learn on a parameter and move the fader.',
        ],
      },
    ],
    tips: [
      'Tap Learn in an event and move a control on your instrument to copy its message.',
      'In the Editor, “Make a row” repeats a control, and “Select several” moves a group.',
      'Double-tap a fader or knob to return it to its default value.',
      'On stage, turn on the lock at the top, so that a stray touch cannot leave the surface.',
    ],
    links: [createVideoSearch('MIDI learn and CC basics')],
  },
  {
    id: 'troubleshooting',
    category: 'basics',
    title: 'Troubleshooting',
    summary: 'No port, no sound, no feedback or stuck notes: what to check, in order.',
    sections: [
      {
        title: 'The port is not listed',
        steps: [
          'For a cable, try another one. Many USB cables only charge.',
          'For the network, check that both devices are on the same one, that no VPN is on, and that Faderloom has local network access in the system settings.',
          'For Bluetooth, check that Faderloom has permission and that the other device is not connected to something else.',
        ],
      },
      {
        title: 'Nothing happens when I move a control',
        steps: [
          'Look at the dot at the top. A ring means that no port is chosen, and red means that the port was lost.',
          'Open Connections and look at Activity. If your messages are listed, they are being sent.',
          'In your music software, enable the port as an input, and check that the channel and the controller number match.',
        ],
      },
      {
        title: 'Faders, names or pads do not follow the DAW',
        steps: [
          'Turn on both In and Out for the port.',
          'In the DAW, set both the input and the output of the control surface to that port.',
          'Switch the control surface off and on in the DAW. Most DAWs send their state only when it starts.',
          'Give each DAW or grid controller its own port. On a shared port, only the one that you opened last is connected.',
        ],
      },
      {
        title: 'Notes hang, or controls jump',
        steps: [
          'Tap Panic to end every note.',
          'Check that your music software does not send its MIDI input straight back to the same port.',
          'If keyswitches are an octave off, compare note numbers. Settings lets you call middle C either C3 or C4.',
        ],
      },
    ],
    tips: [
      'Keep Faderloom in the foreground while you play. The system pauses it in the background.',
    ],
    links: [],
  },
];

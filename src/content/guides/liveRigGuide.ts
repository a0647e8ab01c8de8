import type { Guide } from './Guide';

export const LIVE_RIG_GUIDE: Guide = {
  id: 'live-rig',
  category: 'basics',
  title: 'Run a show with Live Rig',
  summary: 'One press of a pedal changes sounds, levels, page, tempo and lights.',
  sections: [
    {
      title: 'Connect your rig',
      steps: [
        'In the Library, tap New, then Modular, then Live Rig.',
        'Tap the connection status at the top. Choose a port for Keys and for Module, and enter the address of your lighting desk for Lights. With only one synthesizer, give Module the port of Keys, where it plays on channel 3. Without a desk, remove Lights.',
        'Set a pedal of your keyboard to CC 80, or learn any other pedal under Remote on the same screen.',
      ],
    },
    {
      title: 'Make it your show',
      steps: [
        'Open Set lists in the controller’s menu, and choose New set list under its options. Tap Paste titles to add all of your songs at once.',
        'In Play, set the programs, the levels and the lights for one song.',
        'In Set lists, tap that song and choose “The current values” as its preset. The programs become events of the song, so that they also reach the keyboard with the pedal. Add its key, tempo, page and cue, then save.',
        'Drag the songs into order, and tap Use on stage.',
      ],
    },
    {
      title: 'Play it',
      steps: [
        'In Connections, run Soundcheck to see that every device answers.',
        'Tap Stage view for type that reads from a distance, and turn on the lock.',
        'Press the pedal, or tap Next, to send the first song. Tap any song in the list to jump to it.',
      ],
    },
  ],
  tips: [
    'Start on the Tempo module sends MIDI clock to Module, at the tempo of each song.',
    'If a device was unplugged, the song says which one missed it. Plug it in and tap Reset song, or Send again in the stage view.',
    'The programs are General MIDI numbers and the lights use addresses such as /lights/wash. Change them in the Editor to suit your gear.',
  ],
  links: [],
};

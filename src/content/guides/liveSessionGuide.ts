import { LIVE_REPLY_PORT, LIVE_REQUEST_PORT } from '@/core/protocols/abletonOsc/queries';
import type { Guide } from './Guide';

export const LIVE_DIFFERENCES = [
  {
    icon: 'timer-sand',
    title: 'Launches take up to 100 ms longer',
    detail: 'With launch quantization, tap a little earlier. From a stop, allow 200 ms.',
  },
  {
    icon: 'gesture-tap-hold',
    title: 'No Gate clips',
    detail: 'The script cannot release a pad. Use Trigger or Toggle.',
  },
  {
    icon: 'select-off',
    title: 'No frame in Live’s window',
    detail: 'Return and master tracks are out of reach too.',
  },
  {
    icon: 'midi-port',
    title: 'Notes still need MIDI',
    detail: 'Note mode plays over the port in Connections.',
  },
] as const;

export const LIVE_INSTALL_STEPS = [
  // U+200B lets the address wrap after a slash.
  'On the computer, download AbletonOSC as a ZIP from github.com/\u200Bideoforms/\u200BAbletonOSC. It needs Live 11 or later.',
  'Unzip it, and rename the folder to AbletonOSC.',
  'Move it into Ableton/User Library/Remote Scripts, under Music on a Mac or Documents on Windows.',
  'Restart Live. In Settings, under Link, Tempo & MIDI, choose AbletonOSC as a Control Surface.',
];

export const LIVE_ADDRESS_HINT =
  'It is in the computer’s network settings. Both must be on the same network.';

export const LIVE_PORT_NOTE = `The ports are fixed: Live listens on ${LIVE_REQUEST_PORT} and always replies to ${LIVE_REPLY_PORT}. Allow both in the computer’s firewall. The script obeys anyone on the network, so use one that you trust.`;

export const LIVE_SESSION_GUIDE: Guide = {
  id: 'grid-live-session',
  category: 'grid',
  title: 'See clip names from Ableton Live',
  summary: 'With PRO, show Live’s clips, mixer and devices by name through AbletonOSC.',
  sections: [
    { title: 'Install AbletonOSC', steps: LIVE_INSTALL_STEPS },
    {
      title: 'In Faderloom',
      steps: [
        'Open a Grid controller, tap its name, then Clip names from Live.',
        `Enter the computer’s address. ${LIVE_ADDRESS_HINT}`,
        'Tap Connect. The test shows the names of your tracks.',
      ],
    },
  ],
  tips: [
    ...LIVE_DIFFERENCES.map(({ title, detail }) => `${title}. ${detail}`),
    LIVE_PORT_NOTE,
    'After you add, move or rename tracks or scenes, the pads show Updating for a moment and launch nothing.',
    'To go back, tap the controller’s name, then Use Launchpad mode.',
  ],
  links: [
    {
      title: 'AbletonOSC',
      source: 'GitHub',
      kind: 'article',
      url: 'https://github.com/ideoforms/AbletonOSC',
    },
  ],
};

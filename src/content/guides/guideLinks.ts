import type { GuideLink } from './Guide';

export const VENDOR_LINKS = {
  macNetwork: {
    title: 'Share MIDI over a network on a Mac',
    source: 'Apple',
    kind: 'article',
    url: 'https://support.apple.com/guide/audio-midi-setup/share-midi-information-over-a-network-ams1012/mac',
  },
  rtpMidi: {
    title: 'rtpMIDI tutorial for Windows',
    source: 'Tobias Erichsen',
    kind: 'article',
    url: 'https://www.tobias-erichsen.de/software/rtpmidi/rtpmidi-tutorial.html',
  },
  logicSurfaces: {
    title: 'Mackie Control views in Logic Pro',
    source: 'Apple',
    kind: 'article',
    url: 'https://support.apple.com/guide/logicpro-css/ctls7222656b/mac',
  },
  liveSurfaces: {
    title: 'MIDI remote control in Live',
    source: 'Ableton',
    kind: 'article',
    url: 'https://ableton.com/en/live-manual/11/midi-and-key-remote-control',
  },
  reaperOsc: {
    title: 'OSC in REAPER',
    source: 'Cockos',
    kind: 'article',
    url: 'https://www.reaper.fm/sdk/osc/osc.php',
  },
} as const satisfies Record<string, GuideLink>;

/** For topics without a vendor's video: a search keeps working when single videos are removed. */
export function createVideoSearch(topic: string): GuideLink {
  return {
    title: `Find videos: ${topic}`,
    source: 'YouTube search',
    kind: 'video',
    url: `https://www.youtube.com/results?search_query=${encodeURIComponent(topic)}`,
  };
}

export const TUTORIAL_LINKS: readonly GuideLink[] = [
  createVideoSearch('Mackie Control setup'),
  createVideoSearch('network MIDI setup'),
  createVideoSearch('Launchpad X Ableton Live'),
  createVideoSearch('MIDI learn in a DAW'),
  VENDOR_LINKS.macNetwork,
  VENDOR_LINKS.rtpMidi,
  VENDOR_LINKS.logicSurfaces,
  VENDOR_LINKS.liveSurfaces,
];

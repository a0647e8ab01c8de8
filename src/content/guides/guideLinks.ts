import type { GuideLink } from './Guide';

export const VENDOR_LINKS = {
  learnLive: {
    title: 'Learn Live video tutorials',
    source: 'Ableton',
    kind: 'video',
    url: 'https://www.ableton.com/en/live/learn-live/',
  },
  reaperVideos: {
    title: 'REAPER video tutorials',
    source: 'Cockos',
    kind: 'video',
    url: 'https://www.reaper.fm/videos.php',
  },
  macNetwork: {
    title: 'Share MIDI over a network on a Mac',
    source: 'Apple',
    kind: 'article',
    url: 'https://support.apple.com/guide/audio-midi-setup/share-midi-information-over-a-network-ams1012/mac',
  },
  macBluetooth: {
    title: 'Set up Bluetooth MIDI on a Mac',
    source: 'Apple',
    kind: 'article',
    url: 'https://support.apple.com/guide/audio-midi-setup/set-up-bluetooth-midi-devices-ams33f013765/mac',
  },
  rtpMidi: {
    title: 'rtpMIDI tutorial for Windows',
    source: 'Tobias Erichsen',
    kind: 'article',
    url: 'https://www.tobias-erichsen.de/software/rtpmidi/rtpmidi-tutorial.html',
  },
  logicSurfaces: {
    title: 'Control surfaces in Logic Pro',
    source: 'Apple',
    kind: 'article',
    url: 'https://support.apple.com/guide/logicpro-css/welcome/mac',
  },
  liveSurfaces: {
    title: 'Using control surfaces in Live',
    source: 'Ableton',
    kind: 'article',
    url: 'https://help.ableton.com/hc/en-us/articles/209774285-Using-Control-Surfaces',
  },
  reaperOsc: {
    title: 'OSC in REAPER',
    source: 'Cockos',
    kind: 'article',
    url: 'https://www.reaper.fm/sdk/osc/osc.php',
  },
  ardourOsc: {
    title: 'Controlling Ardour with OSC',
    source: 'Ardour manual',
    kind: 'article',
    url: 'https://manual.ardour.org/using-control-surfaces/controlling-ardour-with-osc/',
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
  VENDOR_LINKS.learnLive,
  VENDOR_LINKS.reaperVideos,
  createVideoSearch('Mackie Control setup'),
  createVideoSearch('network MIDI setup'),
  VENDOR_LINKS.macNetwork,
  VENDOR_LINKS.rtpMidi,
  VENDOR_LINKS.logicSurfaces,
  VENDOR_LINKS.liveSurfaces,
];

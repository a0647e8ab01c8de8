import type { Guide, GuideSection } from './Guide';
import { VENDOR_LINKS } from './guideLinks';

const PAGE_SECTION: GuideSection = {
  title: 'Give each track a page',
  steps: [
    'In the Library, tap New, then Modular, then Scoring Desk. Page rules are part of PRO.',
    'In the Editor, rename a page to the name of a track. For a further track, duplicate a page.',
    'On a page of your own, open Page settings, then Show when, and add the rule “A track is selected”.',
    'In Connections, choose the port on which your instruments listen, then tap Play.',
  ],
};

const SHORT_NAME_TIP =
  'Mackie Control shortens a name to six or seven letters. When that fits two pages, the page stays, so give such tracks different beginnings.';

function createSurfaceSection(hostName: string): GuideSection {
  return {
    title: 'Let Faderloom see the selected track',
    steps: [
      `Create a DAW controller for ${hostName} and connect it on a port of its own, as its guide under “Set up your DAW” shows.`,
      'Select a track in the DAW. Its Select button lights, and its name is on the strip.',
    ],
  };
}

function createTrackGuide(
  id: string,
  hostName: string,
  content: Omit<Guide, 'id' | 'category' | 'title' | 'summary'>
): Guide {
  return {
    id: `follow-track-${id}`,
    category: 'scoring',
    title: `Follow the track in ${hostName}`,
    summary: `Show the articulations of the track that is selected in ${hostName}.`,
    ...content,
    sections: [...content.sections, PAGE_SECTION],
    tips: [
      `Unconfirmed: these steps come from documentation and source code, and have not been tried with ${hostName} itself.`,
      ...content.tips,
      SHORT_NAME_TIP,
    ],
  };
}

export const TRACK_GUIDES: readonly Guide[] = [
  createTrackGuide('cubase', 'Cubase', {
    sections: [
      createSurfaceSection('Cubase'),
      {
        title: 'In Cubase',
        steps: [
          'Keep the DAW controller in Pan mode, in which Cubase shows the track names.',
          'Unconfirmed: whether Cubase moves the eight strips to a track that you select outside them. If the page does not follow, use the Bank buttons.',
        ],
      },
    ],
    tips: [
      'Unconfirmed: for a large template, a MIDI send or a MIDI Remote script can send one message for each track. Learn it with the rule “A MIDI message arrives”.',
    ],
    links: [],
  }),
  createTrackGuide('logic', 'Logic Pro', {
    sections: [
      createSurfaceSection('Logic Pro'),
      {
        title: 'In Logic Pro',
        steps: [
          'In the Control Surfaces settings, turn on “Control surface follows track selection”.',
          'Keep the DAW controller in the Mixer view, in which Logic shows the track names.',
        ],
      },
    ],
    tips: [],
    links: [VENDOR_LINKS.logicSurfaces],
  }),
  createTrackGuide('reaper', 'Reaper', {
    sections: [
      createSurfaceSection('Reaper'),
      {
        title: 'Or send full names over OSC',
        steps: [
          'In Reaper, open Preferences > Control/OSC/web and add OSC, with the local listen port 8000, the address of this device and the device port 9000.',
          'In Connections, turn on OSC for the Scoring Desk, choose Reaper under Feedback request, and enter the address of your computer.',
          'Its pages already have the rule “An OSC text arrives” for /track/name. Add it to pages of your own.',
          'Unconfirmed: Reaper reports the track that you touched last after it receives /device/track/follows/last_touched. That feedback request sends it.',
        ],
      },
    ],
    tips: ['Reaper moves the eight strips to the selected track by itself.'],
    links: [],
  }),
];

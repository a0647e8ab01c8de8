import { createSearchMatcher } from '@/core/common/createSearchMatcher';
import type { DawTemplateId } from '@/core/document/dawStateSchema';
import type { DawTemplate } from '@/core/controllers/daw/DawTemplate';
import { PROTOCOL_NAMES } from '@/core/controllers/daw/dawSettings';
import { DAW_TEMPLATES } from '@/core/controllers/daw/dawTemplates';
import { GRID_SETUP_GUIDES, type GridSetupGuide } from '../grid/gridSetupGuides';
import { LIVE_SESSION_GUIDE } from './liveSessionGuide';
import { BASIC_GUIDES } from './basicGuides';
import { CONNECTION_GUIDES } from './connectionGuides';
import type { Guide, GuideLink } from './Guide';
import { createVideoSearch, VENDOR_LINKS } from './guideLinks';
import { TRACK_GUIDES } from './trackGuides';
import { LIVE_RIG_GUIDE } from './liveRigGuide';
import { SYNTH_EDITING_GUIDE } from './synthEditingGuide';

const LINKS_BY_TEMPLATE: Partial<Record<DawTemplateId, GuideLink[]>> = {
  logic: [VENDOR_LINKS.logicSurfaces],
  live: [VENDOR_LINKS.liveSurfaces],
};

function createDawGuide({ id, name, setupSteps, tips, protocolId = 'mackie' }: DawTemplate): Guide {
  const protocolName = PROTOCOL_NAMES[protocolId];
  const hostName = id === 'generic' ? 'your DAW' : name;
  return {
    id: `daw-${id}`,
    category: 'daw',
    title: name,
    summary: `Control the mixer and the transport of ${hostName} with ${protocolName}.`,
    sections: [
      {
        title: 'In Faderloom',
        steps: [
          `In the Library, tap New, then DAW, then ${name}.`,
          'In Connections, turn on In and Out for the port that leads to your computer.',
        ],
      },
      { title: `In ${hostName}`, steps: setupSteps },
    ],
    tips,
    links: [
      ...(LINKS_BY_TEMPLATE[id] ?? []),
      createVideoSearch(
        id === 'generic' ? 'Mackie Control setup' : `${name} ${protocolName} setup`
      ),
    ],
  };
}

function createGridGuide({ id, hostName, title, summary, steps }: GridSetupGuide): Guide {
  return {
    id,
    category: 'grid',
    title,
    summary,
    sections: [
      { title: `Set up ${hostName}`, steps: steps.map((step) => `${step.title}. ${step.detail}`) },
    ],
    tips: [],
    links: [
      ...(id === 'grid-live' ? [VENDOR_LINKS.liveSurfaces] : []),
      createVideoSearch(`Launchpad X ${hostName}`),
    ],
  };
}

export const GUIDES: readonly Guide[] = [
  ...BASIC_GUIDES,
  LIVE_RIG_GUIDE,
  SYNTH_EDITING_GUIDE,
  ...CONNECTION_GUIDES,
  ...TRACK_GUIDES,
  ...GRID_SETUP_GUIDES.map(createGridGuide),
  LIVE_SESSION_GUIDE,
  ...DAW_TEMPLATES.map(createDawGuide),
];

export function findGuide(guideId: string): Guide | undefined {
  return GUIDES.find(({ id }) => id === guideId);
}

/** Searches titles, summaries, steps and tips. */
export function searchGuides(query: string): Guide[] {
  const matchesQuery = createSearchMatcher(query);
  return GUIDES.filter(({ title, summary, sections, tips }) => {
    const sectionTexts = sections.flatMap((section) => [section.title, ...section.steps]);
    return matchesQuery([title, summary, ...sectionTexts, ...tips].join(' '));
  });
}

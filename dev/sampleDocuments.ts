import { STARTER_LAYOUTS } from '@/content/starters/starterLayouts';
import { getControlHue } from '@/core/common/color';
import { type CreateId, createPage } from '@/core/document/createDocument';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createModule } from '@/core/document/layout/createModule';
import type { ControllerPage } from '@/core/document/documentSchema';
import { DEFAULT_PAGE_HEIGHT, DEFAULT_PAGE_WIDTH } from '@/core/common/limits';

const FADER_WIDTH = 6;
const FADER_HEIGHT = 15;

/** A page of faders named "Fader 1" onwards. The first is on CC 7, channel 1; all addresses differ. */
export function createFaderPage(faderCount: number, createId: CreateId): ControllerPage {
  const columnCount = Math.max(16, Math.ceil(Math.sqrt(faderCount * 4)));
  const height = faderCount <= 16 ? 30 : FADER_HEIGHT;
  const modules = Array.from({ length: faderCount }, (_, index) => {
    const address = index + 7;
    const channel = Math.floor(address / 120) + 1;
    return createModule(createId(), 'fader', {
      label: `Fader ${index + 1}`,
      color: getControlHue(index),
      x: (index % columnCount) * FADER_WIDTH,
      y: Math.floor(index / columnCount) * height,
      w: FADER_WIDTH,
      h: height,
      events: [
        createEvent(createId(), 'cc', { number: address % 120, ...(channel > 1 && { channel }) }),
      ],
    });
  });
  return {
    ...createPage(createId(), 'Main'),
    width: Math.max(DEFAULT_PAGE_WIDTH, columnCount * FADER_WIDTH),
    height: Math.max(DEFAULT_PAGE_HEIGHT, Math.ceil(faderCount / columnCount) * height),
    modules,
  };
}

export function getStarterLayout(starterId: string): (typeof STARTER_LAYOUTS)[number] {
  const starter = STARTER_LAYOUTS.find(({ id }) => id === starterId);
  if (!starter) throw new Error(`no starter layout has id "${starterId}"`);
  return starter;
}

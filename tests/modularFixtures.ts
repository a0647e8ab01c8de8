import { createModuleFactory, HUES } from '@/content/starters/starterBuilder';
import { createPage } from '@/core/document/createDocument';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';

let idCount = 0;
export const createFixtureId = () => `fixture-${++idCount}`;

/** `createFixtureModule(kind, label, [x, y, w, h], fields)`; `cc: 7` adds a CC event. */
export const createFixtureModule = createModuleFactory(createFixtureId, HUES.cyan);

export function createFixturePage(name: string, modules: ControlModule[]) {
  return { ...createPage(createFixtureId(), name), modules };
}

const STRING_SECTIONS = ['Violins', 'Violas', 'Cellos', 'Basses'];
const TECHNIQUES = ['legato', 'spiccato', 'pizzicato', 'tremolo'];

/** Entry `index` plays note `index % 128` on channel `1 + index / 128`. */
export function createLargeBank(entryCount: number) {
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const label = `${STRING_SECTIONS[index >> 7]} ${TECHNIQUES[index % 4]} ${index + 1}`;
    const entry = createKeyswitchEntry(createFixtureId, label, index % 128);
    return { ...entry, events: [{ ...entry.events[0]!, channel: 1 + (index >> 7) }] };
  });
  return createFixtureModule('keyswitch', 'Articulations', [0, 0, 96, 62], {
    color: HUES.purple,
    keyswitch: { mode: 'tap', columnCount: 6, entries },
  });
}

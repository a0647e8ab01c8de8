import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule, KeyswitchEntry } from '@/core/moduleKinds/moduleSchema';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import { getKeyswitchGeometry } from '@/core/surface/controlGeometry/keyswitchGeometry';
import { describeKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { getModuleFrame } from './scene/moduleFrame';

/** Up to this many visible entries are quicker to scan than to search. */
const MAX_SCANNABLE_COUNT = 24;

export interface KeyswitchMatch {
  bank: ControlModule;
  entry: KeyswitchEntry;
  entryIndex: number;
  detail: string;
}

type IndexedEntry = KeyswitchMatch & { text: string };

/** The banks that scroll or have many entries. */
export function listSearchableBanks(pages: readonly ControllerPage[]): ControlModule[] {
  return pages
    .flatMap((page) => page.modules)
    .filter((module) => {
      if (module.kind !== 'keyswitch') return false;
      const { entries, columnCount } = module.keyswitch;
      const { scrollBar } = getKeyswitchGeometry(
        getModuleFrame(module),
        entries.length,
        columnCount
      );
      return scrollBar !== undefined || entries.length > MAX_SCANNABLE_COUNT;
    });
}

/** Every entry of `bank`, with its label and detail in lower case. */
function indexEntries(bank: ControlModule, middleC: MiddleC): IndexedEntry[] {
  return (bank.keyswitch?.entries ?? []).map((entry, entryIndex) => {
    const detail = describeKeyswitchEntry(entry, middleC);
    return { bank, entry, entryIndex, detail, text: `${entry.label} ${detail}`.toLowerCase() };
  });
}

const INDEXERS: Record<MiddleC, (bank: ControlModule) => IndexedEntry[]> = {
  C3: memoizeByIdentity((bank) => indexEntries(bank, 'C3')),
  C4: memoizeByIdentity((bank) => indexEntries(bank, 'C4')),
};

/** The entries whose label and detail contain every word of `query`, in any order. */
export function searchKeyswitches(
  banks: readonly ControlModule[],
  query: string,
  middleC: MiddleC
): KeyswitchMatch[] {
  let matches = banks.flatMap(INDEXERS[middleC]);
  for (const word of query.toLowerCase().split(/\s+/).filter(Boolean)) {
    matches = matches.filter(({ text }) => text.includes(word));
  }
  return matches;
}

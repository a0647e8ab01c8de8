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

/** The entries whose label and detail contain every word of `query`, in any order. */
export function searchKeyswitches(
  banks: readonly ControlModule[],
  query: string,
  middleC: MiddleC
): KeyswitchMatch[] {
  const words = query.toLowerCase().split(/\s+/);
  return banks.flatMap((bank) =>
    (bank.keyswitch?.entries ?? []).flatMap((entry, entryIndex) => {
      const detail = describeKeyswitchEntry(entry, middleC);
      const text = `${entry.label} ${detail}`.toLowerCase();
      return words.every((word) => text.includes(word)) ? { bank, entry, entryIndex, detail } : [];
    })
  );
}

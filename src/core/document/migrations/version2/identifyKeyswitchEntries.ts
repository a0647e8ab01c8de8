import type { MigrationStep } from '../MigrationStep';
import { isJsonObject, type JsonObject, mapValues } from '../rawDocument';

type ModuleLists = readonly { modules: readonly JsonObject[] }[];

function getEntriesByModuleId(pages: ModuleLists): Map<unknown, unknown[]> {
  return new Map(
    pages
      .flatMap((page) => page.modules)
      .flatMap(({ id, keyswitch }) =>
        isJsonObject(keyswitch) && Array.isArray(keyswitch.entries) ? [[id, keyswitch.entries]] : []
      )
  );
}

/** `owner` is a preset or a live state. An index without an entry selected nothing. */
function replaceIndexes(owner: JsonObject, entriesByModuleId: Map<unknown, unknown[]>): JsonObject {
  const values = mapValues(owner.values, (storedValues, moduleId) => {
    const entries = entriesByModuleId.get(moduleId);
    const index: unknown = Array.isArray(storedValues) ? storedValues[0] : undefined;
    if (!entries || typeof index !== 'number') return storedValues;
    const entry = entries[index];
    return isJsonObject(entry) ? [entry.id] : [];
  });
  return { ...owner, values };
}

/** Presets and live values held the index of a bank's selected entry. They now hold its id. */
export const identifyKeyswitchEntries: MigrationStep = {
  migrateDocument(document) {
    const entriesByModuleId = getEntriesByModuleId(document.pages);
    if (entriesByModuleId.size === 0) return document;
    const presets = document.presets.map((preset) => replaceIndexes(preset, entriesByModuleId));
    return { ...document, presets };
  },
  migrateLiveState(liveState, { pages }) {
    if (!isJsonObject(liveState) || !('values' in liveState)) return liveState;
    return replaceIndexes(liveState, getEntriesByModuleId(pages));
  },
};

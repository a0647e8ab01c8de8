import type { ControllerDocument, Preset } from '@/core/document/documentSchema';
import { MAX_PRESET_SLOT } from '@/core/common/limits';
import { createSearchMatcher } from '@/core/common/createSearchMatcher';
import { createUniqueName } from '@/core/document/controllerNames';

export function findPreset(
  presets: readonly Preset[],
  slot: number | undefined
): Preset | undefined {
  return presets.find((preset) => preset.slot === slot);
}

export function sortPresets(presets: readonly Preset[]): Preset[] {
  return [...presets].sort((first, second) => first.slot - second.slot);
}

/** The nearest stored preset after or before `slot`, continuing from the other end. */
export function findAdjacentPreset(
  presets: readonly Preset[],
  slot: number | undefined,
  direction: 1 | -1
): Preset | undefined {
  const ordered = direction === 1 ? sortPresets(presets) : sortPresets(presets).reverse();
  if (slot === undefined) return ordered[0];
  return ordered.find((preset) => (preset.slot - slot) * direction > 0) ?? ordered[0];
}

export function findFreeSlot(presets: readonly Preset[]): number | undefined {
  return listPresetSlots().find((slot) => !findPreset(presets, slot));
}

export function listPresetSlots(): number[] {
  return Array.from({ length: MAX_PRESET_SLOT }, (_, index) => index + 1);
}

/** Formats slot 12 as `012`. */
export function formatPresetSlot(slot: number): string {
  return String(slot).padStart(3, '0');
}

export function clearPreset(document: ControllerDocument, slot: number): ControllerDocument {
  return { ...document, presets: document.presets.filter((preset) => preset.slot !== slot) };
}

/** Replaces whatever is in the preset's slot. */
export function storePreset(document: ControllerDocument, preset: Preset): ControllerDocument {
  const { slot } = preset;
  if (!Number.isInteger(slot) || slot < 1 || slot > MAX_PRESET_SLOT) {
    throw new RangeError(`slot must be an integer in 1..${MAX_PRESET_SLOT}, received ${slot}`);
  }
  return { ...document, presets: sortPresets([...clearPreset(document, slot).presets, preset]) };
}

export function renamePreset(
  document: ControllerDocument,
  slot: number,
  name: string
): ControllerDocument {
  const preset = findPreset(document.presets, slot);
  return preset ? storePreset(document, { ...preset, name }) : document;
}

/** A preset in `targetSlot` moves to `slot`. Both keep their ids, so what names them follows. */
export function movePreset(
  document: ControllerDocument,
  slot: number,
  targetSlot: number
): ControllerDocument {
  const preset = findPreset(document.presets, slot);
  const displaced = findPreset(document.presets, targetSlot);
  if (!preset || slot === targetSlot) return document;
  const vacated = displaced
    ? storePreset(document, { ...displaced, slot })
    : clearPreset(document, slot);
  return storePreset(vacated, { ...preset, slot: targetSlot });
}

/** Changes nothing when `targetSlot` is taken. */
export function copyPreset(
  document: ControllerDocument,
  slot: number,
  targetSlot: number,
  id: string
): ControllerDocument {
  const preset = findPreset(document.presets, slot);
  if (!preset || findPreset(document.presets, targetSlot)) return document;
  const takenNames = document.presets.map(({ name }) => name);
  const name = createUniqueName(preset.name, takenNames);
  return storePreset(document, { ...preset, id, slot: targetSlot, name });
}

/** The slot that the preset in `slot` of `previous` has in `next`. Undefined when it was cleared. */
export function findMovedSlot(
  previous: readonly Preset[],
  next: readonly Preset[],
  slot: number | undefined
): number | undefined {
  const preset = findPreset(previous, slot);
  return preset ? next.find(({ id }) => id === preset.id)?.slot : slot;
}

/** The presets whose name or slot matches `query`, by slot. */
export function searchPresets(presets: readonly Preset[], query: string): Preset[] {
  const matchesQuery = createSearchMatcher(query);
  return sortPresets(presets).filter(({ slot, name }) =>
    matchesQuery(`${formatPresetSlot(slot)} ${name}`)
  );
}

export function setPresetExclusion(
  document: ControllerDocument,
  moduleId: string,
  isExcludedFromPresets: boolean
): ControllerDocument {
  const pages = document.pages.map((page) => {
    if (!page.modules.some(({ id }) => id === moduleId)) return page;
    const modules = page.modules.map((module) =>
      module.id === moduleId ? { ...module, isExcludedFromPresets } : module
    );
    return { ...page, modules };
  });
  return { ...document, pages };
}

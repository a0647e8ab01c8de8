import type { ControllerDocument } from '@/core/document/documentSchema';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import {
  clearPreset,
  copyPreset,
  findPreset,
  movePreset,
  renamePreset,
  storePreset,
} from '@/core/controllers/modular/presetEdits';
import { useAppContext } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { SaveResult } from '@/stores/libraryStore';

export interface PresetCommands {
  storeSlot: (slot: number, name: string) => void;
  renameSlot: (slot: number, name: string) => void;
  moveSlot: (slot: number, targetSlot: number) => void;
  copySlot: (slot: number, targetSlot: number) => void;
  clearSlot: (slot: number) => void;
}

/** A failed write is reported, with Retry, by the storage banner. */
export function usePresetCommands(controllerId: string, model: ModularModel): PresetCommands {
  const { services, stores } = useAppContext();
  const showToast = useToast();

  function applyEdit(
    edit: (document: ControllerDocument) => ControllerDocument
  ): Promise<SaveResult> {
    return stores.library.getState().updateDocument(controllerId, edit);
  }

  async function storeSlot(slot: number, name: string): Promise<void> {
    const values = model.getPresetValues();
    const saving = applyEdit((document) => {
      // Songs, actions and morphs refer to the id, and the fade time is not a value.
      const previous = findPreset(document.presets, slot) ?? { id: services.createId() };
      return storePreset(document, { ...previous, slot, name, values });
    });
    model.setPresetSlot(slot);
    if ((await saving) !== 'saved') return;
    showToast(`Stored “${name}” in slot ${slot}`, { tone: 'success' });
  }

  return {
    storeSlot: (slot, name) => void storeSlot(slot, name),
    renameSlot: (slot, name) => void applyEdit((document) => renamePreset(document, slot, name)),
    moveSlot: (slot, targetSlot) =>
      void applyEdit((document) => movePreset(document, slot, targetSlot)),
    copySlot: (slot, targetSlot) =>
      void applyEdit((document) => copyPreset(document, slot, targetSlot, services.createId())),
    clearSlot(slot) {
      void applyEdit((document) => clearPreset(document, slot));
      if (model.getPresetSlot() === slot) model.setPresetSlot(undefined);
    },
  };
}

import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { PromptDialog } from '@/components/sheets/PromptDialog';
import type { Preset } from '@/core/document/documentSchema';
import { nameSchema } from '@/core/common/fieldSchemas';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { findPreset } from '@/core/controllers/modular/presetEdits';
import { usePresetCommands } from './usePresetCommands';

export interface PresetDialog {
  kind: 'store' | 'menu' | 'overwrite' | 'rename' | 'clear';
  slot: number;
}

interface PresetDialogsProps {
  controllerId: string;
  model: ModularModel;
  presets: readonly Preset[];
  dialog: PresetDialog | undefined;
  onChange: (dialog: PresetDialog | undefined) => void;
}

export function PresetDialogs({
  controllerId,
  model,
  presets,
  dialog,
  onChange,
}: PresetDialogsProps): ReactElement {
  const { storeSlot, renameSlot, clearSlot } = usePresetCommands(controllerId, model);
  const { kind, slot = 1 } = dialog ?? {};
  const name = findPreset(presets, slot)?.name ?? `Preset ${slot}`;
  const closeDialog = (): void => onChange(undefined);
  const openDialog = (nextKind: PresetDialog['kind']) => (): void =>
    onChange({ kind: nextKind, slot });

  return (
    <>
      <MenuSheet
        isVisible={kind === 'menu'}
        title={name}
        subtitle={`Slot ${slot}`}
        onClose={closeDialog}
        items={[
          { label: 'Recall', icon: 'play-outline', onSelect: () => model.recallPreset(slot) },
          {
            label: 'Store current values',
            icon: 'content-save-outline',
            feature: 'presets',
            onSelect: openDialog('overwrite'),
          },
          {
            label: 'Rename',
            icon: 'pencil-outline',
            feature: 'presets',
            onSelect: openDialog('rename'),
          },
          {
            label: 'Clear',
            icon: 'delete-outline',
            feature: 'presets',
            isDestructive: true,
            onSelect: openDialog('clear'),
          },
        ]}
      />
      <PromptDialog
        isVisible={kind === 'store' || kind === 'rename'}
        title={kind === 'store' ? `Store in slot ${slot}` : `Rename slot ${slot}`}
        label="Name"
        initialValue={name}
        schema={nameSchema}
        confirmLabel={kind === 'store' ? 'Store' : 'Rename'}
        onCancel={closeDialog}
        onSubmit={(text) => {
          (kind === 'store' ? storeSlot : renameSlot)(slot, text);
          closeDialog();
        }}
      />
      <ConfirmDialog
        isVisible={kind === 'overwrite'}
        title={`Replace “${name}”?`}
        message={`Slot ${slot} gets the values that the controls have now.`}
        confirmLabel="Replace"
        onCancel={closeDialog}
        onConfirm={() => {
          storeSlot(slot, name);
          closeDialog();
        }}
      />
      <ConfirmDialog
        isVisible={kind === 'clear'}
        title={`Clear “${name}”?`}
        message={`Slot ${slot} becomes empty. This cannot be undone.`}
        confirmLabel="Clear"
        isDestructive
        onCancel={closeDialog}
        onConfirm={() => {
          clearSlot(slot);
          closeDialog();
        }}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { z } from 'zod';

import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { PromptDialog } from '@/components/fields/PromptDialog';
import { type Preset, presetSchema } from '@/core/document/documentSchema';
import { formatUserNames, listTargetUserNames } from '@/core/document/events/eventOwners';
import { useAppStore } from '@/hooks/useAppContext';
import { nameSchema } from '@/core/common/fieldSchemas';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { findFreeSlot, findPreset } from '@/core/controllers/modular/presetEdits';
import { FadeTimeDialog } from './FadeTimeDialog';
import { usePresetCommands } from './usePresetCommands';

export interface PresetDialog {
  kind: 'store' | 'menu' | 'overwrite' | 'rename' | 'fade' | 'move' | 'copy' | 'clear';
  slot: number;
}

interface PresetDialogsProps {
  controllerId: string;
  model: ModularModel;
  presets: readonly Preset[];
  dialog: PresetDialog | undefined;
  onChange: (dialog: PresetDialog | undefined) => void;
}

const slotTextSchema = z.string().transform(Number).pipe(presetSchema.shape.slot);

export function PresetDialogs({
  controllerId,
  model,
  presets,
  dialog,
  onChange,
}: PresetDialogsProps): ReactElement {
  const { storeSlot, renameSlot, moveSlot, copySlot, clearSlot } = usePresetCommands(
    controllerId,
    model
  );
  const { kind, slot = 1 } = dialog ?? {};
  const preset = findPreset(presets, slot);
  const name = preset?.name ?? `Preset ${slot}`;
  const userWarning = useAppStore('library', ({ documents }) => {
    const document = documents.get(controllerId);
    if (kind !== 'clear' || !document || !preset) return '';
    const names = listTargetUserNames(document, new Set([preset.id]));
    return names.length > 0 ? `, and ${formatUserNames(names)} will lose this preset` : '';
  });
  const freeSlotTextSchema = slotTextSchema.refine((target) => !findPreset(presets, target), {
    error: 'That slot is taken. Choose an empty one.',
  });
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
            label: 'Fade time',
            icon: 'transition',
            feature: 'presets',
            onSelect: openDialog('fade'),
          },
          {
            label: 'Move',
            icon: 'swap-vertical',
            feature: 'presets',
            onSelect: openDialog('move'),
          },
          { label: 'Copy', icon: 'content-copy', feature: 'presets', onSelect: openDialog('copy') },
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
      <PromptDialog
        isVisible={kind === 'move' || kind === 'copy'}
        title={`${kind === 'move' ? 'Move' : 'Copy'} “${name}”`}
        message={
          kind === 'move'
            ? 'A preset in that slot trades places with it. Songs and actions follow both.'
            : undefined
        }
        label="To slot"
        initialValue={String(findFreeSlot(presets) ?? '')}
        keyboardType="number-pad"
        schema={kind === 'move' ? slotTextSchema : freeSlotTextSchema}
        confirmLabel={kind === 'move' ? 'Move' : 'Copy'}
        onCancel={closeDialog}
        onSubmit={(text) => {
          (kind === 'move' ? moveSlot : copySlot)(slot, Number(text));
          closeDialog();
        }}
      />
      {kind === 'fade' && preset && (
        <FadeTimeDialog controllerId={controllerId} preset={preset} onClose={closeDialog} />
      )}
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
        message={`Slot ${slot} becomes empty${userWarning}. This cannot be undone.`}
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

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useAfterSheetCloses } from '@/components/sheets/useAfterSheetCloses';
import { ListSheet } from '@/components/sheets/ListSheet';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { Preset } from '@/core/document/documentSchema';
import {
  findFreeSlot,
  formatPresetSlot,
  sortPresets,
} from '@/core/controllers/modular/presetEdits';
import { useFeatureGate } from '@/hooks/useFeature';
import { palette } from '@/theme/tokens';
import type { PresetDialog } from '@/screens/Presets/PresetDialogs';

interface PresetListSheetProps {
  presets: readonly Preset[];
  current: Preset | undefined;
  onRecall: (slot: number) => void;
  onOpenDialog: (dialog: PresetDialog) => void;
  onManage: () => void;
  onClose: () => void;
}

export function PresetListSheet({
  presets,
  current,
  onRecall,
  onOpenDialog,
  onManage,
  onClose,
}: PresetListSheetProps): ReactElement {
  const { isLocked } = useSurfacePane();
  const requireFeature = useFeatureGate();
  const runAfterSheetCloses = useAfterSheetCloses();
  const freeSlot = findFreeSlot(presets);

  function openDialog(dialog: PresetDialog): void {
    requireFeature('presets', () => {
      onClose();
      runAfterSheetCloses(() => onOpenDialog(dialog));
    });
  }

  const updateRow = current && (
    <ListRow
      title={`Update “${current.name}”`}
      titleColor={palette.accentText}
      icon="content-save-outline"
      feature="presets"
      trailing={null}
      onPress={() => openDialog({ kind: 'overwrite', slot: current.slot })}
    />
  );
  const footerButtons = (
    <>
      <ActionButton
        label="Manage"
        aria-label="Manage presets"
        style={styles.footerButton}
        onPress={() => {
          onClose();
          onManage();
        }}
      />
      {freeSlot !== undefined && (
        <ActionButton
          label="Store new"
          icon="plus"
          variant="primary"
          feature="presets"
          style={styles.footerButton}
          onPress={() => openDialog({ kind: 'store', slot: freeSlot })}
        />
      )}
    </>
  );

  return (
    <ListSheet
      isVisible
      title="Presets"
      items={sortPresets(presets)}
      header={!isLocked && updateRow}
      footer={!isLocked && footerButtons}
      onClose={onClose}
      renderRow={(preset) => (
        <ListRow
          title={preset.name}
          aria-label={`Recall ${preset.name}`}
          aria-selected={preset === current}
          hasDivider
          leading={
            <AppText variant="valueSmall" color={palette.accent}>
              {formatPresetSlot(preset.slot)}
            </AppText>
          }
          trailing={preset === current && <Icon name="check" color={palette.accent} />}
          onPress={() => {
            onRecall(preset.slot);
            onClose();
          }}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ footerButton: { flexGrow: 1, flexShrink: 1 } });

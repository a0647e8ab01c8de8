import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { ModalSheet } from '../../components/common/ModalSheet';
import { runAfterSheetCloses } from '../../components/common/runAfterSheetCloses';
import { STRIP_FONT_SCALE, stripStyles } from '../../components/surfaceFrame/StripButton';
import { StripPressable } from '../../components/surfaceFrame/StripPressable';
import { useSurfaceSession } from '../../components/surfaceFrame/useSurfaceSession';
import type { Preset } from '../../core/controller/documentSchema';
import type { ModularDevice } from '../../core/modular/modularDevice';
import {
  findAdjacentPreset,
  findFreeSlot,
  formatPresetSlot,
  sortPresets,
} from '../../core/modular/presetEdits';
import { useCurrentPreset } from '../../hooks/useCurrentPreset';
import { useFeatureGate } from '../../hooks/useFeature';
import { palette, radii, spacing } from '../../theme/tokens';
import { type PresetDialog, PresetDialogs } from '../Presets/PresetDialogs';

export const PRESET_PICKER_WIDTH = 224;

interface PresetPickerProps {
  device: ModularDevice;
  /** At least one. */
  presets: readonly Preset[];
  onManage: () => void;
}

export function PresetPicker({ device, presets, onManage }: PresetPickerProps): ReactElement {
  const { controller, isLocked } = useSurfaceSession();
  const requireFeature = useFeatureGate();
  const current = useCurrentPreset(device, presets);
  const [isListVisible, setIsListVisible] = useState(false);
  const [dialog, setDialog] = useState<PresetDialog>();
  const freeSlot = findFreeSlot(presets);

  const renderArrow = (direction: 1 | -1): ReactElement => (
    <StripPressable
      label={direction === 1 ? 'Next preset' : 'Previous preset'}
      onPress={() => {
        const preset = findAdjacentPreset(presets, device.getPresetSlot(), direction);
        if (preset) device.recallPreset(preset.slot);
      }}
    >
      <Icon
        name={direction === 1 ? 'chevron-right' : 'chevron-left'}
        size={20}
        color={palette.textSecondary}
      />
    </StripPressable>
  );

  function managePresets(): void {
    setIsListVisible(false);
    onManage();
  }

  function storeInSlot(slot: number): void {
    setIsListVisible(false);
    runAfterSheetCloses(() => setDialog({ kind: 'store', slot }));
  }

  return (
    <View style={styles.picker}>
      {renderArrow(-1)}
      <View style={styles.current}>
        <StripPressable
          label={current ? `Preset ${current.slot}: ${current.name}` : 'Choose a preset'}
          onPress={() => setIsListVisible(true)}
          style={styles.currentButton}
        >
          {current && (
            <AppText
              variant="valueSmall"
              color={palette.accent}
              maxFontSizeMultiplier={STRIP_FONT_SCALE}
            >
              {formatPresetSlot(current.slot)}
            </AppText>
          )}
          <AppText
            variant="button"
            color={current ? palette.textPrimary : palette.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={STRIP_FONT_SCALE}
            style={stripStyles.label}
          >
            {current?.name ?? 'No preset'}
          </AppText>
        </StripPressable>
      </View>
      {renderArrow(1)}
      <ModalSheet
        isVisible={isListVisible}
        title="Presets"
        onClose={() => setIsListVisible(false)}
        footer={
          !isLocked && (
            <>
              <ActionButton
                label="Manage"
                aria-label="Manage presets"
                style={styles.footerButton}
                onPress={managePresets}
              />
              {freeSlot !== undefined && (
                <ActionButton
                  label="Store new"
                  icon="plus"
                  variant="primary"
                  feature="presets"
                  style={styles.footerButton}
                  onPress={() => requireFeature('presets', () => storeInSlot(freeSlot))}
                />
              )}
            </>
          )
        }
      >
        <View>
          {sortPresets(presets).map((preset, index) => (
            <ListRow
              key={preset.slot}
              title={preset.name}
              aria-label={`Recall ${preset.name}`}
              hasDivider={index > 0}
              leading={
                <AppText variant="valueSmall" color={palette.accent}>
                  {formatPresetSlot(preset.slot)}
                </AppText>
              }
              trailing={preset === current && <Icon name="check" color={palette.accent} />}
              onPress={() => {
                device.recallPreset(preset.slot);
                setIsListVisible(false);
              }}
            />
          ))}
        </View>
      </ModalSheet>
      <PresetDialogs
        controllerId={controller.id}
        {...{ device, presets, dialog }}
        onChange={setDialog}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: PRESET_PICKER_WIDTH,
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: palette.surfaceRaised,
  },
  current: { flex: 1, marginHorizontal: -spacing.xs },
  currentButton: { gap: 6 },
  footerButton: { flexGrow: 1, flexShrink: 1 },
});

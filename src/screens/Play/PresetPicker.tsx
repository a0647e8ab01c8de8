import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TOOLBAR_FONT_SCALE, toolbarStyles } from '@/components/surfaceFrame/ToolbarButton';
import { ToolbarPressable } from '@/components/surfaceFrame/ToolbarPressable';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { Preset } from '@/core/document/documentSchema';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { findAdjacentPreset, formatPresetSlot } from '@/core/controllers/modular/presetEdits';
import { useCurrentPreset } from '@/hooks/controller/useCurrentPreset';
import { palette, radii, spacing } from '@/theme/tokens';
import { type PresetDialog, PresetDialogs } from '@/screens/Presets/PresetDialogs';
import { PresetListSheet } from './PresetListSheet';

export const PRESET_PICKER_WIDTH = 224;

interface PresetPickerProps {
  model: ModularModel;
  /** At least one. */
  presets: readonly Preset[];
  onManage: () => void;
}

export function PresetPicker({ model, presets, onManage }: PresetPickerProps): ReactElement {
  const { controller } = useSurfacePane();
  const current = useCurrentPreset(model, presets);
  const [isListVisible, setIsListVisible] = useState(false);
  const [dialog, setDialog] = useState<PresetDialog>();

  const renderArrow = (direction: 1 | -1): ReactElement => (
    <ToolbarPressable
      label={direction === 1 ? 'Next preset' : 'Previous preset'}
      onPress={() => {
        const preset = findAdjacentPreset(presets, model.getPresetSlot(), direction);
        if (preset) model.recallPreset(preset.slot);
      }}
    >
      <Icon
        name={direction === 1 ? 'chevron-right' : 'chevron-left'}
        size={20}
        color={palette.textSecondary}
      />
    </ToolbarPressable>
  );

  return (
    <View style={styles.picker}>
      {renderArrow(-1)}
      <View style={styles.current}>
        <ToolbarPressable
          label={current ? `Preset ${current.slot}: ${current.name}` : 'Choose a preset'}
          onPress={() => setIsListVisible(true)}
          style={styles.currentButton}
        >
          {current && (
            <AppText
              variant="valueSmall"
              color={palette.accent}
              maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
            >
              {formatPresetSlot(current.slot)}
            </AppText>
          )}
          <AppText
            variant="button"
            color={current ? palette.textPrimary : palette.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
            style={toolbarStyles.label}
          >
            {current?.name ?? 'No preset'}
          </AppText>
        </ToolbarPressable>
      </View>
      {renderArrow(1)}
      {isListVisible && (
        <PresetListSheet
          {...{ presets, current, onManage }}
          onRecall={model.recallPreset}
          onOpenDialog={setDialog}
          onClose={() => setIsListVisible(false)}
        />
      )}
      <PresetDialogs
        controllerId={controller.id}
        {...{ model, presets, dialog }}
        onChange={setDialog}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexGrow: 1,
    // The page tabs can scroll, so they shrink first.
    flexShrink: 0.4,
    flexBasis: PRESET_PICKER_WIDTH,
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: palette.surfaceRaised,
  },
  current: { flex: 1, marginHorizontal: -spacing.xs },
  currentButton: { gap: 6 },
});

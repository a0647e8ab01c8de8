import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SpringPressable } from '@/components/common/SpringPressable';
import type { Preset } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { formatPresetSlot } from '@/core/controllers/modular/presetEdits';
import { palette, radii, spacing } from '@/theme/tokens';
import { PresetLevels } from './PresetLevels';

interface PresetSlotCardProps {
  slot: number;
  preset: Preset | undefined;
  isCurrent: boolean;
  columnCount: number;
  /** The modules whose stored values are drawn as bars. */
  levelModules: readonly ControlModule[];
  onPress: (slot: number) => void;
  onOpenMenu: (slot: number) => void;
}

export const PresetSlotCard = memo(function PresetSlotCard({
  slot,
  preset,
  isCurrent,
  columnCount,
  levelModules,
  onPress,
  onOpenMenu,
}: PresetSlotCardProps): ReactElement {
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <View style={[styles.card, preset && styles.stored, isCurrent && styles.current]}>
        <SpringPressable
          aria-label={preset ? `Recall slot ${slot}: ${preset.name}` : `Store in slot ${slot}`}
          aria-selected={isCurrent}
          pressedScale={1}
          onPress={() => onPress(slot)}
          style={styles.button}
        >
          <AppText variant="valueSmall" color={preset ? palette.accent : palette.textTertiary}>
            {formatPresetSlot(slot)}
          </AppText>
          <AppText
            variant={preset ? 'button' : 'body'}
            color={preset ? palette.textPrimary : palette.textTertiary}
            style={styles.name}
          >
            {preset?.name ?? 'Empty'}
          </AppText>
          {preset?.fadeMs ? (
            <AppText variant="valueSmall" color={palette.textSecondary}>
              {`${preset.fadeMs / 1_000} s`}
            </AppText>
          ) : null}
          {preset && <PresetLevels modules={levelModules} preset={preset} />}
          {!preset && (
            <View style={styles.storeMark}>
              <Icon name="plus" size={18} color={palette.textTertiary} />
            </View>
          )}
        </SpringPressable>
        {preset && (
          <IconButton
            icon="dots-vertical"
            label={`Options for slot ${slot}`}
            variant="plain"
            onPress={() => onOpenMenu(slot)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { padding: spacing.xs },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.borderDivider,
  },
  stored: { borderColor: palette.borderDefault, backgroundColor: palette.surfaceRaised },
  current: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
  button: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
  storeMark: { paddingRight: 13 },
});

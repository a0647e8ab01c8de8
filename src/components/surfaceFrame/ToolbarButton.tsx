import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Feature } from '@/core/document/plans/features';
import { useLockHint } from '@/hooks/useFeature';
import { fontScaleLimits, palette, radii, spacing } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconGlyphName } from '@/components/common/Icon';
import { LockBadge } from '@/components/common/LockBadge';
import { ToolbarPressable, type ToolbarPressableProps } from './ToolbarPressable';

/** The toolbar has a fixed height, so its text grows less than other text. */
export const TOOLBAR_FONT_SCALE = fontScaleLimits.chrome;

export function ToolbarLabel({ text, color }: { text: string; color: string }): ReactElement {
  return (
    <AppText
      variant="button"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
      style={toolbarStyles.label}
    >
      {text}
    </AppText>
  );
}

interface ToolbarButtonProps extends Omit<ToolbarPressableProps, 'role' | 'hint' | 'children'> {
  icon?: IconGlyphName;
  /** Shows `label` beside the icon. A button without an icon always shows it. */
  showsLabel?: boolean;
  /** Shows the lock badge while the plan lacks it. The caller gates `onPress`. */
  feature?: Feature;
}

export function ToolbarButton({
  icon,
  showsLabel = icon === undefined,
  feature,
  style,
  ...pressableProps
}: ToolbarButtonProps): ReactElement {
  const { label, isSelected } = pressableProps;
  const lockHint = useLockHint(feature);
  const color = isSelected ? palette.accentText : palette.textPrimary;
  return (
    <ToolbarPressable
      {...pressableProps}
      hint={lockHint}
      style={[
        toolbarStyles.raised,
        showsLabel && toolbarStyles.padded,
        isSelected && styles.selected,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      {showsLabel && <ToolbarLabel color={color} text={label} />}
      {showsLabel && <LockBadge feature={feature} />}
      {!showsLabel && lockHint && (
        <View style={styles.lockMark}>
          <Icon name="lock" size={11} color={palette.accentText} />
        </View>
      )}
    </ToolbarPressable>
  );
}

export const toolbarStyles = StyleSheet.create({
  raised: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceRaised,
  },
  padded: { paddingHorizontal: 12, gap: spacing.sm },
  label: { flexShrink: 1 },
});

const styles = StyleSheet.create({
  lockMark: { position: 'absolute', right: 3, bottom: 3 },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
});

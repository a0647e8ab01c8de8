import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Feature } from '@/core/document/plans/features';
import { useLockHint } from '@/hooks/useFeature';
import { fontScaleLimits, palette, radii, spacing } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconGlyphName } from '@/components/common/Icon';
import { LockBadge } from '@/components/common/LockBadge';
import { StripPressable, type StripPressableProps } from './StripPressable';

/** The strip has a fixed height, so its text grows less than other text. */
export const STRIP_FONT_SCALE = fontScaleLimits.chrome;

export function StripLabel({ text, color }: { text: string; color: string }): ReactElement {
  return (
    <AppText
      variant="button"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={STRIP_FONT_SCALE}
      style={stripStyles.label}
    >
      {text}
    </AppText>
  );
}

interface StripButtonProps extends Omit<StripPressableProps, 'role' | 'hint' | 'children'> {
  icon?: IconGlyphName;
  /** Shows `label` beside the icon. A button without an icon always shows it. */
  showsLabel?: boolean;
  /** Shows the lock badge while the plan lacks it. The caller gates `onPress`. */
  feature?: Feature;
}

export function StripButton({
  icon,
  showsLabel = icon === undefined,
  feature,
  style,
  ...pressableProps
}: StripButtonProps): ReactElement {
  const { label, isSelected } = pressableProps;
  const lockHint = useLockHint(feature);
  const color = isSelected ? palette.accentText : palette.textPrimary;
  return (
    <StripPressable
      {...pressableProps}
      hint={lockHint}
      style={[
        stripStyles.raised,
        showsLabel && stripStyles.padded,
        isSelected && styles.selected,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      {showsLabel && <StripLabel color={color} text={label} />}
      {showsLabel && <LockBadge feature={feature} />}
      {!showsLabel && lockHint && (
        <View style={styles.lockMark}>
          <Icon name="lock" size={11} color={palette.accentText} />
        </View>
      )}
    </StripPressable>
  );
}

export const stripStyles = StyleSheet.create({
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

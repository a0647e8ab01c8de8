import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ActionButtonVariant } from './buttonVariants';
import { Icon, type IconGlyphName } from './Icon';
import { LockBadge } from './LockBadge';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

export interface ActionButtonProps extends Omit<SpringPressableProps, 'children'> {
  label: string;
  variant?: ActionButtonVariant;
  icon?: IconGlyphName;
  trailingIcon?: IconGlyphName;
  /** Shows progress in place of the icon and ignores presses. */
  isBusy?: boolean;
  /** Truncates the label. For labels that the user wrote, which can be of any length. */
  numberOfLines?: number;
}

export function ActionButton({
  label,
  variant = 'secondary',
  icon,
  trailingIcon,
  isBusy = false,
  numberOfLines,
  feature,
  onPress,
  style,
  ...pressableProps
}: ActionButtonProps): ReactElement {
  // The dark label of a primary button is unreadable on the dimmed accent color.
  const shownVariant = variant === 'primary' && pressableProps.isDisabled ? 'tonal' : variant;
  const { container, contentColor } = BUTTON_VARIANTS[shownVariant];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      feature={feature}
      isDestructive={variant === 'destructive'}
      {...pressableProps}
      style={[styles.button, container, variant === 'text' && styles.textButton, style]}
      onPress={() => {
        if (!isBusy) onPress();
      }}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={contentColor} />}
      <AppText
        variant="button"
        color={contentColor}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={contentColor} />}
      {feature && <LockBadge feature={feature} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  textButton: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { palette, radii, sizes } from '@/theme/tokens';
import { BUTTON_VARIANTS, type ActionButtonVariant } from './buttonVariants';
import { Icon, type IconGlyphName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface IconButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: IconGlyphName;
  /** Read by screen readers. */
  label: string;
  /** `plain` is a gray icon without a background. */
  variant?: ActionButtonVariant | 'plain';
}

const PLAIN_VARIANT = { container: undefined, contentColor: palette.textSecondary };

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { container, contentColor } =
    variant === 'plain' ? PLAIN_VARIANT : BUTTON_VARIANTS[variant];
  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.92}
      {...pressableProps}
      style={[styles.button, container, style]}
    >
      <Icon name={icon} color={contentColor} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

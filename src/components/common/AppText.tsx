import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { palette, textStyles } from '../../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
}

/** WCAG asks for text that scales to 200%. */
export const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = palette.textPrimary,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color }, style]}
      {...textProps}
    />
  );
}

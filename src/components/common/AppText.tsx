import { type ReactElement, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { FontScaleLimitContext } from '@/hooks/window/useFontScale';
import { palette, textStyles } from '@/theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
}

export function AppText({
  variant = 'body',
  color = palette.textPrimary,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={useContext(FontScaleLimitContext)}
      style={[textStyles[variant], { color }, style]}
      {...textProps}
    />
  );
}

import type { ViewStyle } from 'react-native';

import { palette } from '@/theme/tokens';

export type ActionButtonVariant =
  'primary' | 'secondary' | 'tonal' | 'selected' | 'text' | 'destructive';

function describeVariant(
  backgroundColor: string,
  borderColor: string,
  contentColor: string
): { container: ViewStyle; contentColor: string } {
  return { container: { backgroundColor, borderColor, borderWidth: 1 }, contentColor };
}

export const BUTTON_VARIANTS = {
  primary: describeVariant(palette.accent, palette.accent, palette.onAccent),
  secondary: describeVariant(palette.surfaceRaised, palette.borderDefault, palette.textPrimary),
  tonal: describeVariant(palette.surfaceControl, palette.surfaceControl, palette.textPrimary),
  selected: describeVariant(palette.accentSurface, palette.accent, palette.accentText),
  text: describeVariant('transparent', 'transparent', palette.accentLink),
  destructive: describeVariant(palette.errorSurface, palette.errorBorder, palette.textError),
} satisfies Record<ActionButtonVariant, unknown>;

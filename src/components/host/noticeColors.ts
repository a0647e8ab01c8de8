import type { ViewStyle } from 'react-native';

import { mixColors } from '@/core/common/color';
import { palette } from '@/theme/tokens';

/** The opaque fill and the border of a notice on a surface, tinted with `hue`. */
export function getNoticeColors(hue: string): ViewStyle {
  return {
    backgroundColor: mixColors(palette.surfaceSunken, hue, 0.08),
    borderColor: mixColors(palette.surfaceSunken, hue, 0.4),
  };
}

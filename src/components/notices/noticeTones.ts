import { palette } from '@/theme/tokens';
import type { IconGlyphName } from '@/components/common/Icon';

export const NOTICE_TONES = {
  info: { icon: 'information-outline', hue: palette.textSecondary },
  accent: { icon: 'star-four-points', hue: palette.accent },
  success: { icon: 'check-circle', hue: palette.statusConnected },
  warning: { icon: 'alert-outline', hue: palette.statusWaiting },
  error: { icon: 'alert-circle-outline', hue: palette.textError },
} as const satisfies Record<string, { icon: IconGlyphName; hue: string }>;

export type NoticeTone = keyof typeof NOTICE_TONES;

export interface LabeledAction {
  label: string;
  icon?: IconGlyphName;
  onPress: () => void;
}

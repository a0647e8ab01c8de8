import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';

import { palette } from './tokens';

export const NOTICE_TONES = {
  info: { icon: 'information-outline', hue: palette.textSecondary },
  accent: { icon: 'star-four-points', hue: palette.accent },
  success: { icon: 'check-circle', hue: palette.statusConnected },
  warning: { icon: 'alert-outline', hue: palette.statusWaiting },
  error: { icon: 'alert-circle-outline', hue: palette.textError },
} as const satisfies Record<string, { icon: MaterialDesignIconsIconName; hue: string }>;

export type NoticeTone = keyof typeof NOTICE_TONES;

export interface LabeledAction {
  label: string;
  icon?: MaterialDesignIconsIconName;
  /** Another button takes its position, which the second tap of a double tap must not press. */
  leavesScreen?: boolean;
  onPress: () => void;
}

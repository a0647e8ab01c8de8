import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { mixColors } from '@/core/common/color';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFontScale } from '@/hooks/window/useFontScale';
import { palette, radii, spacing } from '@/theme/tokens';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconGlyphName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { type LabeledAction, NOTICE_TONES, type NoticeTone } from '@/theme/noticeTones';

export interface NoticeBannerProps {
  tone?: NoticeTone;
  icon?: IconGlyphName;
  title?: string;
  message: string;
  messageColor?: string;
  action?: LabeledAction;
  /** Whether a screen reader speaks it when it appears. By default, warnings and errors. */
  isAnnounced?: boolean;
  /** Adds a dismiss button. */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** With less room beside it, the action goes below the text. */
const MIN_TEXT_WIDTH = 240;

export function NoticeBanner({
  tone = 'info',
  icon = NOTICE_TONES[tone].icon,
  title,
  message,
  messageColor = palette.textSecondary,
  action,
  isAnnounced = tone === 'warning' || tone === 'error',
  onDismiss,
  style,
}: NoticeBannerProps): ReactElement {
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);
  const minTextWidth = MIN_TEXT_WIDTH * useFontScale();
  const { hue } = NOTICE_TONES[tone];
  const colors = {
    backgroundColor: mixColors(palette.surfaceCard, hue, 0.06),
    borderColor: mixColors(palette.surfaceCard, hue, 0.2),
  };
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.banner, colors, style]}>
      <Icon name={icon} size={20} color={hue} />
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: minTextWidth }]}>
          {title ? <AppText variant="button">{title}</AppText> : null}
          <AppText color={messageColor} style={styles.message}>
            {message}
          </AppText>
        </View>
        {action && <ActionButton {...action} variant="text" style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          style={styles.dismissButton}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  message: { fontSize: 13, lineHeight: 18 },
  action: { marginHorizontal: -9, marginVertical: -10 },
  dismissButton: { margin: -10 },
});

import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { cardStyles } from '@/components/common/OutlinedCard';
import { getNoticeColors } from '@/components/host/noticeColors';
import type { SurfaceNotice } from '@/components/host/useHostNotice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { palette, spacing } from '@/theme/tokens';

interface GridNoticeProps {
  notice: SurfaceNotice;
  /** Puts the buttons beside the text instead of below it. */
  isRow?: boolean;
  /** Leaves the message to the screen reader's announcement, where it has no room. */
  isTitleOnly?: boolean;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function GridNotice(props: GridNoticeProps): ReactElement {
  const { notice, isRow, isTitleOnly, onDismiss, style } = props;
  const { title, message, hue, action } = notice;
  useAnnouncement(`${title}. ${message}`);
  return (
    <View
      role="status"
      style={[cardStyles.outline, isRow ? styles.row : styles.column, getNoticeColors(hue), style]}
    >
      <View style={[styles.texts, isRow && styles.fill]}>
        <View style={styles.titleRow}>
          <View style={[styles.dot, { backgroundColor: hue }]} />
          <AppText variant="button" style={styles.title}>
            {title}
          </AppText>
        </View>
        {!isTitleOnly && (
          <AppText variant="label" color={palette.textSecondary} numberOfLines={isRow ? 2 : 5}>
            {message}
          </AppText>
        )}
      </View>
      {(action || onDismiss) && (
        <View style={[styles.buttons, onDismiss && styles.flushEnd]}>
          {action && (
            <ActionButton
              {...action}
              variant="tonal"
              style={[styles.action, !isRow && styles.fill]}
            />
          )}
          {onDismiss && (
            <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
  },
  column: { flexGrow: 1, justifyContent: 'center', gap: 10, padding: 12 },
  action: { paddingHorizontal: 12 },
  fill: { flex: 1 },
  texts: { gap: 3 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  // The Dismiss icon has padding of its own.
  flushEnd: { marginRight: -11 },
});

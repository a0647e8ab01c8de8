import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/window/useFontScale';
import { palette, spacing } from '@/theme/tokens';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import type { IconGlyphName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { LabeledAction } from '@/theme/noticeTones';

interface EmptyStateProps {
  icon?: IconGlyphName;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
}

const MAX_TEXT_WIDTH = 360;

/** Grows to fill its parent and centers itself. Also used for error and locked states. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const maxWidth = MAX_TEXT_WIDTH * useFontScale();
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconTile icon={icon} hue={palette.accent} size={64} />)}
      <View style={[styles.texts, { maxWidth }]}>
        <AppText variant="titleSmall" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color={palette.textSecondary} style={styles.centered}>
          {message}
        </AppText>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <ActionButton {...action} variant="primary" style={styles.primaryAction} />}
          {secondaryAction && <ActionButton {...secondaryAction} variant="text" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  texts: { gap: spacing.sm },
  centered: { textAlign: 'center' },
  actions: { minWidth: 240, maxWidth: '100%', gap: spacing.sm },
  primaryAction: { minHeight: 50 },
});

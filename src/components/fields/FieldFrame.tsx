import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { fontFamilies, palette, radii, spacing } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';

export interface FieldFrameProps {
  /** Shown below the field in place of `hint`. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Lays out a field above its error or hint. */
export function FieldFrame({
  error,
  hint,
  style,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <View style={[styles.frame, style]}>
      {children}
      {message ? (
        <AppText
          variant="label"
          role={error ? 'alert' : undefined}
          color={error ? palette.textError : palette.textTertiary}
          style={styles.message}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceField,
  },
  focusedBox: { borderColor: palette.accent },
  invalidBox: { borderColor: palette.textError },
  content: { flex: 1, paddingVertical: 6, gap: 1 },
  input: {
    padding: 0,
    minWidth: 0,
    fontFamily: fontFamilies.semibold,
    fontSize: 15,
    color: palette.textPrimary,
  },
});

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  message: { paddingHorizontal: spacing.xs, lineHeight: 16 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';

interface SectionHeaderProps {
  title: string;
  /** Shown at the end of the row, typically a `text` ActionButton. */
  accessory?: ReactNode;
}

export function SectionHeader({ title, accessory }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="caption" role="heading" color={palette.textTertiary} style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: spacing.xl, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { palette, spacing } from '@/theme/tokens';

interface SideCardProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the title row. */
  note?: string;
}

export function SideCard({ title, note, children }: SideCardProps): ReactElement {
  return (
    <OutlinedCard style={styles.card}>
      <View style={styles.header}>
        <AppText variant="caption" role="heading" color={palette.textTertiary}>
          {title}
        </AppText>
        {note !== undefined && (
          <AppText variant="label" color={palette.textSecondary}>
            {note}
          </AppText>
        )}
      </View>
      {children}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: 2,
  },
});

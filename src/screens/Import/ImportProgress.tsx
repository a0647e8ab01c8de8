import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { PercentProgressBar } from '@/components/common/PercentProgressBar';
import { palette, spacing } from '@/theme/tokens';

interface ImportProgressProps {
  title: string;
  /** An integer in 0..100. */
  percent: number;
  onCancel: () => void;
}

export function ImportProgress({ title, percent, onCancel }: ImportProgressProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon="file-sync-outline" hue={palette.accent} size={64} />
      <AppText variant="titleSmall" role="heading" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.bar}>
        <PercentProgressBar label="Import progress" percent={percent} />
      </View>
      <AppText variant="valueSmall" color={palette.textSecondary}>
        {percent}%
      </AppText>
      <ActionButton label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  title: { textAlign: 'center' },
  bar: { width: '100%', maxWidth: 320 },
});

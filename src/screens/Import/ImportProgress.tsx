import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { palette, radii, spacing } from '@/theme/tokens';

interface ImportProgressProps {
  /** In 0..1. */
  progress: number;
  onCancel: () => void;
}

export function ImportProgress({ progress, onCancel }: ImportProgressProps): ReactElement {
  const percent = Math.floor(progress * 100);
  return (
    <View style={styles.container}>
      <IconTile icon="file-sync-outline" hue={palette.accent} size={64} />
      <AppText variant="titleSmall" role="heading">
        Reading the file
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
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
  track: {
    width: '100%',
    maxWidth: 320,
    height: 8,
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: palette.surfaceControl,
  },
  fill: { height: '100%', backgroundColor: palette.accent },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii } from '@/theme/tokens';

interface ProgressBarProps {
  label: string;
  /** An integer in 0..100. */
  percent: number;
}

export function PercentProgressBar({ label, percent }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: palette.surfaceControl,
  },
  fill: { height: '100%', backgroundColor: palette.accent },
});

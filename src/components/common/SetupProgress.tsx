import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { palette, spacing } from '@/theme/tokens';

interface SetupProgressProps {
  labels: readonly string[];
  stepIndex: number;
}

export function SetupProgress({ labels, stepIndex }: SetupProgressProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${labels.length}`}
      style={styles.steps}
    >
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
          <AppText
            variant="label"
            color={index === stepIndex ? palette.accentText : palette.textTertiary}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6, marginBottom: spacing.sm },
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: 2, backgroundColor: palette.surfaceControl },
  reachedBar: { backgroundColor: palette.accent },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/window/useFontScale';
import { fontScaleLimits, palette, spacing } from '@/theme/tokens';
import { AppText } from './AppText';

const MARKER_SIZE = 28;

/** Numbered instructions. */
export function StepList({ steps }: { steps: readonly string[] }): ReactElement {
  const fontScale = useFontScale();
  const size = MARKER_SIZE * Math.min(fontScale, fontScaleLimits.chrome);
  return (
    <View role="list">
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.marker, { width: size, height: size }]}>
                <AppText
                  variant="valueSmall"
                  color={palette.accentText}
                  maxFontSizeMultiplier={fontScaleLimits.chrome}
                >
                  {index + 1}
                </AppText>
              </View>
              {!isLast && <View style={styles.connector} />}
            </View>
            <AppText style={[styles.text, !isLast && styles.spacedText]}>{step}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  marker: {
    borderRadius: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accentSurface,
  },
  connector: {
    flexGrow: 1,
    width: 1,
    marginVertical: spacing.xs,
    backgroundColor: palette.borderDefault,
  },
  text: { flex: 1, minWidth: 0, paddingTop: 3, fontSize: 15, lineHeight: 22 },
  spacedText: { paddingBottom: 20 },
});

import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CONTROLLER_LIMITS, PLAN_NAMES } from '@/core/document/plans/features';
import { useAppStore } from '@/hooks/useAppContext';
import { fontFamilies, palette, spacing } from '@/theme/tokens';

/** The number of controllers against the plan's limit. */
export function CountMeter({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const plan = useAppStore('plan', (state) => state.plan);
  const count = useAppStore('library', ({ entries }) => entries.length);
  const limit = CONTROLLER_LIMITS[plan];
  const isLimited = Number.isFinite(limit);
  return (
    <View
      accessible
      role="group"
      aria-label={`${count} of ${isLimited ? limit : 'unlimited'} controllers, ${PLAN_NAMES[plan]} plan`}
      style={[styles.meter, isLimited && styles.limitedMeter, style]}
    >
      <View style={styles.texts}>
        <AppText style={styles.count}>{`${count} / ${isLimited ? limit : '∞'}`}</AppText>
        <AppText variant="label" color={palette.textSecondary}>
          {`${PLAN_NAMES[plan]} plan`}
        </AppText>
      </View>
      {isLimited && (
        <View style={styles.segments}>
          {Array.from({ length: limit }, (_, index) => (
            <View key={index} style={[styles.segment, index < count && styles.filledSegment]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  limitedMeter: { minWidth: 148 },
  texts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  count: { fontFamily: fontFamilies.bold },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: palette.trackIdle },
  filledSegment: { backgroundColor: palette.accent },
});

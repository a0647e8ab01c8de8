import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { TrafficSnapshot } from '@/core/monitor/trafficMonitor';
import { palette, radii, spacing } from '@/theme/tokens';
import { DIRECTION_STYLES } from './directionStyles';

const DIRECTIONS = ['out', 'in'] as const;
const MAX_BAR_HEIGHT = 30;
const MIN_BAR_HEIGHT = 2;
/** The count in one interval that fills a bar, unless a larger one is in view. */
const MIN_FULL_SCALE = 8;

type ActivityProps = Pick<TrafficSnapshot, 'intervalCounts' | 'messagesPerSecond'>;

export function MessageRates({
  messagesPerSecond,
}: Pick<ActivityProps, 'messagesPerSecond'>): ReactElement {
  return (
    <View style={styles.rates}>
      {DIRECTIONS.map((direction) => {
        const { label, icon, color } = DIRECTION_STYLES[direction];
        return (
          <View key={direction} style={styles.rate}>
            <Icon name={icon} size={15} color={color} />
            <AppText variant="label" color={palette.textSecondary} style={styles.rateText}>
              {`${label} ${messagesPerSecond[direction]} / s`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

/** The last seconds of traffic: sent above the center line, received below it. */
export function ActivityGraph({ intervalCounts, messagesPerSecond }: ActivityProps): ReactElement {
  const fullScale = Math.max(MIN_FULL_SCALE, ...intervalCounts.in, ...intervalCounts.out);
  const getBarHeight = (count: number): number =>
    Math.max(MIN_BAR_HEIGHT, Math.round(MAX_BAR_HEIGHT * Math.sqrt(count / fullScale)));
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.graph}>
        {DIRECTIONS.map((direction) => (
          <View key={direction} style={[styles.bars, direction === 'out' && styles.upperBars]}>
            {intervalCounts[direction].map((count, index) => {
              const color = count > 0 ? DIRECTION_STYLES[direction].color : palette.surfaceControl;
              return (
                <View
                  key={index}
                  style={[styles.bar, { height: getBarHeight(count), backgroundColor: color }]}
                />
              );
            })}
          </View>
        ))}
      </View>
      <MessageRates messagesPerSecond={messagesPerSecond} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  graph: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.control,
    backgroundColor: palette.surfaceSunken,
  },
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', justifyContent: 'space-between' },
  upperBars: { alignItems: 'flex-end' },
  bar: { width: '1.4%', maxWidth: 8, borderRadius: 2 },
  rates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  rate: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rateText: { fontVariant: ['tabular-nums'] },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useFeatureGate } from '@/hooks/useFeature';
import { useMotionMode } from '@/hooks/useIsMotionReduced';
import { durationsMs, palette } from '@/theme/tokens';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. Turning it on without `feature` in the plan opens Plans. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const requireFeature = useFeatureGate();
  const reduceMotion = useMotionMode();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: durationsMs.pressOut,
          reduceMotion,
        }),
      },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => requireFeature(value ? undefined : rowProps.feature, () => onChange(!value))}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
    backgroundColor: palette.trackIdle,
  },
  checkedTrack: { backgroundColor: palette.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: palette.textPrimary,
  },
});

import { type ReactElement, useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { palette, radii } from '../../theme/tokens';

const PULSE_DURATION_MS = 800;

interface LoadingPlaceholderProps {
  label?: string;
  /** Sets the size of the block. */
  style?: StyleProp<ViewStyle>;
}

/** One pulsing block of a skeleton. Reanimated stops the pulse under reduced motion. */
export function LoadingPlaceholder({
  label = 'Loading',
  style,
}: LoadingPlaceholderProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.block, style, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  block: { minHeight: 16, borderRadius: radii.control, backgroundColor: palette.surfaceRaised },
});

import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsMotionReduced } from '@/hooks/window/useIsMotionReduced';
import { useIsScreenCovered } from '@/hooks/window/useIsScreenCovered';
import { palette, radii } from '@/theme/tokens';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.7;

interface LoadingPlaceholderProps {
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block, or a pulsing skeleton made of `children`. */
export function LoadingPlaceholder({
  label = 'Loading',
  style,
  children,
}: PropsWithChildren<LoadingPlaceholderProps>): ReactElement {
  const opacity = useSharedValue(1);
  const isMotionReduced = useIsMotionReduced();
  const isScreenCovered = useIsScreenCovered();
  useEffect(() => {
    if (isMotionReduced || isScreenCovered) return undefined;
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => opacity.set(1);
  }, [isMotionReduced, isScreenCovered, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[!children && styles.block, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: { minHeight: 16, borderRadius: radii.control, backgroundColor: palette.surfaceControl },
});

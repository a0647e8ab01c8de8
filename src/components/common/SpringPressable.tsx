import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { Feature } from '@/core/document/plans/features';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLockHint } from '@/hooks/useFeature';
import { useHaptics } from '@/hooks/useHaptics';
import { useMotionMode } from '@/hooks/window/useIsMotionReduced';
import { useActionAfterInput } from '@/hooks/usePendingInput';
import { durationsMs } from '@/theme/tokens';

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY_DROP = 0.3;
const DISABLED_OPACITY = 0.4;

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: () => void;
  isDisabled?: boolean;
  /** It removes something. The second tap of a double tap then presses no button. */
  isDestructive?: boolean;
  /** It closes its screen. The second tap of a double tap then presses no button of the next. */
  leavesScreen?: boolean;
  /** While the plan lacks it, the hint names the plan that is needed. The caller gates `onPress`. */
  feature?: Feature;
  /** Use 1 for full-width rows, which only dim. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: press feedback, a haptic and the button role. */
export function SpringPressable({
  onPress,
  isDisabled = false,
  isDestructive = false,
  leavesScreen,
  feature,
  accessibilityHint,
  pressedScale = 0.97,
  role = 'button',
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const playHaptic = useHaptics();
  const reduceMotion = useMotionMode();
  const lockHint = useLockHint(feature);
  const acceptPress = useDoubleTapGuard({ isDestructive, leavesScreen });
  const runPress = useActionAfterInput(onPress);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : 1 - PRESSED_OPACITY_DROP * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));
  return (
    <ReanimatedPressable
      {...pressableProps}
      role={role}
      accessibilityHint={[lockHint, accessibilityHint].filter(Boolean).join('. ') || undefined}
      disabled={isDisabled}
      style={[style, pressStyle]}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() =>
        pressProgress.set(withSpring(0, { duration: durationsMs.pressOut, reduceMotion }))
      }
      onPress={(event) => {
        if (!acceptPress(event)) return;
        playHaptic('selection');
        runPress();
      }}
    />
  );
}

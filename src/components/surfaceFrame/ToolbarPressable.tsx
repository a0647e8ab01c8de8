import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useHaptics } from '@/hooks/useHaptics';
import { sizes } from '@/theme/tokens';

export interface ToolbarPressableProps {
  label: string;
  hint?: string;
  role?: 'button' | 'tab';
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
/** A finger that moves further is scrolling, not tapping. */
const MAX_TAP_DISTANCE = 16;
const MAX_TAP_DURATION_MS = 10_000;

/** A gesture-handler button: a held fader cancels React Native's own touches, but not these. */
export function ToolbarPressable({
  label,
  hint,
  role = 'button',
  isSelected,
  isDisabled = false,
  onPress,
  style,
  children,
}: ToolbarPressableProps): ReactElement {
  const playHaptic = useHaptics();
  const [isPressed, setIsPressed] = useState(false);

  function handlePress(): void {
    if (isDisabled) return;
    playHaptic('selection');
    onPress();
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isDisabled)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onBegin(() => setIsPressed(true))
    .onStart(handlePress)
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role={role}
        aria-label={label}
        accessibilityHint={hint}
        aria-selected={isSelected}
        aria-disabled={isDisabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        // TalkBack sends the action, and VoiceOver the tap.
        onAccessibilityAction={handlePress}
        onAccessibilityTap={handlePress}
        style={[styles.target, style, isPressed && styles.pressed, isDisabled && styles.disabled]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

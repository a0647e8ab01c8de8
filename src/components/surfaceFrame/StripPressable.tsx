import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { useHaptics } from '../../hooks/useHaptics';
import { sizes } from '../../theme/tokens';

export interface StripPressableProps {
  label: string;
  role?: 'button' | 'tab';
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A gesture-handler button: a held fader cancels React Native's own touches, but not these. */
export function StripPressable({
  label,
  role = 'button',
  isSelected,
  isDisabled = false,
  onPress,
  style,
  children,
}: StripPressableProps): ReactElement {
  const playHaptic = useHaptics();
  return (
    <Pressable
      accessible
      accessibilityRole={role}
      aria-label={label}
      aria-selected={isSelected}
      aria-disabled={isDisabled}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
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

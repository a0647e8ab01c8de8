import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useFeatureGate } from '@/hooks/useFeature';
import { useFontScale } from '@/hooks/window/useFontScale';
import { palette, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import type { ChoiceOption } from './choiceOption';
import { Icon } from '@/components/common/Icon';
import { LockBadge } from '@/components/common/LockBadge';
import { SpringPressable } from '@/components/common/SpringPressable';

interface SegmentedControlProps<TValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<TValue>[];
  value: TValue;
  onChange: (value: TValue) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<TValue extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<TValue>): ReactElement {
  const requireFeature = useFeatureGate();
  const hasLargeText = useFontScale() > 1;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, hasLargeText && styles.wrappingTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? palette.accentText : palette.textSecondary;
        return (
          <SpringPressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            feature={option.feature}
            style={styles.target}
            onPress={() => requireFeature(option.feature, () => onChange(option.value))}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <AppText variant="button" color={color} numberOfLines={1} style={styles.label}>
                {option.label}
              </AppText>
              {option.feature && <LockBadge feature={option.feature} />}
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceCard,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    margin: -1,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - 1,
  },
  selectedSegment: { backgroundColor: palette.accentSurface },
  label: { flexShrink: 1 },
});

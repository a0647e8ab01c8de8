import type { ReactElement } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, radii, sizes } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { STRIP_FONT_SCALE } from './StripButton';
import { StripPressable } from './StripPressable';

interface StripTabsProps<TValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: TValue; label: string }[];
  value: TValue;
  onChange: (value: TValue) => void;
  style?: StyleProp<ViewStyle>;
}

/** Tabs that work while a control is held. They scroll when they do not fit. */
export function StripTabs<TValue extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: StripTabsProps<TValue>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <StripPressable
              key={option.value}
              role="tab"
              label={option.label}
              isSelected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                <AppText
                  variant="button"
                  color={isSelected ? palette.accentText : palette.textSecondary}
                  numberOfLines={1}
                  maxFontSizeMultiplier={STRIP_FONT_SCALE}
                >
                  {option.label}
                </AppText>
              </View>
            </StripPressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexShrink: 1,
    height: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: palette.surfaceCard,
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: palette.borderDefault,
  },
  tabs: { flexGrow: 1 },
  tab: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignSelf: 'stretch',
    maxWidth: 220,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radii.control - 1,
  },
  selectedSegment: { backgroundColor: palette.accentSurface },
});

import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, radii, sizes } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { TOOLBAR_FONT_SCALE } from './ToolbarButton';
import { ToolbarPressable } from './ToolbarPressable';

/** How much of the previous tab stays visible beside the selected one. */
const PREVIOUS_TAB_WIDTH = 32;
export const MAX_TAB_LABEL_WIDTH = 200;

interface ToolbarTabsProps<TValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: TValue; label: string }[];
  value: TValue;
  onChange: (value: TValue) => void;
  /** Two tabs in each row. */
  isStacked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Tabs that work while a control is held. They scroll when they do not fit. */
export function ToolbarTabs<TValue extends string | number>({
  label,
  options,
  value,
  onChange,
  isStacked = false,
  style,
}: ToolbarTabsProps<TValue>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<ReadonlyMap<TValue, number>>(new Map());
  const selectedOffset = tabOffsets.get(value) ?? 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - PREVIOUS_TAB_WIDTH),
      animated: false,
    });
  }, [selectedOffset]);

  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      <ScrollView
        ref={scrollRef}
        horizontal={!isStacked}
        scrollEnabled={!isStacked}
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={isStacked ? styles.stackedTabs : styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <View
              key={option.value}
              style={[styles.cell, isStacked && styles.stackedCell]}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabOffsets((offsets) => new Map(offsets).set(option.value, layout.x))
              }
            >
              <ToolbarPressable
                role="tab"
                label={option.label}
                isSelected={isSelected}
                onPress={() => onChange(option.value)}
                style={styles.tab}
              >
                <View
                  style={[
                    styles.segment,
                    isStacked && styles.stackedSegment,
                    isSelected && styles.selectedSegment,
                  ]}
                >
                  <AppText
                    variant="button"
                    color={isSelected ? palette.accentText : palette.textSecondary}
                    numberOfLines={1}
                    maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
                    style={styles.label}
                  >
                    {option.label}
                  </AppText>
                </View>
              </ToolbarPressable>
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: palette.surfaceCard,
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: palette.borderDefault,
  },
  // In Yoga, unlike CSS, a growing child stretches `track` to the height of the bar around it.
  scroll: { flexGrow: 0 },
  tabs: { flexGrow: 1 },
  cell: { flexGrow: 1, flexDirection: 'row' },
  stackedTabs: { flexDirection: 'row', flexWrap: 'wrap' },
  stackedCell: { width: '50%' },
  tab: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radii.control - 1,
  },
  // One long name must not hide the other tabs.
  label: { maxWidth: MAX_TAB_LABEL_WIDTH },
  stackedSegment: { paddingHorizontal: 0 },
  selectedSegment: { backgroundColor: palette.accentSurface },
});

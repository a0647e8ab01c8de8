import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconGlyphName } from '@/components/common/Icon';
import { SpringPressable } from '@/components/common/SpringPressable';
import { useFontScale } from '@/hooks/window/useFontScale';
import { useMotionMode } from '@/hooks/window/useIsMotionReduced';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { durationsMs, fontFamilies, palette, sizes } from '@/theme/tokens';
import type { TabRoutes } from '@/routes/routes';
import { computeTabLayout, TAB_FONT_SIZE } from './tabLayout';

const ICONS_BY_ROUTE: Record<keyof TabRoutes, IconGlyphName> = {
  Library: 'view-grid',
  Connections: 'midi-port',
  Guides: 'book-open-variant',
  Plans: 'star-four-points',
  Settings: 'cog',
};

const GLYPH_SIZE = 24;
const GLYPH_GAP = 8;
const SELECTION_MARK_WIDTH = 20;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { width, sizeClass } = useLayoutSize();
  const isShort = sizeClass === 'compactLandscape';
  const availableWidth = width - insets.left - insets.right;
  const { labelScale, tabWidths } = computeTabLayout(
    state.routeNames,
    availableWidth,
    useFontScale(),
    isShort ? GLYPH_SIZE + GLYPH_GAP : 0
  );
  const tabEnd = tabWidths.slice(0, state.index + 1).reduce((sum, tabWidth) => sum + tabWidth, 0);
  const indicatorOffset = tabEnd - ((tabWidths[state.index] ?? 0) + SELECTION_MARK_WIDTH) / 2;
  const reduceMotion = useMotionMode();
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(indicatorOffset, { duration: durationsMs.fade, reduceMotion }) },
    ],
  }));

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? palette.accent : palette.textTertiary;
          return (
            <SpringPressable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              style={[styles.tab, isShort && styles.shortTab, { width: tabWidths[index] }]}
              onPress={() => selectTab(route)}
            >
              <Icon
                name={ICONS_BY_ROUTE[route.name as keyof TabRoutes]}
                size={GLYPH_SIZE}
                color={color}
              />
              <AppText
                color={color}
                maxFontSizeMultiplier={labelScale}
                numberOfLines={1}
                style={styles.label}
              >
                {route.name}
              </AppText>
            </SpringPressable>
          );
        })}
        <Animated.View
          style={[styles.indicator, isShort && styles.shortIndicator, indicatorStyle]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: palette.borderDivider,
    backgroundColor: palette.surfaceCard,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    minHeight: sizes.tabBar,
    paddingVertical: 9,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GLYPH_GAP,
  },
  shortTab: { minHeight: sizes.touchTarget, paddingVertical: 0, flexDirection: 'row' },
  label: { fontFamily: fontFamilies.semibold, fontSize: TAB_FONT_SIZE, lineHeight: 14 },
  indicator: {
    position: 'absolute',
    top: 35,
    left: 0,
    width: SELECTION_MARK_WIDTH,
    height: 3,
    borderRadius: 2,
    backgroundColor: palette.accent,
    boxShadow: `0 0 8px ${palette.accent}99`,
    pointerEvents: 'none',
  },
  shortIndicator: { top: -1 },
});

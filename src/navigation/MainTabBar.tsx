import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { SpringPressable } from '../components/common/SpringPressable';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { durationsMs, fontFamilies, palette, sizes } from '../theme/tokens';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Library: 'view-grid',
  Connections: 'midi-port',
  Guides: 'book-open-variant',
  Plans: 'star-four-points',
  Settings: 'cog',
};

const MAX_TAB_WIDTH = 150;
const INDICATOR_WIDTH = 20;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { width, sizeClass } = useLayoutSize();
  const isShort = sizeClass === 'compactLandscape';
  const availableWidth = width - insets.left - insets.right;
  const tabWidth = Math.min(MAX_TAB_WIDTH, availableWidth / state.routes.length);
  const indicatorOffset = (state.index + 0.5) * tabWidth - INDICATOR_WIDTH / 2;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(indicatorOffset, { duration: durationsMs.fade }) }],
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
              style={[styles.tab, isShort && styles.shortTab, { width: tabWidth }]}
              onPress={() => selectTab(route)}
            >
              <Icon name={TAB_ICONS[route.name as keyof TabRoutes]} size={24} color={color} />
              <AppText
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
                style={[styles.label, tabWidth < 72 && styles.narrowLabel]}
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
  tab: { height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 8 },
  shortTab: { height: sizes.touchTarget, flexDirection: 'row' },
  label: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
  narrowLabel: { fontSize: 10, letterSpacing: -0.2 },
  indicator: {
    position: 'absolute',
    top: 35,
    left: 0,
    width: INDICATOR_WIDTH,
    height: 3,
    borderRadius: 2,
    backgroundColor: palette.accent,
    boxShadow: `0 0 8px ${palette.accent}99`,
    pointerEvents: 'none',
  },
  shortIndicator: { top: -1 },
});

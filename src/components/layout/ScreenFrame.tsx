import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColumnScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, sizes, spacing } from '@/theme/tokens';
import { ChromeTextScale } from './ChromeTextScale';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** False when the children scroll by themselves; they then fill the remaining height. */
  isScrollable?: boolean;
  /** Centers the header and the content in a column of at most this width. */
  maxContentWidth?: number;
  /** Buttons in a row that stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The horizontal space around a ScreenFrame's content: its margin plus the safe area. */
export function useScreenMargins(): { paddingLeft: number; paddingRight: number } {
  const insets = useSafeAreaInsets();
  const margin = useLayoutSize().sizeClass === 'regular' ? spacing.lg : spacing.md;
  return { paddingLeft: insets.left + margin, paddingRight: insets.right + margin };
}

export function ScreenFrame({
  isScrollable = true,
  maxContentWidth,
  footer,
  children,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const margins = useScreenMargins();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const columnScale = useColumnScale();
  const column = [styles.column, { maxWidth: maxContentWidth && maxContentWidth * columnScale }];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <LinearGradient
        colors={[palette.headerGradient, palette.surfaceBase]}
        style={styles.gradient}
      />
      <View style={[margins, { paddingTop: insets.top }]}>
        <View style={column}>
          <ScreenHeader {...headerProps} />
        </View>
      </View>
      <View style={[styles.fill, { paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, margins]}
          >
            <View style={[column, styles.content]}>{children}</View>
          </ScrollView>
        ) : (
          <View style={[styles.fill, margins]}>
            <View style={[column, styles.content, styles.fill]}>{children}</View>
          </View>
        )}
        {footer ? (
          <View style={[styles.footerBar, margins]}>
            <View style={[column, styles.footer]}>
              <ChromeTextScale>{footer}</ChromeTextScale>
            </View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surfaceBase },
  fill: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: sizes.headerGradient },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md },
  footerBar: { borderTopWidth: 1, borderTopColor: palette.borderDivider },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: 12,
  },
});

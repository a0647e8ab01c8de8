import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { palette, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenFrameProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Replaces the back button's default, which leaves the screen. */
  onBack?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** False when the children scroll by themselves; they then fill the remaining height. */
  isScrollable?: boolean;
  /** Centers the header and the content in a column of at most this width. */
  maxContentWidth?: number;
  /** Buttons in a row that stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The header does not scroll. A large title exceeds the largest body text, so it does not grow. */
const MAX_HEADER_FONT_SCALE = 1.3;

/** The horizontal space around a ScreenFrame's content: its margin plus the safe area. */
export function useScreenMargins(): { paddingLeft: number; paddingRight: number } {
  const insets = useSafeAreaInsets();
  const margin = useLayoutSize().sizeClass === 'regular' ? spacing.lg : spacing.md;
  return { paddingLeft: insets.left + margin, paddingRight: insets.right + margin };
}

export function ScreenFrame({
  title,
  subtitle,
  hasBackButton = false,
  onBack,
  actions,
  isScrollable = true,
  maxContentWidth,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const margins = useScreenMargins();
  const { sizeClass } = useLayoutSize();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isShort = sizeClass === 'compactLandscape';
  const hasSmallTitle = isShort || (hasBackButton && sizeClass !== 'regular');
  const titleVariant = hasSmallTitle ? 'titleSmall' : hasBackButton ? 'titleMedium' : 'titleLarge';
  const column = [styles.column, { maxWidth: maxContentWidth }];

  function leaveScreen(): void {
    // A link or a new window can start on any screen, with nothing below it.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Tabs');
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <LinearGradient
        colors={[palette.headerGradient, palette.surfaceBase]}
        style={styles.gradient}
      />
      <View style={[margins, { paddingTop: insets.top }]}>
        <View style={[column, styles.header, isShort && styles.shortHeader]}>
          {hasBackButton && (
            <IconButton icon="chevron-left" label="Back" onPress={onBack ?? leaveScreen} />
          )}
          <View style={styles.titles}>
            <AppText
              variant={titleVariant}
              role="heading"
              numberOfLines={hasBackButton ? 2 : 1}
              maxFontSizeMultiplier={titleVariant === 'titleLarge' ? 1 : MAX_HEADER_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant={hasSmallTitle ? 'label' : 'body'}
                color={palette.textSecondary}
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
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
            <View style={[column, styles.footer]}>{footer}</View>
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
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.md },
  shortHeader: { paddingVertical: spacing.sm },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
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

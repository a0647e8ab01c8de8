import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/core/common/math';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { fontScaleLimits, palette, sizes, spacing, textStyles } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { ChromeTextScale } from './ChromeTextScale';
import { IconButton } from '@/components/common/IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Replaces the back button's default, which leaves the screen. */
  onBack?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

/** An upper estimate of the average character width of a large title. */
const TITLE_CHARACTER_WIDTH = 0.58 * textStyles.titleLarge.fontSize;
/** The width of a phone header's buttons with large text. */
const ACTIONS_WIDTH = 185;

/** A large title follows the system text size as far as its line has room. */
function getLargeTitleLimit(title: string, windowWidth: number, hasActions: boolean): number {
  const availableWidth = windowWidth - 2 * spacing.md - (hasActions ? ACTIONS_WIDTH : 0);
  const fittingScale = availableWidth / (title.length * TITLE_CHARACTER_WIDTH);
  return clamp(fittingScale, 1, fontScaleLimits.title);
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = false,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { width, sizeClass } = useLayoutSize();
  const isShort = sizeClass === 'compactLandscape';
  const hasSmallTitle = isShort || (hasBackButton && sizeClass !== 'regular');
  const titleVariant = hasSmallTitle ? 'titleSmall' : hasBackButton ? 'titleMedium' : 'titleLarge';
  const isLarge = titleVariant === 'titleLarge';

  function leaveScreen(): void {
    // A link or a new window can start on any screen, with nothing below it.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Tabs');
  }

  return (
    <ChromeTextScale>
      <View style={[styles.header, isShort && styles.shortHeader]}>
        {hasBackButton && (
          <IconButton icon="chevron-left" label="Back" onPress={onBack ?? leaveScreen} />
        )}
        <View style={styles.titles}>
          <AppText
            variant={titleVariant}
            role="heading"
            numberOfLines={isLarge ? 1 : 2}
            maxFontSizeMultiplier={
              isLarge ? getLargeTitleLimit(title, width, Boolean(actions)) : fontScaleLimits.chrome
            }
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant={hasSmallTitle ? 'label' : 'body'}
              color={palette.textSecondary}
              numberOfLines={2}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </ChromeTextScale>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.md },
  shortHeader: { paddingVertical: spacing.sm },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useFontScale } from '@/hooks/window/useFontScale';
import { palette, radii, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import type { IconGlyphName } from './Icon';
import { IconTile } from './IconTile';

interface OutlinedCardProps extends ViewProps {
  /** Adds a header row with `icon` before the title and `accessory` after it. */
  title?: string;
  icon?: IconGlyphName;
  accessory?: ReactNode;
}

export function OutlinedCard({
  title,
  icon,
  accessory,
  style,
  children,
  ...viewProps
}: OutlinedCardProps): ReactElement {
  const hasLargeText = useFontScale() > 1;
  return (
    <View {...viewProps} style={[cardStyles.outline, styles.padding, style]}>
      {title !== undefined && (
        <View style={[styles.header, hasLargeText && styles.wrappingHeader]}>
          <View style={[styles.titleRow, hasLargeText && styles.wrappingTitleRow]}>
            {icon && <IconTile icon={icon} />}
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
          </View>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

/** For cards that are pressable or need their own padding. */
export const cardStyles = StyleSheet.create({
  outline: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceCard,
  },
});

const styles = StyleSheet.create({
  padding: { padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', columnGap: 12, marginBottom: 12 },
  wrappingHeader: { flexWrap: 'wrap', rowGap: spacing.xs },
  wrappingTitleRow: { flexBasis: 'auto' },
  titleRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  title: { flexShrink: 1 },
});

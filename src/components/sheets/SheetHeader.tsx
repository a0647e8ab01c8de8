import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontScaleLimits, palette, spacing } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';

export const SHEET_PADDING = 20;

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, the scrim, a downward drag and Android's back action. */
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          variant="heading"
          role="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={fontScaleLimits.title}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="label"
            color={palette.textSecondary}
            maxFontSizeMultiplier={fontScaleLimits.title}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 12,
    paddingBottom: spacing.xs,
    paddingLeft: SHEET_PADDING,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1, gap: 2, paddingVertical: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingPlaceholder } from '@/components/notices/LoadingPlaceholder';
import { cardStyles } from '@/components/common/OutlinedCard';
import { PREVIEW_ASPECT_RATIO } from '@/components/common/PreviewCard';
import { useCardLayout } from '@/components/layout/useCardLayout';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, radii, sizes, spacing } from '@/theme/tokens';

/** The outline of the toolbar and the first cards, as one element for screen readers. */
export function LibrarySkeleton(): ReactElement {
  const { columnCount, cardWidth, gap, isCompact } = useCardLayout();
  // A card is about as high as it is wide, and the bars take about one row.
  const rowCount = Math.max(1, Math.floor(useLayoutSize().height / cardWidth) - 1);
  return (
    <LoadingPlaceholder label="Loading controllers" style={{ gap }}>
      <View style={styles.toolbar} />
      <View style={[styles.cardLayout, { gap }]}>
        {Array.from({ length: rowCount * columnCount }, (_, index) => (
          <View key={index} style={[cardStyles.outline, styles.card, { width: cardWidth }]}>
            <View style={styles.preview} />
            <View style={styles.titleRow}>
              {!isCompact && <View style={styles.tile} />}
              <View style={styles.lines}>
                <View style={[styles.line, styles.nameLine]} />
                <View style={styles.line} />
              </View>
            </View>
          </View>
        ))}
      </View>
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    height: sizes.touchTarget,
    maxWidth: 400,
    borderRadius: radii.button,
    backgroundColor: palette.surfaceControl,
  },
  cardLayout: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { overflow: 'hidden' },
  preview: { aspectRatio: PREVIEW_ASPECT_RATIO, backgroundColor: palette.surfaceControl },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14 },
  tile: { width: 38, height: 38, borderRadius: radii.control, backgroundColor: palette.trackIdle },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '45%', height: 8, borderRadius: radii.badge, backgroundColor: palette.trackIdle },
  nameLine: { width: '75%', height: 12 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingPlaceholder } from '../../components/common/LoadingPlaceholder';
import { useCardGrid } from '../../components/common/useCardGrid';
import { radii } from '../../theme/tokens';

export function LibrarySkeleton(): ReactElement {
  const { columnCount, cardWidth, gap } = useCardGrid();
  return (
    <View style={[styles.grid, { gap }]}>
      {Array.from({ length: 2 * columnCount }, (_, index) => (
        <LoadingPlaceholder
          key={index}
          label="Loading controllers"
          style={[styles.card, { width: cardWidth, height: cardWidth }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { borderRadius: radii.card },
});

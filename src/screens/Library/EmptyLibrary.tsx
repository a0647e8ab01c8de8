import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/notices/EmptyState';
import { DocumentPreview } from '@/components/ControllerThumbnail/DocumentPreview';
import { EMPTY_LIBRARY_ILLUSTRATION } from '@/content/illustrations';
import { clamp } from '@/core/common/math';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColumnScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { useNewController } from '@/hooks/controller/useNewController';

const ILLUSTRATION_ASPECT_RATIO = 26 / 19;
/** The height in points of the header, the tab bar, the texts and the buttons. */
const RESERVED_HEIGHT = 500;

export function EmptyLibrary(): ReactElement {
  const navigation = useAppNavigation();
  const { startNewController } = useNewController();
  const { height, sizeClass } = useLayoutSize();
  const columnScale = useColumnScale();
  const isShort = sizeClass === 'compactLandscape';
  const illustrationHeight = isShort
    ? 190
    : clamp(height - RESERVED_HEIGHT * columnScale, 100, 220);
  const illustration = (
    <View aria-hidden style={[styles.illustration, { height: illustrationHeight }]}>
      <DocumentPreview document={EMPTY_LIBRARY_ILLUSTRATION} />
    </View>
  );
  return (
    <View style={styles.container}>
      {isShort && illustration}
      <View style={styles.message}>
        <EmptyState
          illustration={!isShort && illustration}
          title="Create your first controller"
          message="Build your own surface, mix in your DAW or launch clips from a grid."
          action={{ label: 'New controller', icon: 'plus', onPress: startNewController }}
          secondaryAction={{
            label: 'Read the guides',
            icon: 'book-open-variant',
            onPress: () => navigation.navigate('Tabs', { screen: 'Guides' }),
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  illustration: { aspectRatio: ILLUSTRATION_ASPECT_RATIO },
  message: { flexShrink: 1 },
});

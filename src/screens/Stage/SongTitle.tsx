import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { measureTextWidth } from '@/components/surface/drawing/text';
import { useMeasuredSize } from '@/components/surface/useMeasuredSize';
import { useSurfaceFonts } from '@/components/surface/useSurfaceFonts';
import { fitTitleSize, TITLE_LINE_HEIGHT } from './fitTitleSize';

const UNIT_STYLE = { font: 'extrabold', size: 1, color: '' } as const;

/** Fills the free space of its parent with `title`, in the largest type that fits. */
export function SongTitle({ title, color }: { title: string; color: string }): ReactElement {
  const { size: area, handleLayout } = useMeasuredSize();
  const hasFonts = useSurfaceFonts();
  const wordWidths = hasFonts && title.split(' ').map((word) => measureTextWidth(word, UNIT_STYLE));
  const fontSize = area && wordWidths && fitTitleSize(wordWidths, area);
  const sizeStyle = fontSize
    ? { fontSize, lineHeight: fontSize * TITLE_LINE_HEIGHT, letterSpacing: fontSize * -0.025 }
    : styles.unmeasured;
  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={styles.content}>
        <AppText variant="titleLarge" color={color} maxFontSizeMultiplier={1} style={sizeStyle}>
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch' },
  // Out of the flow, so that the size of the text never changes the area that it is fitted to.
  content: { position: 'absolute', inset: 0, justifyContent: 'center' },
  unmeasured: { opacity: 0 },
});

import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { CardCanvas, type CardDrawing } from '@/components/grid/CardCanvas';
import type { Clock } from '@/core/common/clock';
import type { BillboardContent } from '@/core/document/gridStateSchema';
import {
  getPadsPerSecond,
  getPixelColor,
  rasterizeText,
} from '@/core/controllers/grid/billboardText';
import { divideRect } from '@/core/surface/splitRect';
import { GRID_SIZE } from '@/core/protocols/launchpad/protocol';
import { getBounds } from '@/core/surface/geometry';
import { useAppContext } from '@/hooks/useAppContext';
import { useIsMotionReduced } from '@/hooks/window/useIsMotionReduced';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette } from '@/theme/tokens';

const COLUMN_COUNT = 20;
/** The start of the text stays still for this long, so that it can be read. */
const START_DELAY_MS = 1200;

type PreviewContent = Omit<BillboardContent, 'loop'>;

/** With a `clock`, a text that is wider than the preview scrolls at its speed. */
function createPreviewDrawing(content: PreviewContent, clock: Clock | undefined): CardDrawing {
  const columns = rasterizeText(content.text);
  let firstColumn = -1;
  return {
    draw(painter, size) {
      const gap = Math.min(2, size.width / 130);
      divideRect(getBounds(size), COLUMN_COUNT, GRID_SIZE, gap).forEach((cell, index) => {
        const row = GRID_SIZE - 1 - Math.floor(index / COLUMN_COUNT);
        const color = getPixelColor(content, columns[firstColumn + (index % COLUMN_COUNT)], row);
        painter.fillRect(cell, color ?? palette.borderDivider, 1.5 * gap);
      });
    },
    subscribe(redraw) {
      if (!clock || columns.length <= COLUMN_COUNT) return () => undefined;
      const advanceColumn = (): void => {
        firstColumn = firstColumn < columns.length ? firstColumn + 1 : -COLUMN_COUNT;
        redraw();
        cancelTimer = clock.startTimer(advanceColumn, 1000 / getPadsPerSecond(content.speed));
      };
      let cancelTimer = clock.startTimer(advanceColumn, START_DELAY_MS);
      return () => cancelTimer();
    },
  };
}

export function BillboardPreview(props: PreviewContent): ReactElement {
  const { text, speed, color, look } = props;
  const { clock } = useAppContext().services;
  const isShortWindow = useLayoutSize().sizeClass === 'compactLandscape';
  const isFocused = useIsFocused();
  const isMotionReduced = useIsMotionReduced();
  const isAnimated = isFocused && !isMotionReduced;
  const drawing = useMemo(
    () => createPreviewDrawing({ text, speed, color, look }, isAnimated ? clock : undefined),
    [text, speed, color, look, isAnimated, clock]
  );
  return <CardCanvas drawing={drawing} style={[styles.canvas, isShortWindow && styles.small]} />;
}

const styles = StyleSheet.create({
  canvas: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    aspectRatio: COLUMN_COUNT / GRID_SIZE,
  },
  small: { maxWidth: 200 },
});

import { memo, type ReactElement, type RefObject, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import {
  type ControlModule,
  type ModuleKind,
  moduleKindSchema,
} from '@/core/moduleKinds/moduleSchema';
import type { CanvasController } from '@/core/editor/canvas/canvasController';
import type { Point } from '@/core/surface/geometry';
import { useAppContext } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import { useChromeScale } from '../useChromeScale';
import { createPaletteTemplate, PaletteTile } from './PaletteTile';

/** A vertical movement of this many points starts a drag; a horizontal one scrolls the bar. */
const DRAG_THRESHOLD = 10;
const MIN_TILE_WIDTH = 65;
const TILE_GAP = 6;
const BAR_PADDING = 12;

interface PaletteBarProps {
  canvas: CanvasController;
  canvasViewRef: RefObject<View | null>;
}

function createDragGesture(
  template: ControlModule,
  { canvas, canvasViewRef }: PaletteBarProps,
  onDraggedChange: (isDragged: boolean) => void
): PanGesture {
  // An object, because the worklets plugin copies the variables that gesture callbacks capture.
  const measured: { canvasOrigin?: Point } = {};
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() =>
      // `pageX` and the gesture's `absoluteX` are both relative to the root view.
      canvasViewRef.current?.measure((_x, _y, _width, _height, pageX, pageY) => {
        measured.canvasOrigin = { x: pageX, y: pageY };
      })
    )
    .onStart(() => onDraggedChange(true))
    .onUpdate(({ absoluteX, absoluteY }) => {
      const origin = measured.canvasOrigin;
      if (origin)
        canvas.dragTemplate(template, { x: absoluteX - origin.x, y: absoluteY - origin.y });
    })
    .onEnd((_event, isSuccess) => {
      onDraggedChange(false);
      canvas.endTemplateDrag(isSuccess);
    });
}

/** A tile width at which the bar's edge cuts a tile in half, which shows that the bar scrolls. */
function getScrollingTileWidth(barWidth: number, minTileWidth: number): number {
  const visibleWidth = barWidth - BAR_PADDING;
  const wholeTileCount = Math.floor(visibleWidth / (minTileWidth + TILE_GAP) - 0.5);
  return visibleWidth / (wholeTileCount + 0.5) - TILE_GAP;
}

function DraggableTile({
  kind,
  canvas,
  canvasViewRef,
  isScrollable,
  minWidth,
}: PaletteBarProps & { kind: ModuleKind; isScrollable: boolean; minWidth: number }): ReactElement {
  const { createId } = useAppContext().services;
  const [isDragged, setIsDragged] = useState(false);
  const template = useMemo(() => createPaletteTemplate(kind, createId), [createId, kind]);
  const gesture = useMemo(
    () => createDragGesture(template, { canvas, canvasViewRef }, setIsDragged),
    [canvas, canvasViewRef, template]
  );
  return (
    <GestureDetector gesture={gesture} touchAction={isScrollable ? 'pan-x' : 'none'}>
      <View collapsable={false} style={[styles.cell, { minWidth }]}>
        <PaletteTile
          kind={kind}
          isDragged={isDragged}
          onPress={() => canvas.addTemplate(template)}
        />
      </View>
    </GestureDetector>
  );
}

/** Tap a module to add it, or drag it onto the canvas. */
export const PaletteBar = memo(function PaletteBar(props: PaletteBarProps) {
  const [barWidth, setBarWidth] = useState(0);
  const minTileWidth = MIN_TILE_WIDTH * useChromeScale();
  const kinds = moduleKindSchema.options;
  const contentWidth = kinds.length * (minTileWidth + TILE_GAP) - TILE_GAP + 2 * BAR_PADDING;
  // While every tile fits, a diagonal drag must not be recognized as a scroll.
  const isScrollable = barWidth > 0 && contentWidth > barWidth;
  const minWidth = isScrollable ? getScrollingTileWidth(barWidth, minTileWidth) : minTileWidth;
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        scrollEnabled={isScrollable}
        onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {kinds.map((kind) => (
          <DraggableTile key={kind} {...{ kind, isScrollable, minWidth }} {...props} />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: palette.borderDivider,
    backgroundColor: palette.surfaceCard,
  },
  tiles: { flexGrow: 1, gap: TILE_GAP, padding: BAR_PADDING },
  cell: { flexGrow: 1, flexBasis: 0 },
});

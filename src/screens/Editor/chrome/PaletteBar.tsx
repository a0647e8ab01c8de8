import { memo, type ReactElement, type RefObject, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import {
  type ControlModule,
  type ModuleKind,
  moduleKindSchema,
} from '../../../core/controller/moduleSchema';
import type { CanvasController } from '../../../core/editor/canvasController';
import type { Point } from '../../../core/surface/geometry';
import { useAppContext } from '../../../hooks/useAppContext';
import { palette } from '../../../theme/tokens';
import { createPaletteTemplate, PaletteTile } from './PaletteTile';

/** A vertical movement of this many points starts a drag; a horizontal one scrolls the bar. */
const DRAG_THRESHOLD = 10;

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

function DraggableTile({
  kind,
  canvas,
  canvasViewRef,
  isScrollable,
}: PaletteBarProps & { kind: ModuleKind; isScrollable: boolean }): ReactElement {
  const { createId } = useAppContext().services;
  const [isDragged, setIsDragged] = useState(false);
  const template = useMemo(() => createPaletteTemplate(kind, createId), [createId, kind]);
  const gesture = useMemo(
    () => createDragGesture(template, { canvas, canvasViewRef }, setIsDragged),
    [canvas, canvasViewRef, template]
  );
  return (
    <GestureDetector gesture={gesture} touchAction={isScrollable ? 'pan-x' : 'none'}>
      <View collapsable={false} style={styles.cell}>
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
  const [contentWidth, setContentWidth] = useState(0);
  // While every tile fits, a diagonal drag must not be taken for a scroll.
  const isScrollable = contentWidth > barWidth + 1;
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        scrollEnabled={isScrollable}
        onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {moduleKindSchema.options.map((kind) => (
          <DraggableTile key={kind} kind={kind} isScrollable={isScrollable} {...props} />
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
  tiles: { flexGrow: 1, gap: 6, padding: 12 },
  cell: { flexGrow: 1, minWidth: 62 },
});

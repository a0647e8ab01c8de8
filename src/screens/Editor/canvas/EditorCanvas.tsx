import { type ReactElement, type Ref, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { EmptyState } from '@/components/notices/EmptyState';
import { BACKGROUND_COLORS } from '@/components/surface/drawing/backdrop';
import { useTouchForwarder } from '@/components/surface/useTouchForwarder';
import type { Size } from '@/core/surface/geometry';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { useWorkspace, useWorkspaceState } from '../workspace';
import { CanvasContent } from './CanvasContent';

export const EDITOR_CANVAS_TEST_ID = 'editor-canvas';

interface EditorCanvasProps {
  ref: Ref<View>;
  /** Opens the palette. Absent when the palette is always on screen. */
  onAddModule?: () => void;
}

export function EditorCanvas({ ref, onAddModule }: EditorCanvasProps): ReactElement {
  const { canvas } = useWorkspace();
  const themeId = useWorkspaceState(({ layout }) => layout.themeId);
  const isEmpty = useWorkspaceState(({ page }) => page.modules.length === 0);
  const { sizeClass } = useLayoutSize();
  const [size, setSize] = useState<Size>();
  const gesture = useTouchForwarder(canvas.routeTouches, EDITOR_CANVAS_TEST_ID);

  function handleLayout({ nativeEvent: { layout: frame } }: LayoutChangeEvent): void {
    // A covered screen can report an empty layout.
    if (frame.width > 0 && frame.height > 0) setSize(frame);
  }

  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          testID={EDITOR_CANVAS_TEST_ID}
          collapsable={false}
          onLayout={handleLayout}
          style={[styles.canvas, { backgroundColor: BACKGROUND_COLORS[themeId] }]}
        >
          <CanvasContent size={size} />
        </View>
      </GestureDetector>
      {isEmpty && (
        <View style={styles.emptyHint}>
          <EmptyState
            icon={sizeClass === 'compactLandscape' ? undefined : 'tune-vertical-variant'}
            title="This page is empty"
            message={
              onAddModule ? 'Start with a fader or a knob.' : 'Tap a module below, or drag it here.'
            }
            action={onAddModule && { label: 'Choose a module', icon: 'plus', onPress: onAddModule }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 96, overflow: 'hidden' },
  canvas: { flex: 1, overflow: 'hidden' },
  emptyHint: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0 },
});

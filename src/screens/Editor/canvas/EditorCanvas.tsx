import {
  type ReactElement,
  type Ref,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { EmptyState } from '../../../components/common/EmptyState';
import { AccessibilityLayer } from '../../../components/surface/AccessibilityLayer';
import { BACKGROUND_COLORS } from '../../../components/surface/drawing/backdrop';
import { useTouchForwarder } from '../../../components/surface/useTouchForwarder';
import { getFrameBounds } from '../../../core/editor/gridFrames';
import { createSelectionSceneBuilder } from '../../../core/editor/selectionScene';
import type { Size } from '../../../core/surface/geometry';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useEditorSession } from '../editorSession';
import { EditorPicture } from './EditorPicture';

const EDITOR_CANVAS_TEST_ID = 'editor-canvas';

/** On a phone, selecting a module zooms to this scale, at which its handles are usable. */
const COMPACT_SELECTION_SCALE = 0.75;

interface EditorCanvasProps {
  ref: Ref<View>;
  /** Opens the palette. Absent when the palette is always on screen. */
  onAddModule?: () => void;
}

export function EditorCanvas({ ref, onAddModule }: EditorCanvasProps): ReactElement {
  const { canvas, layout, page, selectedModules, view } = useEditorSession();
  const { selectedIds, isMultiSelect, isSnapping } = view;
  const { sizeClass } = useLayoutSize();
  const [size, setSize] = useState<Size>();
  const gesture = useTouchForwarder(canvas.routeTouches, EDITOR_CANVAS_TEST_ID);
  const viewport = useSyncExternalStore(canvas.subscribe, canvas.getRestingViewport);
  const buildScene = useMemo(() => createSelectionSceneBuilder(canvas.tapModule), [canvas]);
  const scene = useMemo(() => buildScene(page, selectedIds), [buildScene, page, selectedIds]);

  useLayoutEffect(() => {
    const input = { page, selectedIds, isMultiSelect, isSnapping };
    canvas.setInput(input, size ?? { width: 1, height: 1 });
  }, [canvas, isMultiSelect, isSnapping, page, selectedIds, size]);

  const revealSelection = useEffectEvent(() => {
    if (selectedModules.length === 0 || isMultiSelect) return;
    const minScale = sizeClass === 'regular' ? 0 : COMPACT_SELECTION_SCALE;
    canvas.revealFrame(getFrameBounds(selectedModules), minScale);
  });
  const selectionKey = selectedIds.join();
  useLayoutEffect(() => revealSelection(), [selectionKey, size]);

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
          // A browser follows a tap with a click, which would hit the inspector that the tap opened.
          onTouchEnd={(event) => event.preventDefault()}
          style={[styles.canvas, { backgroundColor: BACKGROUND_COLORS[layout.themeId] }]}
        >
          <EditorPicture />
          {size && <AccessibilityLayer scene={scene} viewport={viewport} />}
        </View>
      </GestureDetector>
      {page.modules.length === 0 && (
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

import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { drawDawVisual } from '@/components/daw/drawDawVisual';
import { fitThemedViewport } from '@/components/surface/drawing/backdrop';
import { SurfaceView } from '@/components/surface/SurfaceView';
import { useMeasuredSize } from '@/components/surface/useMeasuredSize';
import type { ThemeId } from '@/core/document/documentSchema';
import {
  type DawArrangement,
  findSecondUnitDisplayFrame,
  layoutDawSurface,
} from '@/core/controllers/daw/layout/dawLayout';
import type { DawViewState } from '@/core/controllers/daw/layout/elements';
import { insetRect, type Rect, type Size } from '@/core/surface/geometry';
import { toViewRect } from '@/core/surface/viewport';
import { type DawSceneInputs, useDawSceneFactory } from './useDawSceneFactory';

const TOP_MARGIN = 3;
const MARGINS: Record<DawArrangement, number> = {
  sixteen: 12,
  wide: 12,
  medium: 12,
  tall: 8,
  portrait: 8,
  landscape: 8,
  square: 8,
};

interface DawCanvasProps extends DawSceneInputs {
  arrangement: DawArrangement;
  view: DawViewState;
  themeId: ThemeId;
  /** Covers the strip displays, so that showing it moves no control. */
  notice: ReactNode;
  /** Covers only the displays of the second unit, while any of them is shown. */
  extenderNotice: ReactNode;
}

function MeasuredCanvas(props: DawCanvasProps & { size: Size }): ReactElement {
  const { arrangement, view, themeId, notice, extenderNotice, settings, size } = props;
  const createScene = useDawSceneFactory(props);
  const { layout, viewport } = useMemo(() => {
    const margin = MARGINS[arrangement];
    const area = { width: size.width - 2 * margin, height: size.height - margin - TOP_MARGIN };
    // The theme may draw side panels, which leave only this fraction of the width.
    const widthFraction = fitThemedViewport(area, area, themeId).scale;
    const layoutArea = { ...area, width: area.width * widthFraction };
    const nextLayout = layoutDawSurface(arrangement, layoutArea, view, settings);
    const { scale, offsetX, offsetY } = fitThemedViewport(nextLayout, area, themeId);
    return {
      layout: nextLayout,
      viewport: { scale, offsetX: offsetX + margin, offsetY: offsetY + TOP_MARGIN },
    };
  }, [arrangement, size.width, size.height, view, settings, themeId]);
  const scene = useMemo(() => createScene(layout), [createScene, layout]);
  const extenderFrame = findSecondUnitDisplayFrame(layout, settings);

  function renderNotice(frame: Rect, content: ReactNode): ReactElement {
    // The extra point covers the displays' edge pixels at a fractional scale.
    const { x, y, width, height } = insetRect(toViewRect(viewport, frame), -1);
    return (
      <View style={[styles.notice, { left: x, top: y, width, minHeight: height }]}>{content}</View>
    );
  }

  return (
    <>
      <SurfaceView scene={scene} drawVisual={drawDawVisual} themeId={themeId} viewport={viewport} />
      {extenderFrame && renderNotice(extenderFrame, extenderNotice)}
      {renderNotice(layout.displayFrame, notice)}
    </>
  );
}

/** The mixer, laid out for the space that it gets. */
export function DawCanvas(props: DawCanvasProps): ReactElement {
  const { size, handleLayout } = useMeasuredSize();
  return (
    <View style={styles.canvas} onLayout={handleLayout}>
      {size && <MeasuredCanvas {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  notice: { position: 'absolute', pointerEvents: 'box-none' },
});

import { type ReactElement, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Unsubscribe } from '@/core/common/listeners';
import { getBounds, type Size } from '@/core/surface/geometry';
import type { ControlAccessibility, SurfaceScene } from '@/core/surface/scene';
import { IDENTITY_VIEWPORT } from '@/core/surface/viewport';
import { palette } from '@/theme/tokens';
import { AccessibilityLayer } from '@/components/surface/AccessibilityLayer';
import type { DrawVisual, Painter } from '@/components/surface/drawing/Painter';
import { SurfaceCanvas } from '@/components/surface/SurfaceCanvas';
import { useMeasuredSize } from '@/components/surface/useMeasuredSize';

export interface CardDrawing {
  draw: (painter: Painter, size: Size) => void;
  /** Calls `redraw` whenever `draw` would give another picture. */
  subscribe?: (redraw: () => void) => Unsubscribe;
  /** Absent: the picture is decorative. */
  accessibility?: ControlAccessibility;
}

interface CardCanvasProps {
  /** Memoize it. */
  drawing: CardDrawing;
  style: StyleProp<ViewStyle>;
}

const CONTROL_KEY = 'drawing';

const drawOnCard: DrawVisual<CardDrawing> = (painter, drawing, size) => {
  painter.fillRect(getBounds(size), palette.surfaceCard);
  drawing.draw(painter, size);
};

function createScene(drawing: CardDrawing, size: Size): SurfaceScene<CardDrawing> {
  return {
    ...size,
    controls: [
      {
        key: CONTROL_KEY,
        frame: getBounds(size),
        getVisual: () => drawing,
        accessibility: drawing.accessibility && [drawing.accessibility],
      },
    ],
    subscribe: (invalidate) =>
      drawing.subscribe?.(() => invalidate(CONTROL_KEY)) ?? (() => undefined),
  };
}

/** A picture on a card that can change without rendering in React. It takes no touches. */
export function CardCanvas({ drawing, style }: CardCanvasProps): ReactElement {
  const { size, handleLayout } = useMeasuredSize();
  const scene = useMemo(() => size && createScene(drawing, size), [drawing, size]);
  return (
    <View style={style} onLayout={handleLayout}>
      {scene && (
        <SurfaceCanvas
          scene={scene}
          size={scene}
          drawVisual={drawOnCard}
          themeId="default"
          viewport={IDENTITY_VIEWPORT}
        />
      )}
      {scene && drawing.accessibility && (
        <AccessibilityLayer scene={scene} viewport={IDENTITY_VIEWPORT} />
      )}
    </View>
  );
}

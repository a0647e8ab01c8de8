import { type ReactElement, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Unsubscribe } from '../../core/common/listeners';
import { getBounds, type Size } from '../../core/surface/geometry';
import type { SurfaceScene } from '../../core/surface/scene';
import { IDENTITY_VIEWPORT } from '../../core/surface/viewport';
import { palette } from '../../theme/tokens';
import type { DrawVisual, Painter } from '../surface/drawing/Painter';
import { SurfaceCanvas } from '../surface/SurfaceCanvas';
import { useMeasuredSize } from '../surface/useMeasuredSize';

export interface CardDrawing {
  draw: (painter: Painter, size: Size) => void;
  /** Calls `redraw` whenever `draw` would give another picture. */
  subscribe?: (redraw: () => void) => Unsubscribe;
}

interface CardCanvasProps {
  /** Memoize it. */
  drawing: CardDrawing;
  /** Absent: the picture is decorative. */
  label?: string;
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
    controls: [{ key: CONTROL_KEY, frame: getBounds(size), getVisual: () => drawing }],
    subscribe: (invalidate) =>
      drawing.subscribe?.(() => invalidate(CONTROL_KEY)) ?? (() => undefined),
  };
}

/** A picture on a card that can change without rendering in React. It takes no touches. */
export function CardCanvas({ drawing, label, style }: CardCanvasProps): ReactElement {
  const { size, handleLayout } = useMeasuredSize();
  const scene = useMemo(() => size && createScene(drawing, size), [drawing, size]);
  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      style={style}
      onLayout={handleLayout}
    >
      {scene && (
        <SurfaceCanvas
          scene={scene}
          size={scene}
          drawVisual={drawOnCard}
          themeId="default"
          viewport={IDENTITY_VIEWPORT}
        />
      )}
    </View>
  );
}

import type { SurfaceScene } from '@/core/surface/scene';
import {
  getFaderKey,
  getLedKey,
  type GridControl,
  type GridControlContext,
  TEMPO_KEY,
} from './sceneContext';
import type { GridVisual } from './gridVisuals';

export function createGridScene(
  { model, layout, touchChanges }: GridControlContext,
  controls: readonly GridControl[]
): SurfaceScene<GridVisual> {
  return {
    width: layout.width,
    height: layout.height,
    controls,
    subscribe(invalidate) {
      const invalidateAll = (): void => controls.forEach(({ key }) => invalidate(key));
      const unsubscribes = [
        touchChanges.subscribe(invalidate),
        model.onLedChange((ledId) => invalidate(getLedKey(ledId))),
        model.onFaderChange((faderIndex) => invalidate(getFaderKey(faderIndex))),
        model.onBeat(() => invalidate(TEMPO_KEY)),
        model.onRedraw(invalidateAll),
        model.scroller.onStep(invalidateAll),
      ];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}

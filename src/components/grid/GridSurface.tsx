import { memo, type ReactElement, useMemo, useState } from 'react';

import { createListeners } from '@/core/common/listeners';
import type { ThemeId } from '@/core/document/documentSchema';
import type { GridRotation } from '@/core/document/gridStateSchema';
import type { GridLayout } from '@/core/controllers/grid/gridLayout';
import type { GridModel, GridSnapshot } from '@/core/controllers/grid/gridModel';
import { isInstrumentLayout } from '@/core/protocols/launchpad/protocol';
import { createButtonControls } from '@/core/controllers/grid/scene/buttonControls';
import { createFaderControls } from '@/core/controllers/grid/scene/faderControls';
import { createGridScene } from '@/core/controllers/grid/scene/gridScene';
import { createPadControls } from '@/core/controllers/grid/scene/padControls';
import { useAppStore } from '@/hooks/useAppContext';
import { useIsMotionReduced } from '@/hooks/window/useIsMotionReduced';
import { SurfaceView } from '@/components/surface/SurfaceView';
import { drawGridVisual } from './drawGridVisual';

export interface GridSurfaceProps {
  model: GridModel;
  snapshot: GridSnapshot;
  layout: GridLayout;
  rotation: GridRotation;
  themeId: ThemeId;
}

/** The pads or faders, and the sixteen buttons. */
export const GridSurface = memo(function GridSurface(props: GridSurfaceProps): ReactElement {
  const { model, snapshot, layout, themeId } = props;
  const { layout: layoutName, areFadersHorizontal } = snapshot;
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const isMotionReduced = useIsMotionReduced();
  const [touchChanges] = useState(createListeners<[string]>);
  // Notes stay upright, so that pitch always rises to the right and upward.
  const rotation = isInstrumentLayout(layoutName) ? 'none' : props.rotation;
  const showsFaders = layoutName === 'faders' && snapshot.scrollingText === undefined;

  const context = useMemo(
    () => ({ model, layout, rotation, middleC, isMotionReduced, touchChanges }),
    [model, layout, rotation, middleC, isMotionReduced, touchChanges]
  );
  // The buttons outlive a layout change, so that one can stay held while the host switches pages.
  const buttons = useMemo(() => createButtonControls(context), [context]);
  const scene = useMemo(() => {
    const center = showsFaders
      ? createFaderControls(context, areFadersHorizontal)
      : createPadControls(context, layoutName);
    return createGridScene(context, [...buttons, ...center]);
  }, [context, buttons, showsFaders, areFadersHorizontal, layoutName]);

  return <SurfaceView scene={scene} drawVisual={drawGridVisual} themeId={themeId} />;
});
